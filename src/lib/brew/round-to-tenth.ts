const SIGNIFICANT_DIGIT_COUNT = 12;

/** Rounds `value` to 0.1 with `roundToInteger`, after removing float error such as 4.5499999. */
export function roundToTenth(
  value: number,
  roundToInteger: (value: number) => number = Math.round,
): number {
  return roundToInteger(Number((value * 10).toPrecision(SIGNIFICANT_DIGIT_COUNT))) / 10;
}
