import { lightFormat } from 'date-fns/lightFormat';

export const DEFAULT_REMINDER_TIME = '19:30';

/** `hour` is from 0 to 23. */
export type ClockTime = { hour: number; minute: number };

/** Parses a valid `HH:mm`. */
export function parseReminderTime(time: string): ClockTime {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** Returns that local time on a fixed day that has no daylight-saving change. */
export function convertToDate({ hour, minute }: ClockTime): Date {
  return new Date(2001, 0, 1, hour, minute);
}

export function serializeReminderTime(clockTime: ClockTime): string {
  return lightFormat(convertToDate(clockTime), 'HH:mm');
}
