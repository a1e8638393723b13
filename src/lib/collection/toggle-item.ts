/** Returns a copy of `items` that contains `item` exactly when `items` does not. */
export function toggleItem<Item>(items: ReadonlySet<Item>, item: Item): Set<Item> {
  const nextItems = new Set(items);
  if (items.has(item)) nextItems.delete(item);
  else nextItems.add(item);
  return nextItems;
}
