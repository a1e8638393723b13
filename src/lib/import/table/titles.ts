import { hasText, isHeaderRow, type Row } from './rows';

export const MAX_TITLE_ROW_COUNT = 5;

function hasSpaceAfterDelimiter({ cells }: Row): boolean {
  return cells[1]?.startsWith(' ') ?? false;
}

/** A title has one non-empty cell, or its delimiter is punctuation: "Spanish, week 3". */
function isTitleCandidate(row: Row, tableRow: Row): boolean {
  return (
    row.cells.filter(hasText).length === 1 ||
    (hasSpaceAfterDelimiter(row) && !hasSpaceAfterDelimiter(tableRow))
  );
}

/** Returns the header among non-empty `rows`, if only titles precede it. */
export function findHeaderRow(rows: Row[]): Row | null {
  const leadingRows = rows.slice(0, MAX_TITLE_ROW_COUNT + 1);
  const headerIndex = leadingRows.findIndex(({ cells }) => isHeaderRow(cells));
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
export function countPaddedTitles(rows: Row[]): number {
  const lastRow = rows.at(-1);
  if (!lastRow) return 0;
  let titleCount = 0;
  for (const [index, row] of rows.slice(0, MAX_TITLE_ROW_COUNT).entries()) {
    const nextRow = rows[index + 1];
    if (!nextRow || !isTitleCandidate(row, lastRow)) break;
    if (nextRow.startIndex > row.endIndex) titleCount = index + 1;
  }
  return titleCount;
}
