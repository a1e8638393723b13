/** Returns a uniformly distributed number in [0, 1). */
export type Random = () => number;

/** Creates a 32-bit linear congruential generator. Equal `seed` values give equal sequences. */
export function createRandom(seed: number): Random {
  let state = seed >>> 0;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    // The output permutation decorrelates the sequences of adjacent seeds.
    const mixedState = Math.imul(state ^ (state >>> 16), 0x45d9f3b);
    return ((mixedState ^ (mixedState >>> 16)) >>> 0) / 2 ** 32;
  };
}

export function sampleUniform(random: Random, min: number, max: number): number {
  return min + random() * (max - min);
}
