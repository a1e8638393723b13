import type { NoteDraft } from '@/lib/cards/card-content';

import type { PartSize } from './passages/part-sizes';

export const NOTE_FORMATS = ['auto', 'qa', 'list', 'verse'] as const;

export type NoteFormat = (typeof NOTE_FORMATS)[number];

/** The 0-based input lines from `startIndex` up to, but excluding, `endIndex`. */
export type LineRange = { startIndex: number; endIndex: number };

/** Ranges can overlap: verses share a line, and a parent's range can span its children's cards. */
export type ParsedCard = Omit<NoteDraft, 'occlusionBoxes'> & { lineRange?: LineRange };

export type SkipReason =
  'unrecognized' | 'unevenColumns' | 'emptyFront' | 'frontTooLong' | 'backTooLong';

export type SkippedLine = {
  /** 1-based line number in the input. */
  lineNumber: number;
  text: string;
  reason: SkipReason;
};

/** 0-based column indexes. The cells of `backIndexes` are joined by line breaks. */
export type TableColumns = { frontIndex: number; backIndexes: number[]; topicIndex: number | null };

/** Overrides what the parser detects in a table. */
export type TableOptions = { hasHeader?: boolean; columns?: TableColumns };

export type ParseOptions = {
  table?: TableOptions;
  /** How unnumbered text and long speeches are split. Defaults to `auto`. */
  partSize?: PartSize;
  /** The speaker whose speeches become the cards of a script. */
  role?: string;
  /** Parses a text that looks like a script as ordinary notes. */
  shouldIgnoreScript?: boolean;
  /** Whether "1. term - definition" gives the front "term" instead of "Item 1". */
  shouldSplitListItems?: boolean;
  /** Whether a numbered list is the back of its heading's card instead of one card per item. */
  shouldJoinListItems?: boolean;
};

export type DetectedTable = {
  hasHeader: boolean;
  /** One label per column: its header cell if `hasHeader`, otherwise its first non-empty cell. */
  columnLabels: string[];
  columns: TableColumns;
};

export type DetectedScript = {
  roles: { name: string; speechCount: number }[];
  /** `null`, which gives no cards, until `ParseOptions.role` names one of `roles`. */
  role: string | null;
};

export type ParseResult = {
  cards: ParsedCard[];
  skippedLines: SkippedLine[];
  script?: DetectedScript;
  /** Whether `ParseOptions.partSize` applies. */
  hasParts?: boolean;
  /** The table that `ParseOptions.table` applies to. Null if the text has none, or several. */
  table?: DetectedTable | null;
  /** Whether `ParseOptions.shouldSplitListItems` changes the cards. */
  canSplitListItems?: boolean;
  /** Whether `ParseOptions.shouldJoinListItems` changes the cards. */
  canJoinListItems?: boolean;
  title?: string | null;
  /** The number of pictures and sounds that the text names but that are not stored. */
  missingMediaCount?: number;
};
