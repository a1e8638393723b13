type RowPosition = { id: string; position: number };

type OrderedRow = RowPosition & { createdAt: number };
type SortableRow = { row: OrderedRow; sortKey: number };

/** Gives each run of consecutive positions one `sortKey`, so that no other row splits the run. */
function assignSortKeys(rows: OrderedRow[]): SortableRow[] {
  let runStartPosition = 0;
  return rows.map((row, index) => {
    if (rows[index - 1]?.position !== row.position - 1) runStartPosition = row.position;
    return { row, sortKey: runStartPosition };
  });
}

/**
 * Merges `restoredRows` into `currentRows`, both in position order, and returns the new position of
 * each row that must move. Rows appended after `deletedAt` stay last. Gaps are kept, because other
 * trash entries refer to them.
 */
export function mergePositions(
  currentRows: OrderedRow[],
  restoredRows: OrderedRow[],
  deletedAt: number,
): RowPosition[] {
  const appendedIndex = currentRows.findLastIndex(({ createdAt }) => createdAt <= deletedAt) + 1;
  const earlierRows = currentRows
    .slice(0, appendedIndex)
    .map((row) => ({ row, sortKey: row.position }));
  const mergedRows = [...assignSortKeys(restoredRows), ...earlierRows]
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ row }) => row)
    .concat(currentRows.slice(appendedIndex));

  const changedPositions: RowPosition[] = [];
  let minPosition = -Infinity;
  for (const { id, position } of mergedRows) {
    if (position < minPosition) changedPositions.push({ id, position: minPosition });
    minPosition = Math.max(position, minPosition) + 1;
  }
  return changedPositions;
}
