export const REORDER_DIRECTIONS = ['top', 'up', 'down', 'bottom'] as const;
export type ReorderDirection = (typeof REORDER_DIRECTIONS)[number];

/** Moves each run of selected identifiers before the unselected identifier that precedes it. */
function shiftUp<Id>(ids: readonly Id[], selectedIds: ReadonlySet<Id>): Id[] {
  const shiftedIds: Id[] = [];
  for (const id of ids) {
    const previousId = shiftedIds.at(-1);
    const shouldSwap =
      selectedIds.has(id) && previousId !== undefined && !selectedIds.has(previousId);
    if (shouldSwap) shiftedIds.splice(-1, 0, id);
    else shiftedIds.push(id);
  }
  return shiftedIds;
}

/** Returns `ids` with `selectedIds` moved in `direction`. The selection keeps its relative order. */
export function reorderIds<Id>(
  ids: readonly Id[],
  selectedIds: ReadonlySet<Id>,
  direction: ReorderDirection,
): Id[] {
  if (direction === 'up') return shiftUp(ids, selectedIds);
  if (direction === 'down') return shiftUp([...ids].reverse(), selectedIds).reverse();

  const movedIds = ids.filter((id) => selectedIds.has(id));
  const otherIds = ids.filter((id) => !selectedIds.has(id));
  return direction === 'top' ? [...movedIds, ...otherIds] : [...otherIds, ...movedIds];
}
