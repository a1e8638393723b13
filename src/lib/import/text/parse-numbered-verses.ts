import type { NoteFormat, Segment } from '../types';
import { isCardStart, isTitleLine } from './classify-line';
import { findBlockEnd, joinLines, skipBlankLines } from './lines';
import { endsInPunctuation, matchListItem, startsInLowerCase } from './markup';
import { splitPair } from './parse-pair';
import { splitInlineVerses, type Verse } from './split-inline-verses';
import {
  isShortHeading,
  isVerseBreak,
  matchChapterHeading,
  matchReference,
  matchVerseNumber,
  type VerseNumber,
} from './verse-line';

const MAX_SUBHEADING_LINE_COUNT = 3;
/** A larger number is a year or a quantity, unless it is the next in sequence. */
const MAX_VERSE_NUMBER = 999;

/** The `verse` format also accepts "1. text" and a number alone on its line. */
function matchVerseStart(line: string, format: NoteFormat): VerseNumber | null {
  const verseNumber = matchVerseNumber(line);
  // "1 John 4:8" and "1 John 4" start with a book name.
  if (verseNumber) return matchReference(line) || isShortHeading(line) ? null : verseNumber;
  if (format !== 'verse' || matchReference(line)) return null;
  const item = /^\d{1,3}$/.test(line) ? { number: Number(line), text: '' } : matchListItem(line);
  return item && { number: item.number, text: item.text, isExplicit: true };
}

/** Returns whether `next`, such as "930 years", continues the sentence of verse `start`. */
function isWrappedQuantity(start: VerseNumber, next: VerseNumber, previousLine: string): boolean {
  return (
    !next.isExplicit &&
    next.number !== start.number + 1 &&
    startsInLowerCase(next.text) &&
    !startsInLowerCase(start.text) &&
    !endsInPunctuation(previousLine)
  );
}

/** Reads a numbered line and its wrapped lines. */
function readParagraph(lines: string[], startIndex: number, format: NoteFormat): Verse | null {
  const start = matchVerseStart(lines[startIndex] ?? '', format);
  if (!start) return null;
  const isEnd = (line: string, index: number): boolean => {
    const next = matchVerseStart(line, format);
    if (!next) return isVerseBreak(line) || matchReference(line) !== null;
    return !isWrappedQuantity(start, next, lines[index - 1] ?? '');
  };

  const wrapIndex = start.text ? startIndex + 1 : skipBlankLines(lines, startIndex + 1);
  let endIndex = findBlockEnd(lines, wrapIndex, isEnd);
  // An unfinished sentence continues after a stanza break.
  const stanzaIndex = skipBlankLines(lines, endIndex);
  const stanzaLine = lines[stanzaIndex] ?? '';
  if (
    startsInLowerCase(stanzaLine) &&
    !lines[endIndex - 1]?.endsWith('.') &&
    !isCardStart(stanzaLine)
  ) {
    endIndex = findBlockEnd(lines, stanzaIndex, isEnd);
  }
  const text = joinLines(start.text, lines.slice(wrapIndex, endIndex), ' ');
  return { number: start.number, text, startIndex, endIndex };
}

/** Reads the next paragraph, if only blank lines and subheadings precede it. */
function readNextParagraph(lines: string[], startIndex: number, format: NoteFormat): Verse | null {
  let index = skipBlankLines(lines, startIndex);
  for (let count = 0; count <= MAX_SUBHEADING_LINE_COUNT; count++) {
    const line = lines[index];
    if (!line) return null;
    const paragraph = readParagraph(lines, index, format);
    if (paragraph) return paragraph;
    if (matchChapterHeading(line) || !isTitleLine(line)) return null;
    if (format === 'auto' && splitPair(line)) return null;
    index = skipBlankLines(lines, index + 1);
  }
  return null;
}

function isAscending(number: number, nextNumber: number): boolean {
  return nextNumber === number + 1 || (nextNumber > number && nextNumber <= MAX_VERSE_NUMBER);
}

/** Reads `first` and the paragraphs after it for as long as their numbers ascend. */
function readPassage(lines: string[], first: Verse, format: NoteFormat): Verse[] {
  const verses: Verse[] = [];
  let paragraph: Verse | null = first;
  while (paragraph) {
    const next = readNextParagraph(lines, paragraph.endIndex, format);
    for (const verse of splitInlineVerses(paragraph, next?.number)) verses.push(verse);
    paragraph = next && isAscending(paragraph.number, next.number) ? next : null;
  }
  return verses;
}

function convertVersesToSegments(verses: Verse[], frontPrefix: string): Segment[] {
  return verses.map(({ number, text, startIndex, endIndex }) => ({
    startIndex,
    endIndex,
    card: { front: `${frontPrefix}${number}`, back: text },
  }));
}

/** Returns whether `paragraph` starts with a year, or with a pair such as "1 mile = 1.6 km". */
function startsWithQuantity(lines: string[], paragraph: Verse): boolean {
  if (paragraph.number > MAX_VERSE_NUMBER) return true;
  const line = lines[paragraph.startIndex] ?? '';
  if (!/^\d/.test(line) || !splitPair(line)) return false;
  return line.includes(' = ') || !endsInPunctuation(paragraph.text);
}

function parseChapter(lines: string[], startIndex: number, format: NoteFormat): Segment[] | null {
  const heading = matchChapterHeading(lines[startIndex] ?? '');
  const first = heading ? readNextParagraph(lines, startIndex + 1, format) : null;
  if (!heading || !first || (format === 'auto' && startsWithQuantity(lines, first))) return null;

  let verses = readPassage(lines, first, format);
  if (verses.length === 1 && heading.endsWith(` ${first.number}`)) {
    // Printed Bibles and their websites show the chapter number in place of verse number 1.
    const renumberedVerses = readPassage(lines, { ...first, number: 1 }, format);
    if (renumberedVerses[1]?.number === 2) verses = renumberedVerses;
  }
  if (format === 'auto' && verses.length === 1 && startsInLowerCase(first.text)) return null;
  const headingSegment: Segment = { startIndex, endIndex: startIndex + 1, card: null };
  return [headingSegment].concat(convertVersesToSegments(verses, `${heading}:`));
}

/** Parses a run of verses with ascending numbers, under an optional chapter heading. */
export function parseNumberedVerses(
  lines: string[],
  startIndex: number,
  format: NoteFormat,
): Segment[] | null {
  const first = readParagraph(lines, startIndex, format);
  if (!first) return parseChapter(lines, startIndex, format);

  const isAmbiguous = format === 'auto' && !matchVerseNumber(lines[startIndex] ?? '')?.isExplicit;
  if (isAmbiguous && startsWithQuantity(lines, first)) return null;
  const verses = readPassage(lines, first, format);
  return isAmbiguous && verses.length === 1 ? null : convertVersesToSegments(verses, 'Verse ');
}
