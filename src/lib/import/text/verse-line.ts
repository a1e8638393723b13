import {
  isSectionBreak,
  matchListItem,
  removeBold,
  removeMarkup,
  startsInLowerCase,
  startsWithNumber,
} from './markup';
import { removeLeadingSeparator } from './parse-pair';
import { matchQuestionLine } from './question-line';

export type Reference = {
  /** The reference as typed: "1 John 4:8". */
  label: string;
  /** The part of `label` before the chapter number, with its trailing space: "1 John ". */
  bookPrefix: string;
  chapter: number;
  verse: number;
  text: string;
};

export type VerseNumber = {
  number: number;
  text: string;
  /** True for "[1]" and "¹", which cannot be part of a sentence. */
  isExplicit: boolean;
};

const BOOK_WORD = String.raw`\p{L}[\p{L}\p{M}'’-]{0,24}\.?`;
const BOOK_PREFIX = String.raw`(?:[1-5]\.? ?)?${BOOK_WORD}(?: ${BOOK_WORD}){0,5} ?`;
const VERSION = String.raw`\([\p{L}\d ]{2,40}\)|[A-Z]{3,5}\d{0,4}`;
const REFERENCE = new RegExp(
  String.raw`^(${BOOK_PREFIX})?(\d{1,3}):(\d{1,3})[ab]?(?:[-–,]\d{1,3}(?::\d{1,3})?){0,4}` +
    String.raw`(?: (?:${VERSION})$| \([A-Z]{3,5}\))?(?=$|[.:]? )`,
  'u',
);
const CHAPTER_HEADING = new RegExp(
  String.raw`^(${BOOK_PREFIX}\d{1,3})(?::\d{1,3}(?:[-–]\d{1,3})?)?(?: (?:${VERSION}))?:?$`,
  'u',
);
const CHAPTER_HEADING_END = /[\dA-Z):*]/;
const CLOCK_TIME = /^\D*\d{1,2}:(?:0\d\b|\d\d ?(?:[ap]\.?m|[AP]\.?M)\b|\d\d ?[-–] ?\d{1,2}:\d[05])/;
const SENTENCE_WORD =
  /^(?:at|in|see|read|what|which|who|how) |\b(?:at|is|by|to|from|until|of|ratio) $/i;

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** Captures a bracketed, superscript or bare verse number, in that order. */
export const VERSE_NUMBER_SOURCE =
  String.raw`(?:\[(\d{1,5})\]|([${SUPERSCRIPT_DIGITS}]{1,5})|(\d{1,5})(?= |\p{Lu}\p{Ll}|[IOA] |[“‘]))` +
  String.raw` {0,4}(?=[\p{L}"'“‘„«¿¡(\[¶「])`;
const ISOTOPE_PAIR = /^[¹²³⁴-⁹]\S{1,5} [-–—=] /;
const VERSE_NUMBER = new RegExp(`^${VERSE_NUMBER_SOURCE}`, 'u');

/** Distinguishes "Song of Solomon 2:1 I am" from "The exam starts at 9:30 in room 4". */
function isBookName(bookPrefix: string, text: string): boolean {
  if (SENTENCE_WORD.test(bookPrefix)) return bookPrefix === 'Is ';
  return !(/\p{L} \p{Ll}/u.test(bookPrefix) && startsInLowerCase(text));
}

/** Matches a line that starts with "3:16" or "John 3:16". */
export function matchReference(line: string): Reference | null {
  if (!line.includes(':') || !/\d:\d/.test(line)) return null;
  const plainLine = removeMarkup(line);
  const match = REFERENCE.exec(plainLine);
  if (!match || CLOCK_TIME.test(plainLine)) return null;

  const [label, bookPrefix = '', chapter, verse] = match;
  const remainder = plainLine.slice(label.length).replace(/^\./, '').trimStart();
  const text = removeLeadingSeparator(remainder);
  // Without a book name, a separator makes a pair: "10:30 - Lunch".
  const isReference = bookPrefix ? isBookName(bookPrefix, text) : text === remainder;
  if (!isReference) return null;
  return { label, bookPrefix, chapter: Number(chapter), verse: Number(verse), text };
}

/** Returns "Psalm 23" for a heading such as "Psalm 23" or "Psalm 23:1-6 (KJV)". */
export function matchChapterHeading(line: string): string | null {
  if (!CHAPTER_HEADING_END.test(line.slice(-1))) return null;
  return CHAPTER_HEADING.exec(removeMarkup(line))?.[1] ?? null;
}

/** Returns whether `line` is a heading with a one-word book name, which no wrapped line resembles. */
export function isShortHeading(line: string): boolean {
  return /^(?:\d )?\P{Ll}\S* \d+$/u.test(matchChapterHeading(line) ?? '');
}

/** Returns the number that a match of `VERSE_NUMBER_SOURCE` captured. */
export function getMatchedNumber([, bracketed, superscript, bare]: RegExpMatchArray): number {
  if (!superscript) return Number(bracketed ?? bare);
  return Number([...superscript].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit)).join(''));
}

/** Matches a line that starts with "1 ", "[1]" or "¹". */
export function matchVerseNumber(line: string): VerseNumber | null {
  if (!startsWithNumber(line)) return null;
  const plainLine = removeBold(line);
  const match = VERSE_NUMBER.exec(plainLine);
  if (!match || ISOTOPE_PAIR.test(plainLine)) return null;
  const text = plainLine.slice(match[0].length);
  return { number: getMatchedNumber(match), text, isExplicit: match[3] === undefined };
}

/** Returns whether `line` is a heading or starts another format, and so ends a verse. */
export function isVerseBreak(line: string): boolean {
  return (
    isSectionBreak(line) ||
    isShortHeading(line) ||
    matchListItem(line) !== null ||
    matchQuestionLine(line)?.hasLabel === true
  );
}
