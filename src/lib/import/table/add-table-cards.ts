import type { Steps } from '@/lib/jobs/steps';

import { describeTable, isHeaderRow, listBackIndexes } from './columns';
import type { DelimitedTable } from './detect-table';
import { hasColumnCount } from './find-first-row';
import { hasText, readRow, readSampleRows, type Row } from './read-row';
import { convertHtmlToCardText } from '../html/convert-html-to-card-text';
import { convertDollarFormula, DOLLAR_FORMULA } from '../lines/formulas';
import { MAX_LINE_LENGTH } from '../lines/line-stream';
import type { ResultBuilder } from '../result-builder';
import { getProgress, isStepEnd } from '../steps';
import type { DetectedTable, ParsedCard, TableOptions } from '../types';

/** The apostrophe that our CSV export puts before "=SUM(A1)". */
const FORMULA_GUARD = /^'(?='*[=+\-@])/;
/** "<b>dog</b>", "one<br>two", "a&nbsp;", "[sound:a.mp3]", but not "<b>" as a cell of its own. */
const HTML_FORMATTING =
  /[^<>]<\/(?:b|div|em|font|i|li|p|span|strong|su[bp]|u)>|\S ?<br ?\/?>\S|\S&nbsp;|&nbsp;\S|<img src=|\[sound:/i;
/** The blank lines above the first line of a multi-line cell. */
const LEADING_BLANK_LINES = /^\s*\n/;

type Settings = {
  options: TableOptions | undefined;
  /** Whether the text is our own CSV export, whose cells are card text already. */
  isVerbatim: boolean;
};

/** A multi-line cell keeps the indentation of its first line as well. */
function trimCell(cell: string): string {
  const text = cell.trim();
  return text.includes('\n') ? cell.trimEnd().replace(LEADING_BLANK_LINES, '') : text;
}

function createCellConverter(
  table: DelimitedTable,
  sampleRows: string[][],
  isVerbatim: boolean,
  result: ResultBuilder,
): (row: Row, columnIndex: number) => string {
  const isHtml =
    !isVerbatim && (table.isHtml ?? sampleRows.flat().some((cell) => HTML_FORMATTING.test(cell)));

  function convertHtml(html: string): string {
    const { text, imageNames, soundNames } = convertHtmlToCardText(html.replaceAll('\n', '<br>'));
    result.addMissingMedia(imageNames.length + soundNames.length);
    return text;
  }

  return (row, columnIndex) => {
    const cell = row.cells[columnIndex] ?? '';
    const isExact = isVerbatim && table.sourceLines[row.startIndex]?.includes('"');
    let text = isExact ? cell : trimCell(cell);
    if (text.startsWith("'") && FORMULA_GUARD.test(text)) text = text.slice(1);
    if (isVerbatim || text.length > MAX_LINE_LENGTH) return text;
    if (isHtml) text = convertHtml(text);
    return text.includes('$') ? text.replace(DOLLAR_FORMULA, convertDollarFormula) : text;
  };
}

function removeMetadata(row: Row, { metadataIndexes = [] }: DelimitedTable): Row {
  if (metadataIndexes.length === 0) return row;
  return { ...row, cells: row.cells.filter((_cell, index) => !metadataIndexes.includes(index)) };
}

function splitSingleLineRows(table: DelimitedTable, rowDelimiter: string): Row[] {
  const { sourceLines, startIndex, delimiter } = table;
  const texts = (sourceLines[startIndex] ?? '').split(rowDelimiter).filter(hasText);
  return texts.map((text) => {
    const [front = '', ...backParts] = text.split(delimiter);
    return { cells: [front, backParts.join(delimiter)], startIndex, endIndex: startIndex + 1 };
  });
}

/** In a tab table, each tabless line under a row becomes a cell after its `columnCount` columns. */
function* readRows(table: DelimitedTable, columnCount: number): Generator<Row> {
  const { sourceLines, endIndex, delimiter } = table;
  for (let index = table.startIndex; index < endIndex;) {
    const row = removeMetadata(readRow(table, index), table);
    while (delimiter === '\t' && row.cells.length > 1 && row.endIndex < endIndex) {
      const line = sourceLines[row.endIndex] ?? '';
      if (line.includes('\t') || !hasText(line) || !row.cells.some(hasText)) break;
      row.cells[Math.max(row.cells.length, columnCount)] = line;
      row.endIndex++;
    }
    yield row;
    index = row.endIndex;
  }
}

/** Marks the declarations and the empty rows above the table as structure. */
function markPreamble(table: DelimitedTable, result: ResultBuilder): void {
  if (table.declarationRange) result.markUsed(table.declarationRange);
  for (let index = 0; index < table.startIndex; index++) {
    const row = readRow(table, index);
    if (!row.cells.some(hasText)) result.markUsed(row);
  }
}

/** Adds one card per row of `table` to `result`, and returns the layout that it used. */
export function* addTableCards(
  table: DelimitedTable,
  { options, isVerbatim }: Settings,
  result: ResultBuilder,
): Steps<DetectedTable> {
  const singleLineRows = table.rowDelimiter ? splitSingleLineRows(table, table.rowDelimiter) : null;
  const sampleRows = (singleLineRows?.slice(0, 2) ?? readSampleRows(table))
    .map((row) => removeMetadata(row, table).cells)
    .filter((cells) => cells.length > 1);
  const layout = describeTable(sampleRows, isHeaderRow(sampleRows[0] ?? []), options);
  const convertCell = createCellConverter(table, sampleRows, isVerbatim, result);
  const { frontIndex, topicIndex } = layout.columns;
  const needsEvenColumns = !table.isDeclared && table.delimiter !== '\t';
  // A note of an Anki export can have one field.
  const minCellCount = table.metadataIndexes ? 1 : 2;

  function buildCard(row: Row): ParsedCard {
    let back = '';
    for (const index of listBackIndexes(layout, row.cells)) {
      const text = convertCell(row, index);
      if (text) back = back ? `${back}\n${text}` : text;
    }
    const lineRange = { startIndex: row.startIndex, endIndex: row.endIndex };
    const card: ParsedCard = { front: convertCell(row, frontIndex), back, lineRange };
    const topic = topicIndex === null ? '' : convertCell(row, topicIndex);
    if (topic) card.topic = topic;
    return card;
  }

  markPreamble(table, result);
  let isHeaderPending = layout.hasHeader;
  let rowCount = 0;
  for (const row of singleLineRows ?? readRows(table, layout.columnLabels.length)) {
    if (!row.cells.some(hasText)) {
      result.markUsed(row);
    } else if (isHeaderPending) {
      result.markUsed(row);
      isHeaderPending = false;
    } else if (
      needsEvenColumns &&
      !hasColumnCount(row.cells, layout.columnLabels.length) &&
      row.cells.length !== sampleRows[0]?.length
    ) {
      result.skipLines(row, 'unevenColumns');
    } else if (row.cells.length >= minCellCount) {
      result.addCard(buildCard(row), [row]);
    }
    if (isStepEnd(++rowCount)) yield getProgress('table', row.endIndex / table.endIndex);
  }
  return layout;
}
