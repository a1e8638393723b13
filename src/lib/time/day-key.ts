import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import { DAY_MS } from './units';

/** Returns the `YYYY-MM-DD` key of the day that contains `time` in the device's time zone. */
export function getDayKey(time: number | Date): string {
  return formatISO(time, { representation: 'date' });
}

/** Returns the local start of the day `dayKey`. */
export function parseDayKey(dayKey: string): Date {
  return parseISO(dayKey);
}

export function shiftDayKey(dayKey: string, dayCount: number): string {
  return getDayKey(addDays(parseDayKey(dayKey), dayCount));
}

/** Returns the timestamp of the local start of the day `dayOffset` days after `dayKey`. */
export function getDayStart(dayKey: string, dayOffset: number = 0): number {
  return parseDayKey(shiftDayKey(dayKey, dayOffset)).getTime();
}

/** Returns the signed number of days from `startDayKey` to `endDayKey`. */
export function countDaysBetween(startDayKey: string, endDayKey: string): number {
  // A day key parses as UTC midnight, so daylight saving does not affect the result.
  return (Date.parse(endDayKey) - Date.parse(startDayKey)) / DAY_MS;
}
