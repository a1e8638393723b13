import { isStreakDay, type DayActivity } from './day-activity';
import { DAY_MS } from '../time/units';

/** A day key parses as UTC midnight, so the result is independent of the device's time zone. */
function getEpochDay(dayKey: string): number {
  return Date.parse(dayKey) / DAY_MS;
}

function countConsecutiveDays(epochDays: ReadonlySet<number>, lastEpochDay: number): number {
  let dayCount = 0;
  while (epochDays.has(lastEpochDay - dayCount)) dayCount += 1;
  return dayCount;
}

export function selectStreakDayKeys(dayActivities: readonly DayActivity[]): string[] {
  return dayActivities.filter(isStreakDay).map((activity) => activity.date);
}

/** Returns the number of consecutive `streakDayKeys` that end on `todayKey` or the day before. */
export function countStreakDays(streakDayKeys: readonly string[], todayKey: string): number {
  const epochDays = new Set(streakDayKeys.map(getEpochDay));
  const today = getEpochDay(todayKey);
  return countConsecutiveDays(epochDays, epochDays.has(today) ? today : today - 1);
}

/** Returns the current streak in days. `dayActivities` may be in any order. */
export function calculateStreak(dayActivities: readonly DayActivity[], todayKey: string): number {
  return countStreakDays(selectStreakDayKeys(dayActivities), todayKey);
}

export function calculateBestStreak(dayActivities: readonly DayActivity[]): number {
  const epochDays = new Set(selectStreakDayKeys(dayActivities).map(getEpochDay));
  const lastEpochDays = [...epochDays].filter((epochDay) => !epochDays.has(epochDay + 1));
  return Math.max(0, ...lastEpochDays.map((epochDay) => countConsecutiveDays(epochDays, epochDay)));
}
