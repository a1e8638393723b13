import Papa from 'papaparse';

import type { ParsedCard, Segment } from '../types';

/** Untrimmed cells, and their line range. A quoted cell can span several lines. */
export type Row = { cells: string[]; startIndex: number; endIndex: number };

const HEADER_CELL = /^(?:front|back|question|answer|term|definition|word|meaning|translation)s?$/i;
const FORMULA_GUARD = /^'(?='*[=+\-@])/;

/**
 * Papa Parse reads a cell as quoted only if its first character is a quotation mark. Removes the
 * spaces before quoted cells, and adds one before cells such as `"Hi" she said`, which would
 * otherwise extend over the following rows.
 */
function normalizeQuotedCells(text: string, delimiter: string): string {
  if (!text.includes('"')) return text;
  const quotedCell = `"[^"]*(?:""[^"]*)*"`;
  const cellPattern = new RegExp(
    `(^|[${delimiter}\\n]) {0,8}(?:(${quotedCell}) *(?=[${delimiter}\\n]|$)|("[^${delimiter}\\n]*))`,
    'g',
  );
  const pieces: string[] = [];
  let offset = 0;
  for (const match of text.matchAll(cellPattern)) {
    const [matchedText, boundary = '', quoted, literal] = match;
    const isUnchanged = quoted?.length === matchedText.length - boundary.length;
    if (isUnchanged) continue;
    pieces.push(text.slice(offset, match.index), boundary, quoted ?? ` ${literal}`);
    offset = match.index + matchedText.length;
  }
  return pieces.join('') + text.slice(offset);
}

function countLines(cells: string[]): number {
  let lineCount = 1;
  for (const cell of cells) {
    if (cell.includes('\n')) lineCount += cell.split('\n').length - 1;
  }
  return lineCount;
}

/** Splits `text`, whose first line has index `firstLineIndex`. A `maxRowCount` of 0 reads all. */
export function readRows(
  text: string,
  delimiter: string,
  { firstLineIndex = 0, maxRowCount = 0 }: { firstLineIndex?: number; maxRowCount?: number } = {},
): Row[] {
  const { data } = Papa.parse<string[]>(normalizeQuotedCells(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: maxRowCount,
    // Fast mode splits the whole text into lines, regardless of `preview`.
    fastMode: false,
  });
  let endIndex = firstLineIndex;
  return data.map((cells) => {
    const startIndex = endIndex;
    endIndex += countLines(cells);
    return { cells, startIndex, endIndex };
  });
}

export function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

export function isHeaderRow(cells: string[]): boolean {
  const [first = '', second = ''] = cells.filter(hasText);
  return HEADER_CELL.test(first.trim()) && HEADER_CELL.test(second.trim());
}

function cleanCell(cell: string): string {
  const text = cell.trim();
  return FORMULA_GUARD.test(text) ? text.slice(1) : text;
}

export function convertCellsToCard(cells: string[]): ParsedCard {
  let back = '';
  for (let index = 1; index < cells.length; index++) {
    const text = cleanCell(cells[index] ?? '');
    if (text) back = back ? `${back}\n${text}` : text;
  }
  return { front: cleanCell(cells[0] ?? ''), back };
}

/** Returns the number of unused columns to the left of a table with two or more columns. */
function countMarginColumns(rows: Row[]): number {
  if (!rows.some(({ cells }) => cells.filter(hasText).length > 1)) return 0;
  return rows.reduce((count, { cells }) => {
    const firstCellIndex = cells.findIndex(hasText);
    return firstCellIndex === -1 ? count : Math.min(count, firstCellIndex);
  }, Infinity);
}

/**
 * Converts the rows from line `tableStartIndex` on to cards. Empty rows and a header are
 * structure. Other rows above `tableStartIndex` are titles, and get no segment.
 */
export function convertRowsToSegments(rows: Row[], tableStartIndex: number): Segment[] {
  const tableRows = rows.filter(
    ({ cells, startIndex }) => startIndex >= tableStartIndex || !cells.some(hasText),
  );
  const firstRow = tableRows.find(({ cells }) => cells.some(hasText));
  const marginCount = countMarginColumns(tableRows);
  return tableRows.map((row) => {
    const { cells, startIndex, endIndex } = row;
    const isStructure = !cells.some(hasText) || (row === firstRow && isHeaderRow(cells));
    const card = isStructure ? null : convertCellsToCard(cells.slice(marginCount));
    return { startIndex, endIndex, card };
  });
}
