import { sampleUniform, type Random } from '../../seeded-random';

/** Returns an integer from `min` to `max`, both inclusive. */
export function sampleInteger(random: Random, min: number, max: number): number {
  return Math.floor(sampleUniform(random, min, max + 1));
}

/** Returns a number in [min, max) for which every octave is equally likely. */
export function sampleLogUniform(random: Random, min: number, max: number): number {
  return min * (max / min) ** random();
}

/** Returns a number in [1, max) from a bounded Pareto distribution: mostly small, rarely large. */
export function samplePowerLaw(random: Random, max: number, exponent = 2): number {
  return (1 - random() * (1 - max ** -exponent)) ** (-1 / exponent);
}

export function sampleElement<T>(random: Random, elements: readonly [T, ...T[]]): T {
  return elements[sampleInteger(random, 0, elements.length - 1)] ?? elements[0];
}
