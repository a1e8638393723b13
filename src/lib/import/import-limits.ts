import { MAX_IMPORT_CARD_COUNT, MAX_NOTES_BYTES } from '../limits';

const MAX_UTF8_BYTES_PER_CODE_UNIT = 3;

/** Returns whether `text` exceeds `MAX_NOTES_BYTES` as UTF-8. Call it before `parseNotes`. */
export function isNotesTextTooLarge(text: string): boolean {
  if (text.length > MAX_NOTES_BYTES) return true;
  if (text.length * MAX_UTF8_BYTES_PER_CODE_UNIT <= MAX_NOTES_BYTES) return false;
  return new TextEncoder().encode(text).length > MAX_NOTES_BYTES;
}

/** Thrown by the parser at the first card past `MAX_IMPORT_CARD_COUNT`. */
export class TooManyCardsError extends Error {
  constructor() {
    super(`text must contain at most ${MAX_IMPORT_CARD_COUNT} cards`);
    this.name = 'TooManyCardsError';
  }
}
