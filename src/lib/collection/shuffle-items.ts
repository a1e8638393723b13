const HASH_MULTIPLIER = 0x45d9f3b;

/** Maps neighboring integers to unrelated unsigned 32-bit integers. */
function hashInteger(value: number): number {
  const firstRound = Math.imul(value ^ (value >>> 16), HASH_MULTIPLIER);
  const secondRound = Math.imul(firstRound ^ (firstRound >>> 16), HASH_MULTIPLIER);
  return (secondRound ^ (secondRound >>> 16)) >>> 0;
}

/** Returns `items` in a pseudorandom order that depends only on the integer `seed`. */
export function shuffleItems<Item>(items: readonly Item[], seed: number): Item[] {
  return items
    .map((item, index) => ({ item, sortKey: hashInteger(hashInteger(seed) + index + 1) }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
