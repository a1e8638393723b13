import { removeFloatError } from '../number/remove-float-error';

/** Rounds `value` to 0.1 with `roundToInteger`, after removing float error such as 4.5499999. */
export function roundToTenth(
  value: number,
  roundToInteger: (value: number) => number = Math.round,
): number {
  return roundToInteger(removeFloatError(value * 10)) / 10;
}
