import { normalizeSearchText } from './normalize-search-text';

type TextRange = { start: number; end: number };

const LEADING_MARKS = /^\p{M}*/u;

/**
 * Maps an index in the normalized `text` to the index in `text`, by a binary search for the
 * longest prefix whose normalized length is at most `normalizedIndex`.
 */
function findSourceIndex(text: string, normalizedIndex: number): number {
  let low = 0;
  let high = text.length;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (normalizeSearchText(text.slice(0, middle)).length <= normalizedIndex) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** Returns the first range of `text` that matches one of the normalized `terms`. */
export function findFirstMatch(text: string, terms: string[]): TextRange | null {
  const normalizedText = normalizeSearchText(text);
  const [match] = terms
    .map((term) => ({ index: normalizedText.indexOf(term), length: term.length }))
    .filter(({ index }) => index !== -1)
    .sort((first, second) => first.index - second.index);
  if (!match) return null;

  const start = findSourceIndex(text, match.index);
  // A match can end inside the expansion of one character, as "s" does in "ß".
  const end = Math.max(findSourceIndex(text, match.index + match.length), start + 1);
  // A vowel sign that is split from its consonant is drawn on a dotted circle.
  const markLength = LEADING_MARKS.exec(text.slice(end))?.[0].length ?? 0;
  return { start, end: end + markLength };
}
