import { NotesFileError } from '@/lib/import/read-notes-error';
import { BYTES_PER_MEGABYTE, MAX_NOTES_BYTES } from '@/lib/limits';

/** Applies to the file, and to the total of its unpacked images. */
export const MAX_OFFICE_FILE_BYTES = 200 * BYTES_PER_MEGABYTE;
export const MAX_OFFICE_XML_BYTES = 30 * BYTES_PER_MEGABYTE;
/** A larger image is reported as missing. */
export const MAX_OFFICE_IMAGE_BYTES = 20 * BYTES_PER_MEGABYTE;
/** Bounds the recursion of the readers. Nested tables and text boxes stay far below it. */
export const MAX_XML_DEPTH = 200;
/** Word and PowerPoint have nine list levels. */
export const MAX_LIST_LEVEL = 8;
/** The column limit of a Word table. */
export const MAX_TABLE_COLUMN_COUNT = 63;

/** Call it before joining `texts`: shared strings and merged cells repeat text without bound. */
export function assertTextLength(texts: string[]): void {
  const textLength = texts.reduce((total, text) => total + text.length, 0);
  if (textLength > MAX_NOTES_BYTES) {
    throw new NotesFileError('textTooLarge', `textLength ${textLength} exceeds MAX_NOTES_BYTES`);
  }
}
