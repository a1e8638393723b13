import { countDaysBetween } from '../time/day-key';

/**
 * Returns the number of known cards at the end of each day from `firstDayKey` to `todayKey`, by
 * reverting `changes` from `currentCount`. A change dated after `todayKey` counts as today's.
 */
export function calculateKnownCounts(
  currentCount: number,
  changes: readonly { date: string; knownCountChange: number }[],
  firstDayKey: string,
  todayKey: string,
): number[] {
  const changesByAge = new Map<number, number>();
  for (const { date, knownCountChange } of changes) {
    const ageDays = Math.max(0, countDaysBetween(date, todayKey));
    changesByAge.set(ageDays, (changesByAge.get(ageDays) ?? 0) + knownCountChange);
  }

  const dayCount = countDaysBetween(firstDayKey, todayKey);
  const knownCounts = [currentCount];
  let knownCount = currentCount;
  for (let ageDays = 0; ageDays < dayCount; ageDays++) {
    knownCount -= changesByAge.get(ageDays) ?? 0;
    knownCounts.push(Math.max(0, knownCount));
  }
  return knownCounts.reverse();
}
