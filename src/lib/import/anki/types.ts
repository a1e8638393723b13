import type { CardVariant, NoteContent } from '@/lib/cards/card-content';

/** Queries the collection. `Row` is unchecked, so `source` must cast each column. */
export type SelectRows = <Row>(source: string, parameters?: (string | number)[]) => Promise<Row[]>;

export type AnkiTemplate = { name: string; question: string; answer: string };

export type AnkiNoteType = { isCloze: boolean; fieldNames: string[]; templates: AnkiTemplate[] };

/** Each field is HTML. */
export type AnkiNote = { noteTypeId: string; fields: string[] };

/** The scheduling columns of Anki's `cards` table. */
export type AnkiSchedule = {
  /** 0 is new, 1 learning, 2 review and 3 relearning. */
  type: number;
  queue: number;
  /** A position for a new card; otherwise epoch seconds, or days since the collection's creation. */
  due: number;
  intervalDays: number;
  easePermille: number;
  reps: number;
  lapses: number;
  /** JSON that may hold the FSRS state. */
  data: string;
};

export type AnkiCard = AnkiSchedule & {
  id: string;
  noteId: string;
  deckId: string;
  /** The index of the card's template, or its cloze number minus 1. */
  ordinal: number;
  importKey: string;
};

/** Content in our model, with the Anki cards that become its siblings. */
export type ConvertedNote = {
  content: NoteContent;
  cards: (CardVariant & { source: AnkiCard })[];
  /** The SVG file that holds the note's occlusion boxes, until it is read. */
  maskName?: string;
};

export type CardSkipReason = 'unreadableTemplate' | 'emptyFront' | 'textTooLong' | 'missingMedia';
export type MediaSkipReason = 'missing' | 'remote' | 'unsupported' | 'tooLarge';

/** `excerpt` lets the user find the note in Anki. */
export type SkippedCards = { reason: CardSkipReason; cardCount: number; excerpt: string };
export type SkippedMedia = { reason: MediaSkipReason; name: string };
