import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import { getDayKey, parseDayKey, shiftDayKey } from './day-key';
import { DAYS_PER_WEEK } from './units';

/** Returns the `YYYY-MM` key of the month that contains `dayKey`. */
export function getMonthKey(dayKey: string): string {
  return dayKey.slice(0, 7);
}

export function shiftMonthKey(monthKey: string, monthCount: number): string {
  return getMonthKey(getDayKey(addMonths(parseDayKey(`${monthKey}-01`), monthCount)));
}

/** Returns the day keys of the whole weeks that cover `monthKey`, one array per week. */
export function buildMonthGrid(monthKey: string, weekStartsOn: number): string[][] {
  const firstDayKey = `${monthKey}-01`;
  const firstDay = parseDayKey(firstDayKey);
  const leadingDayCount = (firstDay.getDay() - weekStartsOn + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  const weekCount = Math.ceil((leadingDayCount + getDaysInMonth(firstDay)) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) =>
      shiftDayKey(firstDayKey, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount),
    ),
  );
}
