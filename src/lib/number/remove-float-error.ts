const SIGNIFICANT_DIGIT_COUNT = 12;

/** Returns the decimal that `value` approximates: 0.30000000000000004 gives 0.3. */
export function removeFloatError(value: number): number {
  return Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}
