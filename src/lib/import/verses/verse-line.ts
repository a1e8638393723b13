import { getTextWithMarker, isBlockBoundary, type Line, type Reference } from '../lines/line';
import { matchLeadingSeparator } from '../lines/split-pair';
import { hasDigitsAroundColon, startsInLowerCase } from '../lines/text-patterns';

export type VerseNumber = {
  number: number;
  text: string;
  /** True for "[1]" and "¹", which cannot be part of a sentence. */
  isExplicit: boolean;
};

/** "Cor." */
const BOOK_WORD = String.raw`\p{L}[\p{L}\p{M}'’-]{0,24}\.?`;
/** "1 Cor. ", "Song of Solomon " */
const BOOK_PREFIX = String.raw`(?:[1-5]\.? ?)?${BOOK_WORD}(?: ${BOOK_WORD}){0,5} ?`;
/** "KJV", "(King James Version)" */
const TRANSLATION = String.raw`\([\p{L}\d ]{2,40}\)|[A-Z]{3,5}\d{0,4}`;
/** "3:16", "Proverbs 3:5-6 (KJV)", capturing the label, the book, the chapter and the verse. */
const REFERENCE = new RegExp(
  String.raw`^((${BOOK_PREFIX})?(\d{1,3}):(\d{1,3})[ab]?(?:[-–,]\d{1,3}(?::\d{1,3})?){0,4})` +
    String.raw`(?: (?:${TRANSLATION})$| \([A-Z]{3,5}\))?(?:$|\.? |(?=: ))`,
  'u',
);
/** "Psalm 23", "Psalm 23:1-6 (KJV)", capturing the book and the chapter. */
const CHAPTER_HEADING = new RegExp(
  String.raw`^(${BOOK_PREFIX}\d{1,3})(?::\d{1,3}(?:[-–]\d{1,3})?)?(?: (?:${TRANSLATION}))?:?$`,
  'u',
);
const CHAPTER_HEADING_ENDS = new Set('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ):');
/** "9:05", "10:30 am", "9:30-10:15", "Monday 10:30" */
const CLOCK_TIME =
  /^\D*\d{1,2}:(?:0\d\b|\d\d ?(?:[ap]\.?m|[AP]\.?M)\b|\d\d ?[-–] ?\d{1,2}:\d[05])|^\D*\b(?:Mon|Tues|Wednes|Thurs|Fri|Satur|Sun|To)day \d/;
/** The start of "See 3:16", or the end of "The exam starts at ". */
const SENTENCE_WORD =
  /^(?:at|in|see|read|what|which|who|how) |\b(?:at|is|by|to|from|until|of|ratio|scale) $/i;
/** The lower-case word of "Song of Solomon". */
const INNER_LOWER_CASE_WORD = /\p{L} \p{Ll}/u;

const SUPERSCRIPT_DIGITS = '⁰¹²³⁴⁵⁶⁷⁸⁹';
/** The start of "[1] ", "¹" or "16 ", but not of "3:16". */
const VERSE_NUMBER_HINT = new RegExp(String.raw`^(?:[[${SUPERSCRIPT_DIGITS}]|\d{1,5}[^\d:])`);
/** "[1] ", "¹" or "1 " before a word, capturing the number in that order. */
export const VERSE_NUMBER_SOURCE =
  String.raw`(?:\[(\d{1,5})\]|([${SUPERSCRIPT_DIGITS}]{1,5})|(\d{1,5})(?= |\p{Lu}\p{Ll}|[IOA] |[“‘]))` +
  String.raw` {0,4}(?=[\p{L}"'“‘„«¿¡(\[¶「])`;
/** The "16 " of "16 Rejoice evermore." */
const VERSE_NUMBER = new RegExp(`^${VERSE_NUMBER_SOURCE}`, 'u');
/** "¹⁴C - carbon-14" */
const ISOTOPE_PAIR = /^[¹²³⁴-⁹]\S{1,5} [-–—=] /;
/** "[a]", "(A)" */
const FOOTNOTE_MARK = /\[[a-z]{1,2}\]|\([A-Z]{1,2}\)/g;
/** The gap that a removed mark leaves in "and (A) the". */
const REPEATED_SPACE = / {2,}/g;
/** "Footnotes", "Cross references:" */
const FOOTNOTE_HEADING = /^(?:footnotes|cross[- ]references):?$/i;

/** Distinguishes "Song of Solomon 2:1 I am" from "The exam starts at 9:30 in room 4". */
function isBookName(bookPrefix: string, text: string): boolean {
  if (SENTENCE_WORD.test(bookPrefix)) return bookPrefix === 'Is ';
  return !(INNER_LOWER_CASE_WORD.test(bookPrefix) && startsInLowerCase(text));
}

function parseReference(line: Line): Reference | null {
  if (!hasDigitsAroundColon(line.mask)) return null;
  // The number of "1. Mose 1:1" was read as a list marker.
  const source = line.kind === 'numbered' ? getTextWithMarker(line) : line.text;
  const match = REFERENCE.exec(source);
  if (!match || CLOCK_TIME.test(source)) return null;

  const bookPrefix = match[2] ?? '';
  const remainder = source.slice(match[0].length).trimStart();
  const text = matchLeadingSeparator(remainder) ?? remainder;
  // Without a book name, a separator makes a pair: "10:30 - Lunch".
  const isReference = bookPrefix ? isBookName(bookPrefix, text) : text === remainder;
  if (!isReference) return null;
  return {
    label: match[1] ?? '',
    bookPrefix,
    chapter: Number(match[3]),
    verse: Number(match[4]),
    text,
  };
}

/** Matches a line that starts with "3:16" or "John 3:16". */
export function matchReference(line: Line): Reference | null {
  if (line.reference === undefined) line.reference = parseReference(line);
  return line.reference;
}

function mayEndChapterHeading(text: string): boolean {
  return CHAPTER_HEADING_ENDS.has(text.charAt(text.length - 1));
}

/** Rules out most lines that are neither a numbered verse nor a chapter heading. */
export function mayStartPassage({ text }: Line): boolean {
  return VERSE_NUMBER_HINT.test(text) || mayEndChapterHeading(text);
}

/** Returns "Psalm 23" for a heading such as "Psalm 23" or "Psalm 23:1-6 (KJV)". */
export function matchChapterHeading({ text }: Line): string | null {
  return mayEndChapterHeading(text) ? (CHAPTER_HEADING.exec(text)?.[1] ?? null) : null;
}

/** "1 John 4", which no wrapped line resembles. */
const SHORT_CHAPTER_HEADING = /^(?:\d )?\P{Ll}\S* \d+$/u;

export function isShortChapterHeading(line: Line): boolean {
  const heading = matchChapterHeading(line);
  return heading !== null && SHORT_CHAPTER_HEADING.test(heading);
}

/** Returns the number that a match of `VERSE_NUMBER_SOURCE` captured. */
export function getMatchedNumber([, bracketed, superscript, bare]: RegExpMatchArray): number {
  if (!superscript) return Number(bracketed ?? bare);
  return Number([...superscript].map((digit) => SUPERSCRIPT_DIGITS.indexOf(digit)).join(''));
}

/** Matches a line that starts with "1 ", "[1]" or "¹". */
export function matchVerseNumber({ kind, text }: Line): VerseNumber | null {
  const match = kind === 'text' ? VERSE_NUMBER.exec(text) : null;
  if (!match || ISOTOPE_PAIR.test(text)) return null;
  return {
    number: getMatchedNumber(match),
    text: text.slice(match[0].length),
    isExplicit: match[3] === undefined,
  };
}

export function isFootnoteHeading({ text }: Line): boolean {
  return FOOTNOTE_HEADING.test(text);
}

/** Returns whether `line` is blank, is a heading or starts another format, and so ends a verse. */
export function isVerseBreak(line: Line): boolean {
  return (
    isBlockBoundary(line) ||
    line.kind === 'numbered' ||
    line.kind === 'link' ||
    line.kind === 'code' ||
    line.media.length > 0 ||
    line.label?.kind === 'question' ||
    isShortChapterHeading(line) ||
    isFootnoteHeading(line)
  );
}

export function removeFootnoteMarks(text: string): string {
  if (!text.includes('[') && !text.includes('(')) return text.trim();
  return text.replace(FOOTNOTE_MARK, '').replace(REPEATED_SPACE, ' ').trim();
}
