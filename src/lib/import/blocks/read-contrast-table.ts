import {
  attachMedia,
  getSourceRange,
  readTableRows,
  type MarkdownTable,
  type ReaderContext,
} from './block';
import { convertCellMarkup } from '../lines/classify-line';
import { splitCells } from '../lines/split-cells';
import { isDigit } from '../lines/text-patterns';
import type { Block } from '../outline/outline-node';
import type { ParsedCard } from '../types';

const MAX_ROW_COUNT = 20;

/** The "- " of a cell that is typed as a point. */
const CELL_BULLET = /^[-•] (?!\d)/;
/** "Advantages", "Pros of coal", "Push factors" */
const POSITIVE_LABEL =
  /^(?:advantage|pro|strength|benefit|merit|positive (?:effect|impact)|push factor|raises|increases|(?:arguments )?for)s?\b/i;
/** "Disadvantages", "Cons of coal", "Pull factors" */
const NEGATIVE_LABEL =
  /^(?:disadvantage|con|weakness|limitation|drawback|demerit|negative (?:effect|impact)|pull factor|lowers|decreases|(?:arguments )?against)(?:e?s)?\b/i;
/** "Mitosis vs meiosis", "Differences between…" */
const CONTRAST_WORD = /\b(?:vs|versus|differences?|compar\w+)\b/i;

function areContrasted({ openNode }: ReaderContext, labels: string[]): boolean {
  if (labels.length !== 2) return false;
  const [firstLabel = '', secondLabel = ''] = labels;
  if (POSITIVE_LABEL.test(firstLabel) && NEGATIVE_LABEL.test(secondLabel)) return true;
  const caption = openNode?.line.text.toLowerCase() ?? '';
  const firstWords = labels.map((label) => label.toLowerCase().split(' ', 1).join());
  return CONTRAST_WORD.test(caption) && firstWords.every((word) => word && caption.includes(word));
}

/** Returns whether the columns are lists without gaps, of which the first ends two rows early. */
function areSeparateLists(labels: string[], rows: string[][]): boolean {
  const hasCell = (rowIndex: number, columnIndex: number): boolean =>
    Boolean(rows[rowIndex]?.[columnIndex]?.trim());
  const isList = (label: string, columnIndex: number): boolean =>
    label !== '' &&
    hasCell(0, columnIndex) &&
    rows.every(
      (_, rowIndex) => hasCell(rowIndex, columnIndex) || !hasCell(rowIndex + 1, columnIndex),
    );
  return rows.length > 2 && !hasCell(rows.length - 2, 0) && labels.every(isList);
}

/** A single row of two statements describes each of `labels`. A row of two numbers does not. */
function isOneRowOfText(labels: string[], rows: string[][]): boolean {
  const firstCell = rows[0]?.[0]?.trim() ?? '';
  return rows.length === 1 && labels.length === 2 && !isDigit(firstCell.charAt(0));
}

/**
 * Reads the rows of a table such as "Pros | Cons", from `startIndex`, as one card per column. A
 * card per row would teach that its right cell explains its left one.
 */
export function readContrastTable(
  context: ReaderContext,
  { layout: { columnLabels: labels }, shouldLabelFront }: MarkdownTable,
  startIndex: number,
): Block | null {
  if (context.tableOptions) return null;
  const { rows: rowLines, endIndex } = readTableRows(context, startIndex, MAX_ROW_COUNT);
  if (context.getLine(endIndex).kind === 'tableRow') return null;

  const rows = rowLines.map(splitCells);
  if (rows.length === 0 || rows.some((cells) => cells.length > labels.length)) return null;
  const isDescriptionRow = shouldLabelFront && isOneRowOfText(labels, rows);
  if (!isDescriptionRow && !areContrasted(context, labels) && !areSeparateLists(labels, rows))
    return null;
  const cards = labels.map((front, columnIndex) => {
    const cells = rows.map((row) => convertCellMarkup(row[columnIndex] ?? ''));
    const points = cells
      .map(({ text }) => text.replace(CELL_BULLET, ''))
      .filter((text) => text !== '');
    const back = points.map((text) => (points.length > 1 ? `• ${text}` : text)).join('\n');
    const card: ParsedCard = {
      front,
      back,
      lineRange: getSourceRange(context, startIndex, endIndex),
    };
    attachMedia(card, 'backMedia', cells);
    cells.forEach(({ missingMediaCount }) => context.result.addMissingMedia(missingMediaCount));
    return card;
  });
  return { kind: 'question', cards, endIndex };
}
