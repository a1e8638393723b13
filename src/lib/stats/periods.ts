import { startOfWeek } from 'date-fns/startOfWeek';

import type { DayActivity } from './day-activity';
import { getDayKey, parseDayKey, shiftDayKey } from '../time/day-key';
import { DAYS_PER_WEEK, type Weekday } from '../time/units';

const CHART_DAY_COUNT = 7;
const CHART_WEEK_COUNT = 5;

type ActivityField = Exclude<keyof DayActivity, 'date'>;
type PeriodTotal = { startDayKey: string; total: number };
type Periods = { lastStartDayKey: string; daysPerPeriod: number; periodCount: number };

function getWeekStartKey(dayKey: string, weekStartsOn: Weekday): string {
  return getDayKey(startOfWeek(parseDayKey(dayKey), { weekStartsOn }));
}

export function listWeekDayKeys(dayKey: string, weekStartsOn: Weekday): string[] {
  const weekStartKey = getWeekStartKey(dayKey, weekStartsOn);
  return Array.from({ length: DAYS_PER_WEEK }, (_, index) => shiftDayKey(weekStartKey, index));
}

/** Returns a day key that precedes or equals the first day of every chart. */
export function getChartStartKey(todayKey: string): string {
  return shiftDayKey(todayKey, 1 - CHART_WEEK_COUNT * DAYS_PER_WEEK);
}

function sumActivity(dayActivities: readonly DayActivity[], field: ActivityField): number {
  return dayActivities.reduce((total, activity) => total + activity[field], 0);
}

function sumByPeriod(
  dayActivities: readonly DayActivity[],
  field: ActivityField,
  { lastStartDayKey, daysPerPeriod, periodCount }: Periods,
): PeriodTotal[] {
  return Array.from({ length: periodCount }, (_, index) => {
    const startDayKey = shiftDayKey(lastStartDayKey, (index + 1 - periodCount) * daysPerPeriod);
    const nextStartDayKey = shiftDayKey(startDayKey, daysPerPeriod);
    const periodActivities = dayActivities.filter(
      ({ date }) => date >= startDayKey && date < nextStartDayKey,
    );
    return { startDayKey, total: sumActivity(periodActivities, field) };
  });
}

/** Returns the cards studied on each of the last `CHART_DAY_COUNT` days, oldest first. */
export function sumCardsByDay(
  dayActivities: readonly DayActivity[],
  todayKey: string,
): PeriodTotal[] {
  return sumByPeriod(dayActivities, 'cardsStudied', {
    lastStartDayKey: todayKey,
    daysPerPeriod: 1,
    periodCount: CHART_DAY_COUNT,
  });
}

/** Returns the seconds read in each of the last `CHART_WEEK_COUNT` weeks, oldest first. */
export function sumReadingSecByWeek(
  dayActivities: readonly DayActivity[],
  todayKey: string,
  weekStartsOn: Weekday,
): PeriodTotal[] {
  return sumByPeriod(dayActivities, 'readingSec', {
    lastStartDayKey: getWeekStartKey(todayKey, weekStartsOn),
    daysPerPeriod: DAYS_PER_WEEK,
    periodCount: CHART_WEEK_COUNT,
  });
}
