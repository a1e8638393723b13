import { isStreakDay, type DayActivity } from './day-activity';
import { countDaysBetween, shiftDayKey } from '../time/day-key';

/** `streakLength` is the number of consecutive streak days that end on `date`. */
type DayStreak = { date: string; streakLength: number };

/** Returns one entry for each of `sortedDays`. `precedingDay` is the last entry before them. */
export function listDayStreaks(
  sortedDays: readonly DayActivity[],
  precedingDay?: DayStreak,
): DayStreak[] {
  const dayStreaks: DayStreak[] = [];
  for (const day of sortedDays) {
    const previousDay = dayStreaks.at(-1) ?? precedingDay;
    const isConsecutive = previousDay && countDaysBetween(previousDay.date, day.date) === 1;
    const previousLength = isConsecutive ? previousDay.streakLength : 0;
    dayStreaks.push({ date: day.date, streakLength: isStreakDay(day) ? previousLength + 1 : 0 });
  }
  return dayStreaks;
}

/** Returns the length of the streak that ends on `todayKey` or the day before. */
export function selectCurrentStreak(dayStreaks: readonly DayStreak[], todayKey: string): number {
  const dayKeys = [shiftDayKey(todayKey, -1), todayKey];
  const recentDays = dayStreaks.filter(({ date }) => dayKeys.includes(date));
  return Math.max(0, ...recentDays.map(({ streakLength }) => streakLength));
}

/**
 * Returns the current streak for `dayActivities` in any order. The app runs the two steps apart: it
 * stores the result of `listDayStreaks`, so that a screen reads only two days.
 */
export function calculateStreak(dayActivities: readonly DayActivity[], todayKey: string): number {
  const sortedDays = [...dayActivities].sort((first, second) =>
    countDaysBetween(second.date, first.date),
  );
  return selectCurrentStreak(listDayStreaks(sortedDays), todayKey);
}
