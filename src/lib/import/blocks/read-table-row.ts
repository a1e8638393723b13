import { attachMedia, type MarkdownTable, type ReaderContext } from './block';
import { describeMarkdownTable } from './describe-markdown-table';
import { readContrastTable } from './read-contrast-table';
import { convertCellMarkup } from '../lines/classify-line';
import type { Line } from '../lines/line';
import { isAlignmentRow } from '../lines/line-stream';
import { splitCells } from '../lines/split-cells';
import type { Block } from '../outline/outline-node';
import { listBackIndexes } from '../table/columns';
import { hasText } from '../table/read-row';
import type { ParsedCard } from '../types';

/** The "3" under "Stage", which names its row only together with that header. */
const BARE_NUMBER = /^\d{1,3}$/;
/** A row of a table of contents: "| 12 | [What is a VM?](#what-is-a-vm) |". */
const CONTENTS_ROW = /^[|\s\d.]*\[[^|]*\]\(#[^|()]*\)[|\s]*$/;

function labelFront(text: string, { layout, shouldLabelFront }: MarkdownTable): string {
  const label = layout.columnLabels[layout.columns.frontIndex];
  if (!label || !text) return text;
  if (shouldLabelFront) return `${label}: ${text}`;
  return BARE_NUMBER.test(text) && !BARE_NUMBER.test(label) ? `${label} ${text}` : text;
}

function buildCard(
  context: ReaderContext,
  line: Line,
  cells: string[],
  table: MarkdownTable,
): ParsedCard {
  const { layout, shouldLabelCells, keyIndexes } = table;
  const { frontIndex, topicIndex } = layout.columns;
  const front = convertCellMarkup(cells[frontIndex] ?? '');
  const lineRange = { startIndex: line.startIndex, endIndex: line.endIndex };
  const card: ParsedCard = { front: front.text, back: '', lineRange };
  if (shouldLabelCells) card.front = labelFront(front.text, table);
  let { missingMediaCount } = front;
  if (front.media.length > 0) attachMedia(card, 'frontMedia', [front]);
  for (const index of listBackIndexes(layout, cells)) {
    const cell = convertCellMarkup(cells[index] ?? '');
    const label = shouldLabelCells && layout.columnLabels[index];
    const text = label ? `${label}: ${cell.text}` : cell.text;
    if (label && keyIndexes.includes(index)) card.front += `\n${text}`;
    else if (cell.text) card.back = card.back ? `${card.back}\n${text}` : text;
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
      return readContrastTable(context, table, header.endIndex) ?? header;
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
