import type { ParsedCard, Segment } from '../types';
import { findBlockEnd, joinLines, skipBlankLines } from './lines';
import { endsInPunctuation } from './markup';
import { isVerseBreak, matchReference, type Reference } from './verse-line';

type Position = Pick<Reference, 'chapter' | 'verse'>;

const INLINE_REFERENCE = / (\d{1,3}):(\d{1,3})(?= )/g;

function isNextVerse(current: Position, next: Position): boolean {
  return next.chapter === current.chapter
    ? next.verse === current.verse + 1
    : next.chapter === current.chapter + 1 && next.verse === 1;
}

function isVerseEnd(line: string, current: Reference): boolean {
  const next = matchReference(line);
  if (!next) return isVerseBreak(line);
  // In the wrapped line "earth. 121:3 He will", "earth." is not a book name.
  const isSameOrNextChapter = [0, 1].includes(next.chapter - current.chapter);
  const isWrappedLine =
    current.bookPrefix === '' &&
    next.bookPrefix !== '' &&
    (isNextVerse(current, next) || (endsInPunctuation(next.bookPrefix) && isSameOrNextChapter));
  return !isWrappedLine;
}

/** Splits `text` at each reference that is the next in sequence after `reference`. */
function splitAtInlineReferences(reference: Reference, text: string): ParsedCard[] {
  if (!/\d:\d/.test(text)) return [{ front: reference.label, back: text }];
  const repeatedBook = ` ${reference.bookPrefix}`;
  const cards: ParsedCard[] = [];
  let position: Position = reference;
  let front = reference.label;
  let offset = 0;
  for (const match of text.matchAll(INLINE_REFERENCE)) {
    const next = { chapter: Number(match[1]), verse: Number(match[2]) };
    if (!isNextVerse(position, next)) continue;
    const verseText = text.slice(offset, match.index + 1);
    const back = verseText.endsWith(repeatedBook)
      ? verseText.slice(0, -repeatedBook.length)
      : verseText;
    cards.push({ front, back: back.trim() });
    position = next;
    front = reference.bookPrefix + match[0].trim();
    offset = match.index + match[0].length;
  }
  cards.push({ front, back: text.slice(offset).trim() });
  return cards;
}

/** Parses a verse that starts with a reference, and the verses that follow inside its lines. */
export function parseReferencedVerse(lines: string[], startIndex: number): Segment[] | null {
  const reference = matchReference(lines[startIndex] ?? '');
  if (!reference) return null;
  const wrapIndex = reference.text ? startIndex + 1 : skipBlankLines(lines, startIndex + 1);
  const endIndex = findBlockEnd(lines, wrapIndex, (line) => isVerseEnd(line, reference));
  const text = joinLines(reference.text, lines.slice(wrapIndex, endIndex), ' ');
  if (text === '') return null;
  return splitAtInlineReferences(reference, text).map((card) => ({ startIndex, endIndex, card }));
}

/** Parses a block of text whose last line is its reference, as Bible apps share it. */
export function parseCitedVerse(lines: string[], startIndex: number): Segment[] | null {
  if (lines[startIndex - 1]) return null;
  const endIndex = findBlockEnd(lines, startIndex);
  const reference = matchReference(lines[endIndex - 1] ?? '');
  if (!reference?.bookPrefix || reference.text) return null;
  const back = lines.slice(startIndex, endIndex - 1).join(' ');
  if (!endsInPunctuation(back) || back.endsWith(':')) return null;
  return [{ startIndex, endIndex, card: { front: reference.label, back } }];
}
