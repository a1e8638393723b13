type OrderedRow = { id: string; position: number; createdAt: number };
type SortableRow = { row: OrderedRow; sortKey: number };

/** Gives each run of consecutive positions one `sortKey`, so that no other row splits the run. */
function keyRestoredRows(rows: OrderedRow[]): SortableRow[] {
  let runStartPosition = 0;
  return rows.map((row, index) => {
    if (rows[index - 1]?.position !== row.position - 1) runStartPosition = row.position;
    return { row, sortKey: runStartPosition };
  });
}

/**
 * Merges `restoredRows` into `currentRows`, both in position order, and maps the `id` of each row
 * that must move to its new position. Rows appended after `deletedAt` stay last. Gaps are kept,
 * because other trash entries refer to them.
 */
export function mergePositions(
  currentRows: OrderedRow[],
  restoredRows: OrderedRow[],
  deletedAt: number,
): Map<string, number> {
  const appendedIndex = currentRows.findLastIndex(({ createdAt }) => createdAt <= deletedAt) + 1;
  const earlierRows = currentRows
    .slice(0, appendedIndex)
    .map((row) => ({ row, sortKey: row.position }));
  const mergedRows = [...keyRestoredRows(restoredRows), ...earlierRows]
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ row }) => row)
    .concat(currentRows.slice(appendedIndex));

  const changedPositions = new Map<string, number>();
  let minPosition = -Infinity;
  for (const { id, position } of mergedRows) {
    if (position < minPosition) changedPositions.set(id, minPosition);
    minPosition = Math.max(position, minPosition) + 1;
  }
  return changedPositions;
}
