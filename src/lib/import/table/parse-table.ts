import { offsetSegments } from '../offset-segments';
import { isTitleLine } from '../text/classify-line';
import { parseText } from '../text/parse-text';
import type { NoteFormat, Segment } from '../types';
import { parseAnki } from './parse-anki';
import { parseCsv, parseDeclaredCsv } from './parse-csv';
import { parseTsv } from './parse-tsv';
import { hasText, isHeaderRow } from './rows';
import { MAX_TITLE_ROW_COUNT } from './titles';

const HEADER_SEARCH_LINE_COUNT = 12;
const CODE_FENCE = /^```(?:csv|tsv|te?xt|plaintext)? *$/i;

/** Parses a CSV table by its header's delimiter, so that cells can contain the other ones. */
function parseCsvWithHeader(text: string, lines: string[]): Segment[] | null {
  for (const line of lines.slice(0, HEADER_SEARCH_LINE_COUNT)) {
    const delimiter = ['\t', ';', ','].find((candidate) =>
      isHeaderRow(line.split(candidate, 2).map((cell) => cell.replace(/^ ?"|"$/g, ''))),
    );
    if (delimiter) return delimiter === '\t' ? null : parseCsv(text, delimiter);
  }
  return null;
}

/** Tab has the highest precedence, unless so few lines have one that it can be a cell's text. */
function parseByDelimiterPrecedence(
  text: string,
  lines: string[],
  format: NoteFormat,
): Segment[] | null {
  const tabLineCount = lines.filter((line) => line.includes('\t')).length;
  const isTabRare = tabLineCount === 0 || tabLineCount < lines.filter(hasText).length / 3;
  return isTabRare
    ? (parseCsv(text, ';') ?? parseCsv(text, ',') ?? parseTsv(text, lines, format))
    : (parseTsv(text, lines, format) ?? parseCsv(text, ';') ?? parseCsv(text, ','));
}

function parseUnfencedTable(text: string, lines: string[], format: NoteFormat): Segment[] | null {
  return (
    parseAnki(lines) ??
    parseDeclaredCsv(text) ??
    parseCsvWithHeader(text, lines) ??
    parseByDelimiterPrecedence(text, lines, format)
  );
}

/** Parses a table inside a Markdown code fence that only titles precede. */
function parseFencedTable(lines: string[], format: NoteFormat): Segment[] | null {
  const startIndex =
    lines.slice(0, MAX_TITLE_ROW_COUNT).findIndex((line) => CODE_FENCE.test(line)) + 1;
  // After a quotation mark or a tab, the fence can be part of a cell.
  const isAfterTitles = lines
    .slice(0, startIndex)
    .every((line) => isTitleLine(line) && !/["\t]/.test(line));
  if (startIndex === 0 || !isAfterTitles) return null;
  const endIndex = lines.findIndex((line, index) => index >= startIndex && CODE_FENCE.test(line));
  if (endIndex === -1) return null;

  const tableLines = lines.slice(startIndex, endIndex);
  const tableSegments = parseUnfencedTable(tableLines.join('\n'), tableLines, format);
  if (!tableSegments) return null;
  const trailingSegments = parseText(lines.slice(endIndex), format);
  return offsetSegments(tableSegments, startIndex).concat(
    offsetSegments(trailingSegments, endIndex),
  );
}

/** Parses `text` as a delimited table, or returns null. `lines` are the lines of `text`. */
export function parseTable(text: string, lines: string[], format: NoteFormat): Segment[] | null {
  return parseFencedTable(lines, format) ?? parseUnfencedTable(text, lines, format);
}
