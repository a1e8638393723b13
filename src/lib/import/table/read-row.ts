import type { LineRange } from '../types';

/** Untrimmed cells. A quoted cell can span several lines. */
export type Row = LineRange & { cells: string[] };

/** A delimiter, and the lines that it applies to. */
export type TableSource = LineRange & {
  sourceLines: string[];
  delimiter: string;
  /** Whether a delimiter before a space is punctuation, as the second of "owl;a bird; it hoots". */
  hasPunctuation?: boolean;
};

const MAX_CELL_LINE_COUNT = 4001;
const SAMPLE_ROW_COUNT = 100;
const SAMPLE_LINE_COUNT = 5000;

/** `end` is the offset of the delimiter after the cell in line `lineIndex`, or the line's length. */
type Cell = { text: string; lineIndex: number; end: number };

export function hasText(cell: string): boolean {
  return cell.trim() !== '';
}

function skipSpaces(line: string, start: number, delimiter: string): number {
  let offset = start;
  while (delimiter !== ' ' && line[offset] === ' ') offset++;
  return offset;
}

function findClosingQuote(line: string, start: number): number {
  let offset = line.indexOf('"', start);
  while (offset !== -1 && line[offset + 1] === '"') offset = line.indexOf('"', offset + 2);
  return offset;
}

/** Returns null if the quotation mark before `start` is text, as in `"Hi" she said`. */
function readQuotedCell(table: TableSource, startIndex: number, start: number): Cell | null {
  const limit = Math.min(table.endIndex, startIndex + MAX_CELL_LINE_COUNT);
  let text = '';
  for (let lineIndex = startIndex; lineIndex < limit; lineIndex++) {
    const line = table.sourceLines[lineIndex] ?? '';
    const offset = lineIndex === startIndex ? start : 0;
    const quoteOffset = findClosingQuote(line, offset);
    if (quoteOffset !== -1) {
      const end = skipSpaces(line, quoteOffset + 1, table.delimiter);
      if (end < line.length && line[end] !== table.delimiter) return null;
      text += line.slice(offset, quoteOffset);
      return { text: text.replaceAll('""', '"'), lineIndex, end };
    }
    text += `${line.slice(offset)}\n`;
  }
  return null;
}

function readCell(table: TableSource, lineIndex: number, start: number): Cell {
  const line = table.sourceLines[lineIndex] ?? '';
  const textStart = skipSpaces(line, start, table.delimiter);
  const quotedCell = line[textStart] === '"' && readQuotedCell(table, lineIndex, textStart + 1);
  if (quotedCell) return quotedCell;
  const delimiterOffset = line.indexOf(table.delimiter, start);
  const end = delimiterOffset === -1 ? line.length : delimiterOffset;
  return { text: line.slice(start, end), lineIndex, end };
}

/** Returns `cells` unchanged if all of their delimiters stand before a space. */
function joinPunctuatedCells(cells: string[], delimiter: string): string[] {
  const joinedCells: string[] = [];
  for (const cell of cells) {
    const isContinuation = cell.startsWith(' ') && joinedCells.length > 0;
    joinedCells.push(isContinuation ? `${joinedCells.pop()}${delimiter}${cell}` : cell);
  }
  return joinedCells.length > 1 ? joinedCells : cells;
}

/**
 * Reads one RFC 4180 row. Papa Parse does not fit here: it reports no line numbers, and it extends
 * a cell with a stray quotation mark over all following rows.
 */
function readDelimitedRow(table: TableSource, startIndex: number): Row {
  const line = table.sourceLines[startIndex] ?? '';
  if (!line.includes('"')) {
    return { cells: line.split(table.delimiter), startIndex, endIndex: startIndex + 1 };
  }
  let cell = readCell(table, startIndex, 0);
  const cells = [cell.text];
  while (cell.end < (table.sourceLines[cell.lineIndex]?.length ?? 0)) {
    cell = readCell(table, cell.lineIndex, cell.end + 1);
    cells.push(cell.text);
  }
  return { cells, startIndex, endIndex: cell.lineIndex + 1 };
}

export function readRow(table: TableSource, startIndex: number): Row {
  const row = readDelimitedRow(table, startIndex);
  if (table.hasPunctuation) row.cells = joinPunctuatedCells(row.cells, table.delimiter);
  return row;
}

/** Reads the first non-empty rows, from which the table's layout is detected. */
export function readSampleRows(table: TableSource): Row[] {
  const rows: Row[] = [];
  const limit = Math.min(table.endIndex, table.startIndex + SAMPLE_LINE_COUNT);
  for (let index = table.startIndex; index < limit && rows.length < SAMPLE_ROW_COUNT;) {
    const row = readRow(table, index);
    if (row.cells.some(hasText)) rows.push(row);
    index = row.endIndex;
  }
  return rows;
}
