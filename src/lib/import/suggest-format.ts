import { normalizeText } from './normalize-text';
import type { NoteFormat, ParseResult } from './types';

/** Returns whether the `auto` format left most non-blank lines of `text` unrecognized. */
export function shouldSuggestVerseFormat(
  text: string,
  format: NoteFormat,
  { skippedLines }: ParseResult,
): boolean {
  if (format !== 'auto' || skippedLines.length === 0) return false;
  const unrecognizedCount = skippedLines.filter(({ reason }) => reason === 'unrecognized').length;
  const nonBlankLines = normalizeText(text)
    .split('\n')
    .filter((line) => line.trim() !== '');
  return unrecognizedCount > nonBlankLines.length / 2;
}
