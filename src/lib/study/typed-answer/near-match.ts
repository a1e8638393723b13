import { normalizeSearchText } from '@/lib/search/normalize-search-text';

import { removeWhitespace } from './normalize-answer';

/** Six or more letters, without the scripts from U+2E80 on, where one character changes a word. */
const LONG_WORD = /(?:(?![\u2E80-\u{10FFFF}])[\p{L}\p{M}]){6,}/gu;
const ONLY_LETTERS = /^[\p{L}\p{M}]+$/u;
const ROMAN_NUMERAL = /^m*(?:c[md]|d?c{0,3})(?:x[cl]|l?x{0,3})(?:i[xv]|v?i{0,3})$/;

/** An edit inserts, deletes or replaces a letter, or transposes two adjacent ones. */
function isWithinOneEdit(typedWord: string, expectedWord: string): boolean {
  let index = 0;
  while (index < typedWord.length && typedWord[index] === expectedWord[index]) index += 1;
  const typedRest = typedWord.slice(index);
  const expectedRest = expectedWord.slice(index);
  return (
    typedRest.slice(1) === expectedRest ||
    typedRest === expectedRest.slice(1) ||
    typedRest.slice(1) === expectedRest.slice(1) ||
    typedRest === expectedRest.charAt(1) + expectedRest.charAt(0) + expectedRest.slice(2)
  );
}

/** Returns whether two normalized answers differ at most in accents and one edit of a long word. */
export function isNearMatch(typedForm: string, expectedForm: string): boolean {
  const typedKey = removeWhitespace(normalizeSearchText(typedForm));
  const expectedText = normalizeSearchText(expectedForm);
  if (typedKey === removeWhitespace(expectedText)) return true;

  return [...expectedText.matchAll(LONG_WORD)].some(({ 0: word, index }) => {
    const prefix = removeWhitespace(expectedText.slice(0, index));
    const suffix = removeWhitespace(expectedText.slice(index + word.length));
    if (!typedKey.startsWith(prefix) || !typedKey.endsWith(suffix)) return false;
    const typedWord = typedKey.slice(prefix.length, typedKey.length - suffix.length);
    return (
      ONLY_LETTERS.test(typedWord) && !ROMAN_NUMERAL.test(word) && isWithinOneEdit(typedWord, word)
    );
  });
}
