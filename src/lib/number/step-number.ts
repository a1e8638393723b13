import { clampNumber } from './clamp-number';

export type NumberRange = { min: number; max: number; step: number };

const FLOAT_PRECISION_DIGITS = 6;

function removeFloatError(value: number): number {
  return Number(value.toFixed(FLOAT_PRECISION_DIGITS));
}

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
