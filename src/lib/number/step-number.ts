import { clampNumber } from './clamp-number';
import type { Range } from './range';
import { removeFloatError } from './remove-float-error';

export type NumberRange = Range & { step: number };

/** Returns the adjacent multiple of `step` in `direction`, within the range. `null` gives `min`. */
export function stepNumber(
  value: number | null,
  direction: 1 | -1,
  { min, max, step }: NumberRange,
): number {
  if (value === null) return min;
  const stepCount = removeFloatError(value / step);
  const nextStepCount = direction === 1 ? Math.floor(stepCount) + 1 : Math.ceil(stepCount) - 1;
  return clampNumber(removeFloatError(nextStepCount * step), min, max);
}
