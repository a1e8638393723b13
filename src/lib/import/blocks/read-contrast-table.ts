import { attachMedia, getSourceRange, listLines, type ReaderContext } from './block';
import { convertCellMarkup } from '../lines/classify-line';
import { isAlignmentRow } from '../lines/line-stream';
import { splitCells } from '../lines/split-cells';
import type { Block } from '../outline/outline-node';
import type { ParsedCard } from '../types';

const MAX_ROW_COUNT = 20;

/** "Advantages", "Pros of coal" */
const POSITIVE_LABEL = /^(?:advantage|pro|strength|benefit|merit)s?\b/i;
/** "Disadvantages", "Cons of coal" */
const NEGATIVE_LABEL = /^(?:disadvantage|con|weakness|limitation|drawback|demerit)(?:e?s)?\b/i;
/** "Mitosis vs meiosis", "Differences between…" */
const CONTRAST_WORD = /\b(?:vs|versus|differences?|compar\w+)\b/i;

function areContrasted(
  { openNode }: ReaderContext,
  firstLabel: string,
  secondLabel: string,
): boolean {
  if (POSITIVE_LABEL.test(firstLabel) && NEGATIVE_LABEL.test(secondLabel)) return true;
  const caption = openNode?.line.text.toLowerCase() ?? '';
  return (
    CONTRAST_WORD.test(caption) &&
    [firstLabel, secondLabel].every((label) => caption.includes(label.toLowerCase()))
  );
}

/**
 * Reads the rows of a table such as "Pros | Cons", from `startIndex`, as one card per column. A
 * card per row would teach that its right cell explains its left one.
 */
export function readContrastTable(
  context: ReaderContext,
  labels: string[],
  startIndex: number,
): Block | null {
  const [firstLabel = '', secondLabel = ''] = labels;
  if (
    context.tableOptions ||
    labels.length !== 2 ||
    !areContrasted(context, firstLabel, secondLabel)
  )
    return null;
  let endIndex = startIndex;
  while (context.getLine(endIndex).kind === 'tableRow') {
    if (++endIndex > startIndex + MAX_ROW_COUNT) return null;
  }

  const rows = listLines(context, startIndex, endIndex)
    .filter(({ text }) => !isAlignmentRow(text))
    .map(splitCells);
  if (rows.length === 0 || rows.some((cells) => cells.length > labels.length)) return null;
  const cards = labels.map((front, columnIndex) => {
    const cells = rows.map((row) => convertCellMarkup(row[columnIndex] ?? ''));
    const points = cells.map(({ text }) => text).filter((text) => text !== '');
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
