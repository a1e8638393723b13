import type { Key } from './choice-key';
import type { Line } from '../lines/line';

/** "1. B", "2-c", "Q3: D" or "4 | A" among others on a line, capturing the number and the letter. */
const COMPACT_KEY = /Q?(\d{1,4})[\s.):|*–-]{1,8}([A-H])(?![\w'’])\)?/gi;
/** What is left of a line of `COMPACT_KEY`s: ", " or " | ". */
const KEY_DELIMITERS = /^[\s,;.|·*]*$/;
/** "1–3: B, C, A" or "1-3 BCA", capturing both numbers and the letters. */
const KEY_RANGE = /\b(\d{1,4}) ?[-–—~] ?(\d{1,4})[\s.):]{1,4}([A-H](?:[, ]{0,2}[A-H]){1,49})\b/g;
/** "B" */
const LETTER = /[A-H]/g;

/** Converts "1–2: B, A" to "1. B 2. A". A range with another number of letters stays as it is. */
function expandRange(range: string, first: string, last: string, letterText: string): string {
  const letters = letterText.match(LETTER) ?? [];
  if (letters.length !== Number(last) - Number(first) + 1) return range;
  return letters.map((letter, index) => `${Number(first) + index}. ${letter}`).join(' ');
}

/** Reads a `source` that has nothing but numbers and letters: "1-b, 2-a" or "1–2: B, A". */
export function readCompactKeys(source: string, line: Line): Key[] {
  const text = source.replace(KEY_RANGE, expandRange);
  if (!KEY_DELIMITERS.test(text.replace(COMPACT_KEY, ''))) return [];
  return [...text.matchAll(COMPACT_KEY)].map(([, number, letter = '']) => ({
    number: Number(number),
    text: letter,
    explanation: '',
    lineRange: line,
  }));
}
