import { parseMarkdownTable } from '../table/parse-markdown-table';
import type { NoteFormat, Segment } from '../types';
import { parseListItem } from './parse-list-item';
import { parseNumberedVerses } from './parse-numbered-verses';
import { parsePair } from './parse-pair';
import { parseParts } from './parse-parts';
import { parseQuestion } from './parse-question';
import { parseCitedVerse, parseReferencedVerse } from './parse-referenced-verse';

/** Returns the segments that start at `lines[startIndex]`, or null if the line does not match. */
type LineParser = (lines: string[], startIndex: number, format: NoteFormat) => Segment[] | null;

/** In order of precedence. */
const PARSERS_BY_FORMAT: Record<NoteFormat, LineParser[]> = {
  auto: [
    parseMarkdownTable,
    parseNumberedVerses,
    parseReferencedVerse,
    parseQuestion,
    parseListItem,
    parseCitedVerse,
    parsePair,
  ],
  qa: [parseMarkdownTable, parseQuestion, parsePair],
  list: [parseListItem],
  verse: [parseNumberedVerses, parseReferencedVerse, parseCitedVerse],
};

function parseLine(lines: string[], index: number, format: NoteFormat): Segment[] {
  for (const parse of PARSERS_BY_FORMAT[format]) {
    const segments = parse(lines, index, format);
    if (segments) return segments;
  }
  return [];
}

/** Returns whether the cards of `segments` contain less than a third of the text of `lines`. */
function isMostlyUnparsed(lines: string[], segments: Segment[]): boolean {
  const totalLength = lines.reduce((sum, line) => sum + line.length, 0);
  const parsedLength = segments.reduce(
    (sum, { card }) => sum + (card ? card.front.length + card.back.length : 0),
    0,
  );
  return parsedLength < totalLength / 3;
}

/** Parses notes that are not a delimited table. */
export function parseText(rawLines: string[], format: NoteFormat): Segment[] {
  const lines = rawLines.map((line) =>
    (line.includes('\t') ? line.split('\t').join(' ') : line).trim(),
  );
  const segments: Segment[] = [];
  let endIndex = 0;
  lines.forEach((line, index) => {
    if (index < endIndex || line === '') return;
    for (const segment of parseLine(lines, index, format)) {
      segments.push(segment);
      endIndex = segment.endIndex;
    }
  });
  return format === 'verse' && isMostlyUnparsed(lines, segments) ? parseParts(lines) : segments;
}
