import { splitInlineVerses, type Verse } from './split-inline-verses';
import {
  isShortChapterHeading,
  isVerseBreak,
  matchChapterHeading,
  matchReference,
  matchVerseNumber,
  mayStartPassage,
  removeFootnoteMarks,
  type VerseNumber,
} from './verse-line';
import { findBlockEnd, getSourceRange, joinLines, type ReaderContext } from '../blocks/block';
import type { Line } from '../lines/line';
import { endsInPunctuation, isTitleText, startsInLowerCase } from '../lines/text-patterns';
import type { Block } from '../outline/outline-node';

const MAX_SUBHEADING_LINE_COUNT = 3;
const MAX_PASSAGE_VERSE_COUNT = 1000;
/** A larger number is a year or a quantity, unless it is the next in sequence. */
const MAX_VERSE_NUMBER = 999;
/** "12" alone on a line. */
const BARE_NUMBER = /^\d{1,3}$/;

/** The `verse` format also accepts "1. text" and a number alone on its line. */
function matchVerseStart({ format }: ReaderContext, line: Line): VerseNumber | null {
  const verseNumber = matchVerseNumber(line);
  // "1 John 4:8" and "1 John 4" start with a book name.
  if (verseNumber) return matchReference(line) || isShortChapterHeading(line) ? null : verseNumber;
  if (format !== 'verse' || matchReference(line)) return null;
  if (BARE_NUMBER.test(line.text)) return { number: Number(line.text), text: '', isExplicit: true };
  if (line.kind !== 'numbered' || line.number === null) return null;
  return { number: line.number, text: line.text, isExplicit: true };
}

/** Returns whether `next`, such as "930 years", continues the sentence of verse `start`. */
function isWrappedQuantity(start: VerseNumber, next: VerseNumber, previousLine: Line): boolean {
  return (
    !next.isExplicit &&
    next.number !== start.number + 1 &&
    startsInLowerCase(next.text) &&
    !startsInLowerCase(start.text) &&
    !endsInPunctuation(previousLine.text)
  );
}

/** Reads a numbered line and its wrapped lines. */
function readParagraph(context: ReaderContext, startIndex: number): Verse | null {
  const { getLine, skipBlank } = context;
  const start = matchVerseStart(context, getLine(startIndex));
  if (!start) return null;
  const isEnd = (line: Line, index: number): boolean => {
    const next = matchVerseStart(context, line);
    if (!next) return isVerseBreak(line) || matchReference(line) !== null;
    return !isWrappedQuantity(start, next, getLine(index - 1));
  };

  const wrapIndex = start.text ? startIndex + 1 : skipBlank(startIndex + 1);
  let endIndex = findBlockEnd(context, wrapIndex, isEnd);
  // An unfinished sentence continues after a stanza break.
  const stanzaLine = getLine(skipBlank(endIndex));
  const isUnfinished =
    startsInLowerCase(stanzaLine.text) && !getLine(endIndex - 1).text.endsWith('.');
  if (isUnfinished && stanzaLine.kind === 'text' && !stanzaLine.pair && !stanzaLine.isQuestion) {
    endIndex = findBlockEnd(context, skipBlank(endIndex), isEnd);
  }
  const text = removeFootnoteMarks(`${start.text} ${joinLines(context, wrapIndex, endIndex, ' ')}`);
  return { number: start.number, text, startIndex, endIndex };
}

/** Reads the next paragraph, if only blank lines and subheadings precede it. */
function readNextParagraph(context: ReaderContext, startIndex: number): Verse | null {
  let index = context.skipBlank(startIndex);
  for (let count = 0; count <= MAX_SUBHEADING_LINE_COUNT; count++) {
    const paragraph = readParagraph(context, index);
    if (paragraph) return paragraph;
    const line = context.getLine(index);
    if (line.marker || matchChapterHeading(line) || !isTitleText(line.text)) return null;
    if (context.format === 'auto' && line.pair) return null;
    index = context.skipBlank(index + 1);
  }
  return null;
}

function isAscending(number: number, nextNumber: number): boolean {
  return nextNumber === number + 1 || (nextNumber > number && nextNumber <= MAX_VERSE_NUMBER);
}

/** Reads `first` and the paragraphs after it for as long as their numbers ascend. */
function readPassage(context: ReaderContext, first: Verse): Verse[] {
  const verses: Verse[] = [];
  let paragraph: Verse | null = first;
  while (paragraph && verses.length < MAX_PASSAGE_VERSE_COUNT) {
    const next = readNextParagraph(context, paragraph.endIndex);
    for (const verse of splitInlineVerses(paragraph, next?.number)) verses.push(verse);
    paragraph = next && isAscending(paragraph.number, next.number) ? next : null;
  }
  return verses;
}

function buildBlock(context: ReaderContext, verses: Verse[], frontPrefix: string): Block {
  const cards = verses.map(({ number, text, startIndex, endIndex }) => ({
    front: `${frontPrefix}${number}`,
    back: text,
    sequenceNumber: number,
    lineRange: getSourceRange(context, startIndex, endIndex),
  }));
  return { kind: 'verse', cards, endIndex: verses.at(-1)?.endIndex ?? 0 };
}

/** Returns whether `paragraph` starts with a year, or with a pair such as "1 mile = 1.6 km". */
function startsWithQuantity({ getLine }: ReaderContext, paragraph: Verse): boolean {
  if (paragraph.number > MAX_VERSE_NUMBER) return true;
  const { pair } = getLine(paragraph.startIndex);
  return pair !== null && (pair.separator === 'equals' || !endsInPunctuation(paragraph.text));
}

/** "2 eggs" above "3 cups of flour" ascends as well, but has no capital and no punctuation. */
function isQuantityList(verses: Verse[]): boolean {
  return verses.every(({ text }) => startsInLowerCase(text) && !endsInPunctuation(text));
}

function readChapter(context: ReaderContext, line: Line, index: number): Block | null {
  const heading = matchChapterHeading(line);
  const first = heading ? readNextParagraph(context, index + 1) : null;
  const isAuto = context.format === 'auto';
  if (!heading || !first || (isAuto && startsWithQuantity(context, first))) return null;

  let verses = readPassage(context, first);
  if (verses.length === 1 && heading.endsWith(` ${first.number}`)) {
    // Printed Bibles and their websites show the chapter number in place of verse number 1.
    const renumberedVerses = readPassage(context, { ...first, number: 1 });
    if (renumberedVerses[1]?.number === 2) verses = renumberedVerses;
  }
  const isSentence = verses.length === 1 && startsInLowerCase(first.text);
  if (isAuto && (isSentence || isQuantityList(verses))) return null;
  context.result.markUsed(line);
  return buildBlock(context, verses, `${heading}:`);
}

/** Reads a run of verses with ascending numbers, under an optional chapter heading. */
export function readNumberedVerses(
  context: ReaderContext,
  line: Line,
  index: number,
): Block | null {
  if (context.format === 'auto' && !mayStartPassage(line)) return null;
  const first = readParagraph(context, index);
  if (!first) return line.isQuestion ? null : readChapter(context, line, index);

  const isCertain =
    context.format === 'verse' ||
    matchVerseNumber(line)?.isExplicit ||
    (context.previousBlock?.kind === 'verse' &&
      context.previousBlock.cards.at(-1)?.sequenceNumber === first.number - 1);
  if (!isCertain && startsWithQuantity(context, first)) return null;
  if (!isCertain && isQuantityList([first])) return null;
  const verses = readPassage(context, first);
  return isCertain || verses.length > 1 ? buildBlock(context, verses, 'Verse ') : null;
}
