import type { SrsState } from './types';
import { clampNumber } from '../number/clamp-number';
import { getDayKey } from '../time/day-key';

/**
 * Returns whether the card entered review on a day other than `todayKey` and is still ungraded.
 * The `dueAt` of a new card is the time at which it entered.
 */
export function isCarriedOver({ state, dueAt }: SrsState, todayKey: string): boolean {
  return state === 'new' && getDayKey(dueAt) !== todayKey;
}

/**
 * Maps each set to the number of its cards that enter review `dayOffset` days from today, if all
 * earlier ones are graded by then. `pendingCounts` must be in the order of entry.
 */
export function forecastNewCards(
  pendingCounts: readonly { setId: string; pendingCount: number }[],
  newCardLimit: number,
  dayOffset: number,
): Map<string, number> {
  const endIndex = dayOffset * newCardLimit;
  const clampToDay = (index: number): number =>
    clampNumber(index, endIndex - newCardLimit, endIndex);

  const newCounts = new Map<string, number>();
  let startIndex = 0;
  for (const { setId, pendingCount } of pendingCounts) {
    if (startIndex >= endIndex) break;
    const newCount = clampToDay(startIndex + pendingCount) - clampToDay(startIndex);
    if (newCount > 0) newCounts.set(setId, newCount);
    startIndex += pendingCount;
  }
  return newCounts;
}
