import { getMatchedNumber, VERSE_NUMBER_SOURCE } from './verse-line';
import { endsInPunctuation, startsInLowerCase } from '../lines/text-patterns';

/** `startIndex` and `endIndex` count classified lines. */
export type Verse = { number: number; text: string; startIndex: number; endIndex: number };

/** The "2 " of "want. 2 He", which most verses lack. */
const NUMBER_BEFORE_TEXT = /[\d¹²³⁰⁴-⁹][^\d.,;:]/;
/** The "17 " of "evermore. 17 Pray". */
const INLINE_VERSE_NUMBER = new RegExp(
  `(?<=[ —。！？；」]|\\D[.,;:!?”’])${VERSE_NUMBER_SOURCE}`,
  'gu',
);

/**
 * Splits `paragraph` at each number that is the next in sequence. `followingNumber` starts the
 * next paragraph. A bare number in mid-sentence, as in "he took 2 loaves", starts a verse only if
 * the number after it continues the sequence.
 */
export function splitInlineVerses(paragraph: Verse, followingNumber?: number): Verse[] {
  const { text, startIndex, endIndex } = paragraph;
  if (!NUMBER_BEFORE_TEXT.test(text)) return [paragraph];
  const matches = [...text.matchAll(INLINE_VERSE_NUMBER)];
  const verses: Verse[] = [];
  let { number } = paragraph;
  let offset = 0;
  for (const [matchIndex, match] of matches.entries()) {
    if (getMatchedNumber(match) !== number + 1 || followingNumber === number + 1) continue;
    const precedingText = text.slice(offset, match.index).trimEnd();
    const textOffset = match.index + match[0].length;
    const isMidSentence =
      match[3] !== undefined &&
      !endsInPunctuation(precedingText) &&
      startsInLowerCase(text.charAt(textOffset));
    const nextMatch = matches[matchIndex + 1];
    const nextNumber = nextMatch ? getMatchedNumber(nextMatch) : followingNumber;
    if (isMidSentence && nextNumber !== number + 2) continue;
    verses.push({ startIndex, endIndex, number, text: precedingText });
    number++;
    offset = textOffset;
  }
  verses.push({ startIndex, endIndex, number, text: text.slice(offset) });
  return verses;
}
