import type { NoteDraft } from '@/lib/cards/card-content';

export const NOTE_FORMATS = ['auto', 'qa', 'list', 'verse'] as const;

export type NoteFormat = (typeof NOTE_FORMATS)[number];

export type ParsedCard = Omit<NoteDraft, 'occlusionBoxes'>;

export type SkipReason =
  'unrecognized' | 'unevenColumns' | 'emptyFront' | 'frontTooLong' | 'backTooLong';

export type SkippedLine = {
  /** 1-based line number in the input. */
  lineNumber: number;
  text: string;
  reason: SkipReason;
};

export type ParseResult = { cards: ParsedCard[]; skippedLines: SkippedLine[] };

/**
 * The lines from `startIndex` up to, but excluding, `endIndex` that a parser consumed.
 * `card` is null for structure, such as a header row or a chapter heading.
 */
export type Segment = { startIndex: number; endIndex: number; card: ParsedCard | null };
