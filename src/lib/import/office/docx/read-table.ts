import { formatRuns, formatTable } from '@/lib/import/office/markdown';
import { MAX_TABLE_COLUMN_COUNT } from '@/lib/import/office/office-limits';
import {
  findChild,
  findDescendants,
  parseBoolean,
  parseInteger,
  type XmlElement,
} from '@/lib/import/office/xml';

import { readRuns, type RunContext } from './read-runs';
import { getParagraphFormat, getValue } from './styles';

function readCell(cell: XmlElement, context: RunContext): string {
  const lines = findDescendants(cell, 'p').map((paragraph) => {
    const text = formatRuns(readRuns(paragraph, context)).trim();
    const isListItem = getParagraphFormat(paragraph, context.styles).listId !== undefined;
    return isListItem && text !== '' ? `• ${text}` : text;
  });
  return lines.filter(Boolean).join('\n');
}

/** A cell that is merged with the one above repeats its text from `previousTexts`. */
function readRow(row: XmlElement, previousTexts: string[], context: RunContext): string[] {
  const texts: string[] = [];
  for (const cell of findDescendants(row, 'tc')) {
    const merge = findChild(cell, 'tcPr', 'vMerge');
    const isContinuation = merge !== undefined && getValue(merge) !== 'restart';
    const columnSpan = parseInteger(getValue(cell, 'tcPr', 'gridSpan')) ?? 1;
    const endIndex = Math.min(texts.length + columnSpan, MAX_TABLE_COLUMN_COUNT);
    texts.push(isContinuation ? (previousTexts[texts.length] ?? '') : readCell(cell, context));
    while (texts.length < endIndex) texts.push('');
  }
  return texts;
}

/** Converts the `tr` elements of one table to the lines of a pipe table. */
export function readTable(rows: XmlElement[], context: RunContext): string[] {
  const rowTexts: string[][] = [];
  for (const row of rows) rowTexts.push(readRow(row, rowTexts.at(-1) ?? [], context));
  const headerMark = findChild(rows[0], 'trPr', 'tblHeader');
  const isHeaderMarked = headerMark !== undefined && parseBoolean(getValue(headerMark) ?? 'true');
  return formatTable(rowTexts, isHeaderMarked);
}
