import { isFootnoteHeading, isVerseBreak, matchReference, removeFootnoteMarks } from './verse-line';
import { findBlockEnd, getSourceRange, joinLines, type ReaderContext } from '../blocks/block';
import { isListLine, type Line, type Reference } from '../lines/line';
import {
  endsInColon,
  endsInPunctuation,
  hasDigitsAroundColon,
  startsInLowerCase,
} from '../lines/text-patterns';
import type { Block } from '../outline/outline-node';
import type { LineRange, ParsedCard } from '../types';

type Position = Pick<Reference, 'chapter' | 'verse'>;

const MAX_CITED_LINE_COUNT = 30;

/** The " 3:17" of "world. 3:17 For God". */
const INLINE_REFERENCE = / (\d{1,3}):(\d{1,3})(?= )/g;

function isNextVerse(current: Position, next: Position): boolean {
  return next.chapter === current.chapter
    ? next.verse === current.verse + 1
    : next.chapter === current.chapter + 1 && next.verse === 1;
}

function isVerseEnd(line: Line, current: Reference): boolean {
  const next = matchReference(line);
  if (!next) return isVerseBreak(line);
  // In the wrapped line "earth. 121:3 He will", "earth." is not a book name.
  if (current.bookPrefix !== '' || next.bookPrefix === '') return true;
  const isSameOrNextChapter = [0, 1].includes(next.chapter - current.chapter);
  return (
    !isNextVerse(current, next) && !(endsInPunctuation(next.bookPrefix) && isSameOrNextChapter)
  );
}

/** Splits `text` at each reference that is the next in sequence after `reference`. */
function splitAtInlineReferences(
  reference: Reference,
  text: string,
  lineRange: LineRange,
): ParsedCard[] {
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
    cards.push({ front, back: back.trim(), sequenceNumber: position.verse, lineRange });
    position = next;
    front = reference.bookPrefix + match[0].trim();
    offset = match.index + match[0].length;
  }
  cards.push({ front, back: text.slice(offset).trim(), sequenceNumber: position.verse, lineRange });
  return cards;
}

/** A ratio or a time, as in "3:1 ratio" and "10:30 Lunch", has no sentence and no neighbour. */
function isLikelyVerse(
  context: ReaderContext,
  reference: Reference,
  text: string,
  endIndex: number,
): boolean {
  if (context.format === 'verse' || context.previousBlock?.kind === 'verse') return true;
  const isCapitalized = !startsInLowerCase(text);
  const isPunctuated = endsInPunctuation(text);
  if (reference.bookPrefix ? isCapitalized || isPunctuated : isCapitalized && isPunctuated)
    return true;
  const next = matchReference(context.getLine(context.skipBlank(endIndex)));
  return next !== null && isNextVerse(reference, next);
}

/** Reads a verse that starts with a reference, and the verses that follow inside its lines. */
export function readReferencedVerse(
  context: ReaderContext,
  line: Line,
  index: number,
): Block | null {
  const reference = matchReference(line);
  if (!reference) return null;
  const wrapIndex = reference.text ? index + 1 : context.skipBlank(index + 1);
  const endIndex = findBlockEnd(context, wrapIndex, (next) => isVerseEnd(next, reference));
  const text = removeFootnoteMarks(
    endIndex > wrapIndex
      ? `${reference.text} ${joinLines(context, wrapIndex, endIndex, ' ')}`
      : reference.text,
  );
  if (text === '' || !isLikelyVerse(context, reference, text, endIndex)) return null;
  const lineRange = getSourceRange(context, index, endIndex);
  const cards = hasDigitsAroundColon(text)
    ? splitAtInlineReferences(reference, text, lineRange)
    : [{ front: reference.label, back: text, sequenceNumber: reference.verse, lineRange }];
  return { kind: 'verse', cards, endIndex };
}

/** Reads a block of text that ends with its reference, as Bible apps share it. */
export function readCitedVerse(context: ReaderContext, line: Line, index: number): Block | null {
  if (!line.isAfterBlank || line.kind !== 'text') return null;
  const endIndex = findBlockEnd(
    context,
    index,
    ({ kind }, lineIndex) => kind === 'link' || lineIndex > index + MAX_CITED_LINE_COUNT,
  );
  const reference = matchReference(context.getLine(endIndex - 1));
  if (!reference?.bookPrefix || reference.text) return null;
  const back = removeFootnoteMarks(joinLines(context, index, endIndex - 1, ' '));
  if (!endsInPunctuation(back) || endsInColon(back)) return null;
  const lineRange = getSourceRange(context, index, endIndex);
  const card = { front: reference.label, back, sequenceNumber: reference.verse, lineRange };
  return { kind: 'verse', cards: [card], endIndex };
}

/** Passes over the footnotes under a passage, which are then reported as skipped. */
export function readFootnoteSection(
  context: ReaderContext,
  line: Line,
  index: number,
): Block | null {
  if (context.previousBlock?.kind !== 'verse' || !isFootnoteHeading(line)) return null;
  let endIndex = findBlockEnd(context, context.skipBlank(index + 1));
  while (isListLine(context.getLine(context.skipBlank(endIndex)))) {
    endIndex = findBlockEnd(context, context.skipBlank(endIndex));
  }
  return { kind: 'verse', cards: [], endIndex };
}
