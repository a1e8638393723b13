import { isAlignmentRow, isPipeRow, removeBold } from '../text/markup';
import type { Segment } from '../types';
import { convertCellsToCard, hasText, isHeaderRow } from './rows';

const UNESCAPED_PIPE = /(?<!\\)\|/;

function splitCells(line: string): string[] {
  const text = removeBold(line).replace(/<br ?\/?>/gi, '\n');
  const cells = text.includes('\\|')
    ? text.split(UNESCAPED_PIPE).map((cell) => cell.replaceAll('\\|', '|'))
    : text.split('|');
  return line.startsWith('|') ? cells.slice(1) : cells;
}

/** Parses the Markdown table that starts at `startIndex`, or returns null. */
export function parseMarkdownTable(lines: string[], startIndex: number): Segment[] | null {
  const firstLine = lines[startIndex] ?? '';
  const hasAlignmentRow = firstLine.includes('|') && isAlignmentRow(lines[startIndex + 1] ?? '');
  if (!hasAlignmentRow && !isPipeRow(firstLine)) return null;

  const segments: Segment[] = [];
  let index = startIndex;
  if (hasAlignmentRow || isHeaderRow(splitCells(firstLine))) {
    index += hasAlignmentRow ? 2 : 1;
    segments.push({ startIndex, endIndex: index, card: null });
  }
  for (; lines[index]?.includes('|'); index++) {
    const cells = splitCells(lines[index] ?? '');
    const card = cells.some(hasText) ? convertCellsToCard(cells) : null;
    segments.push({ startIndex: index, endIndex: index + 1, card });
  }
  return segments;
}
