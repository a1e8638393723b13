import type { Key } from './choice-key';
import type { Line } from '../lines/line';

/** "1. B", "2-c", "Q3: D" or "4 | A" among others on a line, capturing the number and the letter. */
const COMPACT_KEY = /Q?(\d{1,4})[\s.):|*–-]{1,8}([A-H])(?![\w'’])\)?/gi;
/** What is left of a line of `COMPACT_KEY`s: ", " or " | ". */
const KEY_DELIMITERS = /^[\s,;.|·*]*$/;

/** Reads a `text` that has nothing but numbers and letters: "1-b, 2-a". */
export function readCompactKeys(text: string, line: Line): Key[] {
  if (!KEY_DELIMITERS.test(text.replace(COMPACT_KEY, ''))) return [];
  return [...text.matchAll(COMPACT_KEY)].map(([, number, letter = '']) => ({
    number: Number(number),
    text: letter,
    explanation: '',
    lineRange: line,
  }));
}
