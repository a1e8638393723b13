import { isHeaderRow } from './columns';
import { hasText, readSampleRows, type Row, type TableSource } from './read-row';
import { classifyLine } from '../lines/classify-line';
import { isListLine, type Line } from '../lines/line';
import {
  endsInPunctuation,
  isInstruction,
  isTitleText,
  removeFinalColon,
  startsInLowerCase,
} from '../lines/text-patterns';
import { matchReference, matchVerseNumber } from '../verses/verse-line';

export const MAX_TITLE_ROW_COUNT = 5;
const MAX_CLASSIFIED_LENGTH = 2000;
/** One row in this many may break the table's pattern. It is reported as skipped. */
const ROWS_PER_IRREGULAR_ROW = 20;
const MAX_LINES_PER_TAB_ROW = 6;

/** What a word processor puts before a tab: "•", "o", "1.", "iv)", "Q:". */
const LIST_MARKER_CELL =
  /^(?:[-*–•◦▪‣●○■·➢➤❖⁃▸►◆❑§Øo\uF000-\uF8FF]|\(?(?:\d+|[a-z]|[ivx]+)[.)]|(?:q|a|question|answer) ?\d*[:.])$/i;
/** "c." */
const OPTION_MARKER_CELL = /^[b-e][.)]$/i;
/** The end of "Ribosome –" or "Ribosome:". */
const FINAL_SEPARATOR = /(?: [-–—=]|\S:)$/;
/** `uno;"one<tab>single"` */
const TAB_IN_QUOTED_CELL = /^[^\t"]*[,;]"[^"\t]*\t|^"[^"\t]*\t[^"]*"[,;]/;
/** What follows a comma in a sentence: " then", or the closing mark of `“Stop,” he said`. */
const SPACED_CELL_START = /^[”’'"]?(?: |$)/;
/** "f(x" before the comma of "f(x,y)", or "&amp" before its semicolon. */
const UNFINISHED_TOKEN = /[([{][^()[\]{}]*$|&#?\w+$/;
/** The two cells of "8,849". */
const DIGIT_PAIR = /^\d\d$/;

function classifyRow({ sourceLines }: TableSource, row: Row): Line {
  return classifyLine(sourceLines[row.startIndex]?.slice(0, MAX_CLASSIFIED_LENGTH) ?? '');
}

function isTitleLine(line: Line): boolean {
  return !isListLine(line) && !line.label && isTitleText(removeFinalColon(line.text));
}

/** A title has one non-empty cell, or its delimiter is punctuation: "Spanish, week 3". */
function isTitleCandidate({ cells }: Row, tableRow: Row): boolean {
  const isSpaced = cells[1]?.startsWith(' ') && !tableRow.cells[1]?.startsWith(' ');
  return cells.filter(hasText).length === 1 || isSpaced === true;
}

/** Returns the header among non-empty `rows`, if only titles precede it. */
export function findHeaderRow(rows: Row[]): Row | null {
  const headerIndex = rows
    .slice(0, MAX_TITLE_ROW_COUNT + 1)
    .findIndex(({ cells }) => cells.length > 1 && isHeaderRow(cells));
  const header = rows[headerIndex];
  if (!header) return null;
  const isAfterEmptyRow = rows[headerIndex - 1]?.endIndex !== header.startIndex;
  const isBeforeDataRow = rows[headerIndex + 1]?.startIndex === header.endIndex;
  const isAfterTitles = rows
    .slice(0, headerIndex)
    .every((row) => isTitleCandidate(row, header) || row.cells.length !== header.cells.length);
  return isAfterTitles || (isAfterEmptyRow && isBeforeDataRow) ? header : null;
}

/**
 * Counts the titles above non-empty `rows` that have no header. A spreadsheet pads a title to the
 * table's width, so only the empty row below it distinguishes it from a card without a back.
 */
function countPaddedTitles(rows: Row[]): number {
  const lastRow = rows.at(-1);
  let titleCount = 0;
  for (const [index, row] of rows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    const nextRow = rows[index + 1];
    if (!lastRow || !nextRow || !isTitleCandidate(row, lastRow)) break;
    if (nextRow.startIndex > row.endIndex) titleCount = index + 1;
  }
  return titleCount;
}

/** Returns the header or first data row among `rows`, which are known to be a table. */
export function skipTitleRows(rows: Row[]): Row | null {
  const delimitedRows = rows.filter(({ cells }) => cells.length > 1);
  return findHeaderRow(delimitedRows) ?? delimitedRows[countPaddedTitles(delimitedRows)] ?? null;
}

function isTabRow({ sourceLines }: TableSource, { cells, startIndex }: Row): boolean {
  if (cells.length < 2) return false;
  const line = sourceLines[startIndex] ?? '';
  const filledCells = cells.filter(hasText);
  const firstCell = filledCells[0]?.trim() ?? '';
  if (line.startsWith('|') || TAB_IN_QUOTED_CELL.test(line)) return false;
  const isFirstTabSpace =
    LIST_MARKER_CELL.test(firstCell) || FINAL_SEPARATOR.test(firstCell.slice(-2));
  // "a.<tab>Iron<tab>c.<tab>Neon" holds two options of a quiz.
  if (isFirstTabSpace && OPTION_MARKER_CELL.test(filledCells[2] ?? '')) return false;
  return filledCells.length > (isFirstTabSpace ? 2 : 1);
}

/** Returns the first row of a tab table, or null if the text is notes with a few tabs. */
export function findFirstTabRow(table: TableSource): Row | null {
  const rows = readSampleRows(table);
  const tabRows = new Set(rows.filter((row) => isTabRow(table, row)));
  const maxLineCount = tabRows.size === 1 ? 2 : tabRows.size * MAX_LINES_PER_TAB_ROW;
  if (tabRows.size === 0 || rows.filter(({ cells }) => cells.length === 1).length >= maxLineCount)
    return null;

  let rowEndIndex = -1;
  let noteLineCount = 0;
  for (const row of rows) {
    const line = tabRows.has(row) ? null : classifyRow(table, row);
    const isOutlineLine = line !== null && row.cells.length > 1 && isListLine(line);
    if (!line || (row.startIndex === rowEndIndex && !isOutlineLine)) rowEndIndex = row.endIndex;
    else if (!isTitleLine(line) || line.indent > 0 || (line.pair && row !== rows[0]))
      noteLineCount++;
  }
  const isTable =
    noteLineCount <= tabRows.size / MAX_LINES_PER_TAB_ROW &&
    rows.length <= tabRows.size * MAX_LINES_PER_TAB_ROW;
  return isTable ? skipTitleRows(rows) : null;
}

function isPunctuationDelimiter(leftCell: string, rightCell: string): boolean {
  if (leftCell.endsWith('?')) return false;
  return (
    SPACED_CELL_START.test(rightCell) ||
    DIGIT_PAIR.test(leftCell.slice(-1) + rightCell.charAt(0)) ||
    UNFINISHED_TOKEN.test(leftCell.slice(-30))
  );
}

function isNotesLine(line: Line, previousLine: Line | undefined): boolean {
  const verseNumber = matchVerseNumber(line);
  return (
    line.kind !== 'text' ||
    line.pair !== null ||
    line.text.includes('{{c') ||
    endsInPunctuation(line.text) ||
    matchReference(line) !== null ||
    (verseNumber !== null && !startsInLowerCase(verseNumber.text)) ||
    (previousLine !== undefined && (previousLine.isQuestion || isInstruction(previousLine.text)))
  );
}

/** Returns whether `rows` are lines of notes that contain the delimiter as punctuation. */
function isProse(table: TableSource, titles: Line[], rows: Row[]): boolean {
  const hasOnlyPunctuation = rows.every(({ cells }) =>
    cells.slice(1).every((cell, index) => isPunctuationDelimiter(cells[index] ?? '', cell)),
  );
  if (!hasOnlyPunctuation) return false;
  const lines = rows.map((row) => classifyRow(table, row));
  const isParagraphUnderTitle = titles.length > 0 && rows.length === 1;
  const isTitleAbovePairs = lines.length > 2 && lines.slice(1).every(({ pair }) => pair);
  return (
    isParagraphUnderTitle ||
    isTitleAbovePairs ||
    lines.every((line, index) => isNotesLine(line, lines[index - 1]))
  );
}

/** Returns whether `cells` fill `columnCount` columns, ignoring trailing empty cells. */
export function hasColumnCount(cells: string[], columnCount: number): boolean {
  return (
    cells.length === columnCount ||
    (cells.length > columnCount && !cells.slice(columnCount).some(hasText))
  );
}

function hasSameColumns(first: Row, second: Row): boolean {
  const columnCount = Math.min(first.cells.length, second.cells.length);
  return (
    columnCount > 1 &&
    hasColumnCount(first.cells, columnCount) &&
    hasColumnCount(second.cells, columnCount)
  );
}

/** Returns the first row of a comma or semicolon table without a header, or null. */
export function findFirstCsvRow(table: TableSource): Row | null {
  const rows = readSampleRows(table);
  const lastRow = rows.at(-1);
  if (!lastRow || lastRow.cells.length < 2) return null;
  const titleCount = Math.max(
    rows.findIndex((row) => hasSameColumns(row, lastRow)),
    countPaddedTitles(rows),
  );
  const dataRows = rows.slice(titleCount);
  if (titleCount > Math.min(MAX_TITLE_ROW_COUNT, dataRows.length)) return null;
  const titles = rows
    .slice(0, titleCount)
    .map(({ cells }) =>
      classifyLine(cells.filter(hasText).join(table.delimiter).slice(0, MAX_CLASSIFIED_LENGTH)),
    );
  const unevenRowCount = dataRows.filter((row) => !hasSameColumns(row, lastRow)).length;
  const isTable =
    unevenRowCount <= dataRows.length / ROWS_PER_IRREGULAR_ROW &&
    titles.every(isTitleLine) &&
    !isProse(table, titles, dataRows) &&
    // In `a,"b; c"` the semicolon belongs to a quoted cell of a comma-separated row.
    !dataRows.some(({ cells }) => cells[0]?.includes(',"'));
  return isTable ? (dataRows[0] ?? null) : null;
}
