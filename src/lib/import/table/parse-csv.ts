import { isCardStart, isTitleLine } from '../text/classify-line';
import { endsInPunctuation, isBullet, startsInLowerCase } from '../text/markup';
import { isQuestionLine } from '../text/question-line';
import { matchVerseNumber } from '../text/verse-line';
import type { Segment } from '../types';
import { convertRowsToSegments, hasText, readRows, type Row } from './rows';
import { countPaddedTitles, findHeaderRow, MAX_TITLE_ROW_COUNT } from './titles';

const SAMPLE_ROW_COUNT = 40;
const EXCEL_SEPARATOR_LINE = /^"?sep=([,;|\t])[",;\t ]*\n/i;

function isPunctuationDelimiter(leftCell: string, rightCell: string, delimiter: string): boolean {
  if (leftCell.endsWith('?')) return false;
  if (/^[”’']?(?: |$)/.test(rightCell)) return true;
  return delimiter === ',' && /\d/.test(leftCell.slice(-1)) && /^\d/.test(rightCell);
}

function isNotesLine(line: string, previousLine: string): boolean {
  const verseNumber = matchVerseNumber(line);
  return (
    endsInPunctuation(line) ||
    isBullet(line) ||
    isCardStart(line) ||
    (verseNumber !== null && !startsInLowerCase(verseNumber.text)) ||
    isQuestionLine(previousLine)
  );
}

/** Returns whether `rows` are lines of notes that contain `delimiter` as punctuation. */
function isProse(rows: Row[], delimiter: string): boolean {
  const hasOnlyPunctuation = rows.every(({ cells }) =>
    cells
      .slice(1)
      .every((cell, index) => isPunctuationDelimiter(cells[index] ?? '', cell, delimiter)),
  );
  if (!hasOnlyPunctuation) return false;
  const lines = rows.map(({ cells }) => cells.join(delimiter).trim());
  const isTitleAboveCards = lines.length > 2 && lines.slice(1).every(isCardStart);
  return (
    isTitleAboveCards || lines.every((line, index) => isNotesLine(line, lines[index - 1] ?? ''))
  );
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
    !isProse(dataRows, delimiter) &&
    // In `a,"b; c"` the semicolon belongs to a quoted cell of a comma-separated row.
    !dataRows.some(({ cells }) => cells[0]?.includes(',"'));
  return isTable ? (dataRows[0] ?? null) : null;
}

function findFirstRow(rows: Row[], delimiter: string): Row | null {
  return findHeaderRow(rows) ?? findFirstDataRow(rows, delimiter);
}

function removeEmptyRows(rows: Row[]): Row[] {
  return rows.filter(({ cells }) => cells.some(hasText));
}

/** Parses a comma- or semicolon-separated table, or returns null if `text` is not one. */
export function parseCsv(text: string, delimiter: string): Segment[] | null {
  if (!text.includes(delimiter)) return null;
  // A sample rejects most notes without the cost of splitting all of `text`.
  const sampleRows = removeEmptyRows(readRows(text, delimiter, { maxRowCount: SAMPLE_ROW_COUNT }));
  const isSampleConclusive = sampleRows.length > 2 * MAX_TITLE_ROW_COUNT;
  if (isSampleConclusive && !findFirstRow(sampleRows, delimiter)) return null;

  const rows = readRows(text, delimiter);
  const firstRow = findFirstRow(removeEmptyRows(rows), delimiter);
  return firstRow && convertRowsToSegments(rows, firstRow.startIndex);
}

/** Parses a table whose first line declares the delimiter, as Excel's `sep=;` does. */
export function parseDeclaredCsv(text: string): Segment[] | null {
  const [declaration, delimiter] = EXCEL_SEPARATOR_LINE.exec(text) ?? [];
  if (!declaration || !delimiter) return null;
  const rows = readRows(text.slice(declaration.length), delimiter, { firstLineIndex: 1 });
  const tableRows = removeEmptyRows(rows).filter(({ cells }) => cells.length > 1);
  const firstRow = findHeaderRow(tableRows) ?? tableRows[countPaddedTitles(tableRows)];
  const declarationSegment: Segment = { startIndex: 0, endIndex: 1, card: null };
  return firstRow
    ? [declarationSegment].concat(convertRowsToSegments(rows, firstRow.startIndex))
    : null;
}
