/** Returns the lowest positive integer that is not in `usedNumbers`. */
export function findUnusedNumber(usedNumbers: number[]): number {
  const usedNumberSet = new Set(usedNumbers);
  let candidate = 1;
  while (usedNumberSet.has(candidate)) candidate += 1;
  return candidate;
}
