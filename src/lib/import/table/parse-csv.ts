import { isCardStart, isTitleLine } from '../text/classify-line';
import { endsInPunctuation, isBullet } from '../text/markup';
import type { Segment } from '../types';
import { convertRowsToSegments, hasText, readRows, type Row } from './rows';
import { countPaddedTitles, findHeaderRow, MAX_TITLE_ROW_COUNT } from './titles';

const SAMPLE_ROW_COUNT = 40;

function isPunctuationDelimiter(leftCell: string, rightCell: string, delimiter: string): boolean {
  if (leftCell.endsWith('?')) return false;
  if (rightCell === '' || /^["”’']?(?: |$)/.test(rightCell)) return true;
  return delimiter === ',' && /\d/.test(leftCell.slice(-1)) && /^\d/.test(rightCell);
}

/** Returns whether the row is a line of notes that contains `delimiter` as punctuation. */
function isProseRow({ cells }: Row, delimiter: string): boolean {
  const hasOnlyPunctuation = cells
    .slice(1)
    .every((cell, index) => isPunctuationDelimiter(cells[index] ?? '', cell, delimiter));
  if (!hasOnlyPunctuation) return false;
  const line = cells.join(delimiter).trim();
  return endsInPunctuation(line) || isBullet(line) || isCardStart(line);
}

/** Compares column counts, ignoring trailing empty cells. */
function hasSameColumns(first: Row, second: Row): boolean {
  const columnCount = Math.min(first.cells.length, second.cells.length);
  return (
    columnCount > 1 &&
    !first.cells.slice(columnCount).some(hasText) &&
    !second.cells.slice(columnCount).some(hasText)
  );
}

/** Returns the first data row of non-empty `rows`, or null if they are not a table. */
function findFirstDataRow(rows: Row[], delimiter: string): Row | null {
  const lastRow = rows.at(-1);
  if (!lastRow || lastRow.cells.length < 2) return null;
  const titleCount = Math.max(
    rows.findIndex((row) => hasSameColumns(row, lastRow)),
    countPaddedTitles(rows),
  );
  const dataRows = rows.slice(titleCount);
  const isTable =
    titleCount <= Math.min(MAX_TITLE_ROW_COUNT, dataRows.length) &&
    rows.slice(0, titleCount).every(({ cells }) => isTitleLine(cells.join(delimiter).trim())) &&
    dataRows.every((row) => hasSameColumns(row, lastRow)) &&
    !dataRows.every((row) => isProseRow(row, delimiter)) &&
    // In `a,"b; c"` the semicolon belongs to a quoted cell of a comma-separated row.
    !dataRows.every(({ cells }) => cells[0]?.includes(',"'));
  return isTable ? (dataRows[0] ?? null) : null;
}

function removeEmptyRows(rows: Row[]): Row[] {
  return rows.filter(({ cells }) => cells.some(hasText));
}

/** Parses a comma- or semicolon-separated table, or returns null if `text` is not one. */
export function parseCsv(text: string, delimiter: string, firstLineIndex = 0): Segment[] | null {
  const sampleRows = removeEmptyRows(readRows(text, delimiter, { maxRowCount: SAMPLE_ROW_COUNT }));
  const hasSingleCellRow = sampleRows
    .slice(MAX_TITLE_ROW_COUNT)
    .some(({ cells }) => cells.length === 1);
  if (hasSingleCellRow && !findHeaderRow(sampleRows)) return null;

  const rows = readRows(text, delimiter, { firstLineIndex });
  const nonEmptyRows = removeEmptyRows(rows);
  const firstRow = findHeaderRow(nonEmptyRows) ?? findFirstDataRow(nonEmptyRows, delimiter);
  return firstRow && convertRowsToSegments(rows, firstRow.startIndex);
}
