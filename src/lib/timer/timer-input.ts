import * as v from 'valibot';

import { pageSchema } from './pacer';
import { focusMinutesSchema, minutesPerCueSchema, pagesPerCueSchema } from './timer-preferences';
import { parseDecimal } from '../number/parse-decimal';

const FIELD_SCHEMAS = {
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
