import { isStreakDay, type DayActivity } from './day-activity';
import { countDaysBetween } from '../time/day-key';

/**
 * Returns the number of consecutive streak days that end on `todayKey` or the day before.
 * `dayActivities` may be in any order. The stored `streakLength` is tested against this definition.
 */
export function calculateStreak(dayActivities: readonly DayActivity[], todayKey: string): number {
  const agesInDays = new Set(
    dayActivities.filter(isStreakDay).map(({ date }) => countDaysBetween(date, todayKey)),
  );
  const lastAgeDays = agesInDays.has(0) ? 0 : 1;
  let dayCount = 0;
  while (agesInDays.has(lastAgeDays + dayCount)) dayCount += 1;
  return dayCount;
}
