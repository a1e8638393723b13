import type { NoteFormat, Segment } from '../types';
import { parseAnki } from './parse-anki';
import { parseCsv } from './parse-csv';
import { parseTsv } from './parse-tsv';
import { isHeaderRow } from './rows';

const HEADER_SEARCH_LINE_COUNT = 12;
const EXCEL_SEPARATOR_LINE = /^"?sep=([,;|\t])[",;\s]*$/i;

/** Parses a table whose first line declares the delimiter, as in Excel's `sep=;`. */
function parseDeclaredCsv(text: string, firstLine: string): Segment[] | null {
  const delimiter = EXCEL_SEPARATOR_LINE.exec(firstLine)?.[1];
  if (!delimiter) return null;
  const declaration: Segment = { startIndex: 0, endIndex: 1, card: null };
  const segments = parseCsv(text.slice(firstLine.length + 1), delimiter, 1);
  return segments && [declaration].concat(segments);
}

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

/** Parses `text` as a delimited table, or returns null. `lines` are the lines of `text`. */
export function parseTable(text: string, lines: string[], format: NoteFormat): Segment[] | null {
  return (
    parseAnki(lines) ??
    parseDeclaredCsv(text, lines[0] ?? '') ??
    parseCsvWithHeader(text, lines) ??
    parseTsv(text, lines, format) ??
    parseCsv(text, ';') ??
    parseCsv(text, ',')
  );
}
