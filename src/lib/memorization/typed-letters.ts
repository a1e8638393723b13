import { normalizeSearchText } from '@/lib/search/normalize-search-text';

import { foldComposedLetters } from './composition';

/** The input is cleared at this length, so that a keystroke costs the same in any passage. */
export const MAX_INPUT_LENGTH = 100;

// Excludes modifier letters, such as the ʻokina, and the vowel and final of a Hangul syllable.
const BASE_LETTER = /(?![\p{Lm}\u1160-\u11FF])[\p{L}\p{N}]/gu;

/** Returns the letters and digits of `text` without case or accents, and "œ" as "o". */
export function extractBaseLetters(text: string): string[] {
  const letters = foldComposedLetters(text).normalize('NFKD').match(BASE_LETTER) ?? [];
  return letters.flatMap((letter) => [...normalizeSearchText(letter)].slice(0, 1));
}

/** An accepted suggestion rewrites the last word and appends one space, in a single change. */
function isAcceptedSuggestion(previousText: string, text: string): boolean {
  const addedSpaceCount = text.split(' ').length - previousText.split(' ').length;
  return /\S$/.test(previousText) && text.endsWith(' ') && addedSpaceCount === 1;
}

/**
 * Returns the base letters that the user inserted to turn `previousText` into `text`. A change that
 * removes or replaces letters is a deletion or an autocorrection, and gives none.
 */
export function getTypedLetters(previousText: string, text: string): string[] {
  const letters = extractBaseLetters(text);
  // A native input ignores `clear()` during a keystroke, so only `text` shows that it took effect.
  const isAfterClear =
    previousText.length >= MAX_INPUT_LENGTH && text.length < MAX_INPUT_LENGTH / 2;
  if (isAfterClear) return letters;
  if (isAcceptedSuggestion(previousText, text)) return [];

  const previousLetters = extractBaseLetters(previousText);
  const insertedCount = letters.length - previousLetters.length;
  if (insertedCount <= 0) return [];
  const startIndex = letters.findIndex((letter, index) => letter !== previousLetters[index]);
  const endIndex = startIndex + insertedCount;
  const isInsertion =
    letters.slice(endIndex).join('') === previousLetters.slice(startIndex).join('');
  return isInsertion ? letters.slice(startIndex, endIndex) : [];
}
