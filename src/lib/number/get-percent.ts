import { clampNumber } from './clamp-number';

/** Rounds to a whole percent, but gives 0 only when `count` is 0 and 100 only when it is `total`. */
export function getPercent(count: number, total: number): number {
  if (count === 0) return 0;
  if (count === total) return 100;
  return clampNumber(Math.round((100 * count) / total), 1, 99);
}
