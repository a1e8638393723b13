import { readTableRows, type MarkdownTable, type ReaderContext } from './block';
import { isAlignmentRow } from '../lines/line-stream';
import { readCellTexts } from '../lines/split-cells';
import { countWords, isDigit } from '../lines/text-patterns';
import { describeTable, isHeaderRow } from '../table/columns';
import { hasText } from '../table/read-row';
import type { TableColumns } from '../types';

const SAMPLE_ROW_COUNT = 30;
/** With this many back columns, a value means little without its column's name. */
const MIN_LABELLED_COLUMN_COUNT = 3;
/** A table below this many nodes is one part of the notes, and was not written as cards. */
const MIN_PRECEDING_NODE_COUNT = 6;
/** Longer cells explain a row instead of naming it. */
const MAX_KEY_LENGTH = 30;
const MAX_TERM_WORD_COUNT = 4;

/** The first header cell of a table that compares its other columns: "Feature", or nothing. */
const COMPARISON_CORNER =
  /^(?:(?:feature|aspect|characteristic|parameter|factor|attribute)s?|criteri(?:a|on)|property|basis)?$/i;

/** Returns the fewest back columns that tell `rows` apart together with the front column. */
function findKeyIndexes(rows: string[][], { frontIndex, backIndexes }: TableColumns): number[] {
  if (!rows.every((cells) => cells[frontIndex])) return [];
  // A front column of categories needs the next column, however long its cells are.
  const hasCategories = new Set(rows.map((cells) => cells[frontIndex])).size <= rows.length / 2;
  for (let keyCount = 0; keyCount < backIndexes.length; keyCount++) {
    const keyIndexes = backIndexes.slice(0, keyCount);
    const keys = rows.map((cells) =>
      [frontIndex, ...keyIndexes].map((index) => cells[index]).join(),
    );
    if (!hasCategories && keys.some((key) => key.length > MAX_KEY_LENGTH)) break;
    if (new Set(keys).size === rows.length) return keyIndexes;
  }
  return [];
}

/** Returns whether the front column holds statements, as one side of a comparison does. */
function hasStatementFronts(rows: string[][], { frontIndex }: TableColumns): boolean {
  const statements = rows
    .map((cells) => cells[frontIndex] ?? '')
    .filter((cell) => countWords(cell) > MAX_TERM_WORD_COUNT && !cell.endsWith('?'));
  return statements.length > rows.length / 2;
}

/** Decides the layout of the Markdown table that starts at `startIndex` from its first rows. */
export function describeMarkdownTable(context: ReaderContext, startIndex: number): MarkdownTable {
  const rows = readTableRows(context, startIndex, SAMPLE_ROW_COUNT).rows.map(readCellTexts);
  const filledRows = rows.filter((cells) => cells.some(hasText));
  // A table without a header is written with an empty one.
  const hasWrittenHeader =
    rows[0] === filledRows[0] && isAlignmentRow(context.getLine(startIndex + 1).text);
  const [firstRow = [], ...bodyRows] = filledRows;
  const hasNamedSides = isHeaderRow(firstRow);
  const layout = describeTable(filledRows, hasWrittenHeader || hasNamedSides, context.tableOptions);
  const { columns, hasHeader } = layout;
  const { frontIndex, backIndexes } = columns;
  const hasSeveralBacks = hasHeader && backIndexes.length > 1;
  const isComparison = hasSeveralBacks && COMPARISON_CORNER.test(firstRow[frontIndex] ?? '');
  if (!hasHeader || hasNamedSides)
    return { layout, shouldLabelFront: false, shouldLabelCells: isComparison, keyIndexes: [] };

  const isInsideNotes = context.nodes.length >= MIN_PRECEDING_NODE_COUNT;
  const keyIndexes = context.tableOptions?.columns ? [] : findKeyIndexes(bodyRows, columns);
  const startsWithDigit = (index: number): boolean =>
    isDigit(bodyRows[0]?.[index]?.charAt(0) ?? '');
  const isNumeric = backIndexes.every(startsWithDigit);
  const shouldLabelFront =
    keyIndexes.length > 0 ||
    (isInsideNotes &&
      (hasStatementFronts(bodyRows, columns) || (isNumeric && startsWithDigit(frontIndex))));
  const shouldLabelCells =
    shouldLabelFront ||
    isComparison ||
    backIndexes.length >= MIN_LABELLED_COLUMN_COUNT ||
    (hasSeveralBacks && (isNumeric || isInsideNotes));
  return { layout, shouldLabelFront, shouldLabelCells, keyIndexes };
}
