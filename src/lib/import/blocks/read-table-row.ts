import { attachMedia, type MarkdownTable, type ReaderContext } from './block';
import { readContrastTable } from './read-contrast-table';
import { convertCellMarkup } from '../lines/classify-line';
import type { Line } from '../lines/line';
import { isAlignmentRow } from '../lines/line-stream';
import { splitCells } from '../lines/split-cells';
import { isDigit } from '../lines/text-patterns';
import type { Block } from '../outline/outline-node';
import { describeTable, isHeaderRow, listBackIndexes } from '../table/columns';
import { hasText } from '../table/read-row';
import type { ParsedCard } from '../types';

const SAMPLE_ROW_COUNT = 30;
/** With this many back columns, a value means little without its column's name. */
const MIN_LABELLED_COLUMN_COUNT = 3;

/** The first header cell of a table that compares its other columns: "Feature", or nothing. */
const COMPARISON_CORNER =
  /^(?:(?:feature|aspect|characteristic|parameter|factor|attribute)s?|criteri(?:a|on)|property|basis)?$/i;

/** The "3" under "Stage", which names its row only together with that header. */
const BARE_NUMBER = /^\d{1,3}$/;
/** A row of a table of contents: "| 12 | [What is a VM?](#what-is-a-vm) |". */
const CONTENTS_ROW = /^[|\s\d.]*\[[^|]*\]\(#[^|()]*\)[|\s]*$/;

function describeMarkdownTable(context: ReaderContext, startIndex: number): MarkdownTable {
  const rows: string[][] = [];
  for (let index = startIndex; index < startIndex + SAMPLE_ROW_COUNT; index++) {
    const line = context.getLine(index);
    if (line.kind !== 'tableRow') break;
    if (!isAlignmentRow(line.text))
      rows.push(splitCells(line).map((cell) => convertCellMarkup(cell).text));
  }
  const filledRows = rows.filter((cells) => cells.some(hasText));
  // A table without a header is written with an empty one.
  const hasWrittenHeader =
    rows[0] === filledRows[0] && isAlignmentRow(context.getLine(startIndex + 1).text);
  const [firstRow = []] = filledRows;
  const hasNamedSides = isHeaderRow(firstRow);
  const layout = describeTable(filledRows, hasWrittenHeader || hasNamedSides, context.tableOptions);
  const { frontIndex, backIndexes } = layout.columns;
  const isComparison = backIndexes.length > 1 && COMPARISON_CORNER.test(firstRow[frontIndex] ?? '');
  const isWide = backIndexes.length >= MIN_LABELLED_COLUMN_COUNT && !hasNamedSides;
  const isNumeric =
    backIndexes.length > 1 &&
    !hasNamedSides &&
    backIndexes.every((index) => isDigit(filledRows[1]?.[index]?.charAt(0) ?? ''));
  return { layout, shouldLabelCells: layout.hasHeader && (isComparison || isWide || isNumeric) };
}

function buildCard(
  context: ReaderContext,
  line: Line,
  cells: string[],
  table: MarkdownTable,
): ParsedCard {
  const { layout, shouldLabelCells } = table;
  const { frontIndex, topicIndex } = layout.columns;
  const front = convertCellMarkup(cells[frontIndex] ?? '');
  const lineRange = { startIndex: line.startIndex, endIndex: line.endIndex };
  const card: ParsedCard = { front: front.text, back: '', lineRange };
  const frontLabel =
    shouldLabelCells && BARE_NUMBER.test(front.text) && layout.columnLabels[frontIndex];
  if (frontLabel && !BARE_NUMBER.test(frontLabel)) card.front = `${frontLabel} ${front.text}`;
  let { missingMediaCount } = front;
  if (front.media.length > 0) attachMedia(card, 'frontMedia', [front]);
  for (const index of listBackIndexes(layout, cells)) {
    const cell = convertCellMarkup(cells[index] ?? '');
    const label = shouldLabelCells && layout.columnLabels[index];
    const text = label ? `${label}: ${cell.text}` : cell.text;
    if (cell.text) card.back = card.back ? `${card.back}\n${text}` : text;
    if (cell.media.length > 0) attachMedia(card, 'backMedia', [cell]);
    missingMediaCount += cell.missingMediaCount;
  }
  const topic = topicIndex === null ? '' : convertCellMarkup(cells[topicIndex] ?? '').text;
  if (topic) card.topic = topic;
  context.result.addMissingMedia(missingMediaCount);
  return card;
}

function hasContent(line: Line): boolean {
  return !isAlignmentRow(line.text) && splitCells(line).some(hasText);
}

/** Marks the rows from `startIndex` through the first one with content as structure. */
function readHeader(context: ReaderContext, startIndex: number): Block {
  let endIndex = startIndex;
  while (context.getLine(endIndex).kind === 'tableRow') {
    const line = context.getLine(endIndex++);
    context.result.markUsed(line);
    if (hasContent(line)) break;
  }
  return { kind: 'tableRow', cards: [], endIndex };
}

/** Reads one row of a Markdown table. The first row also decides the table's layout. */
export function readTableRow(context: ReaderContext, line: Line, index: number): Block {
  let table = context.markdownTables[context.markdownTables.length - 1];
  if (!table || context.getLine(index - 1).kind !== 'tableRow') {
    table = describeMarkdownTable(context, index);
    context.markdownTables.push(table);
    if (table.layout.hasHeader) {
      const header = readHeader(context, index);
      return readContrastTable(context, table.layout.columnLabels, header.endIndex) ?? header;
    }
  }
  const cells = splitCells(line);
  const isStructure =
    isAlignmentRow(line.text) ||
    !cells.some(hasText) ||
    (line.text.includes('(#') && CONTENTS_ROW.test(line.text));
  if (isStructure) context.result.markUsed(line);
  const cards = isStructure ? [] : [buildCard(context, line, cells, table)];
  return { kind: 'tableRow', cards, endIndex: index + 1 };
}
