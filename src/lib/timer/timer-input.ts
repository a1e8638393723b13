import { minutesToSeconds } from 'date-fns/minutesToSeconds';
import { secondsToMinutes } from 'date-fns/secondsToMinutes';
import * as v from 'valibot';

import { pageSchema } from './pacer';
import { focusMinutesSchema, minutesPerCueSchema, pagesPerCueSchema } from './timer-preferences';
import { parseDecimal } from '../number/parse-decimal';
import { createIntegerSchema, type Range } from '../number/range';

export const READING_MINUTES_RANGE = { min: 1, max: 1440 };

const FIELD_SCHEMAS = {
  readingMin: createIntegerSchema(READING_MINUTES_RANGE),
  page: pageSchema,
  pagesPerCue: pagesPerCueSchema,
  minutesPerCue: minutesPerCueSchema,
  plannedMin: focusMinutesSchema,
};

/** Returns the number in `text`, or `null` when it is not a valid value of `fieldName`. */
export function parseTimerInput(
  fieldName: keyof typeof FIELD_SCHEMAS,
  text: string,
): number | null {
  const value = parseDecimal(text);
  return v.is(FIELD_SCHEMAS[fieldName], value) ? value : null;
}

export function parsePage(text: string, { min, max }: Range): number | null {
  const page = parseTimerInput('page', text);
  return page !== null && page >= min && page <= max ? page : null;
}

/** Returns the seconds for `minutesText`, or `durationSec` itself while the text shows its minutes. */
export function parseCorrectedSec(
  fieldName: 'plannedMin' | 'readingMin',
  minutesText: string,
  durationSec: number,
): number | null {
  if (parseDecimal(minutesText) === secondsToMinutes(durationSec)) return durationSec;
  const minutes = parseTimerInput(fieldName, minutesText);
  return minutes === null ? null : minutesToSeconds(minutes);
}
