import { offsetSegments } from '../offset-segments';
import { isTitleLine } from '../text/classify-line';
import { parseText } from '../text/parse-text';
import type { NoteFormat, Segment } from '../types';
import { convertRowsToSegments, hasText, readRows, type Row } from './rows';
import { countPaddedTitles, findHeaderRow } from './titles';

const MAX_TITLE_LINE_COUNT = 3;
const LIST_MARKER_WITH_TAB = /^([ \t]*(?:\d+[.)]|[-*•◦▪‣●○·\uF0B7]))\t(?=[^\t\n])/gm;
// Word processors also put a tab after "a.", "iv)" and "Q:".
const OUTLINE_LABEL = /^(?:\(?(?:[a-z]|[ivx]+)[.)]|(?:q|a|question|answer) ?\d*[:.])$/i;
const TAB_IN_QUOTED_CSV_CELL = /^[^\t]*[,;]"[^"\t]*\t|^"[^"\t]*\t[^"]*"[,;]/;

function isTabRow(line: string): boolean {
  if (!line.includes('\t') || line.startsWith('|') || TAB_IN_QUOTED_CSV_CELL.test(line))
    return false;
  const cells = line.split('\t').filter(hasText);
  return cells.length > (OUTLINE_LABEL.test(cells[0]?.trim() ?? '') ? 2 : 1);
}

/** Appends each line without a tab to the row directly above it, and drops other such lines. */
function mergeContinuationLines(rows: Row[]): Row[] {
  const mergedRows: Row[] = [];
  let openRow: Row | null = null;
  for (const row of rows) {
    const isEmpty = !row.cells.some(hasText);
    if (isEmpty) {
      openRow = null;
    } else if (row.cells.length > 1) {
      openRow = row;
      mergedRows.push(row);
    } else if (openRow) {
      openRow.cells.push(row.cells[0] ?? '');
      openRow.endIndex = row.endIndex;
    }
  }
  return mergedRows;
}

/** Parses lines outside the table as notes, unless they are only a title. */
function parseGap(lines: string[], startIndex: number, format: NoteFormat): Segment[] {
  const textLines = lines.filter(hasText);
  const isTitle =
    textLines.length <= MAX_TITLE_LINE_COUNT && textLines.every((line) => isTitleLine(line.trim()));
  return isTitle ? [] : offsetSegments(parseText(lines, format), startIndex);
}

/** Parses a tab-separated table and the notes around it, or returns null if there is no row. */
export function parseTsv(text: string, lines: string[], format: NoteFormat): Segment[] | null {
  if (!text.includes('\t')) return null;
  if (!lines.some((line) => isTabRow(line.replace(LIST_MARKER_WITH_TAB, '$1 ')))) return null;

  const rows = mergeContinuationLines(readRows(text.replace(LIST_MARKER_WITH_TAB, '$1 '), '\t'));
  const firstRow = findHeaderRow(rows) ?? rows[countPaddedTitles(rows)];
  if (!firstRow) return null;

  const segments: Segment[] = [];
  let gapIndex = 0;
  for (const segment of convertRowsToSegments(rows, firstRow.startIndex)) {
    if (segment.startIndex > gapIndex) {
      const gapLines = lines.slice(gapIndex, segment.startIndex);
      for (const gapSegment of parseGap(gapLines, gapIndex, format)) segments.push(gapSegment);
    }
    segments.push(segment);
    gapIndex = segment.endIndex;
  }
  return segments.concat(offsetSegments(parseText(lines.slice(gapIndex), format), gapIndex));
}
