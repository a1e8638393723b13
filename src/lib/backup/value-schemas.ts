import { isValid } from 'date-fns/isValid';
import * as v from 'valibot';

import { MEDIA_FILE_NAME } from '@/lib/media/media-file-name';

import { createIntegerSchema, createRangeSchema } from '../number/range';
import { parseDayKey } from '../time/day-key';

/** Every earlier time has a four-digit year in each time zone, as day keys require. */
const MAX_TIMESTAMP = Date.UTC(9999, 0, 1);

/** The local day of timestamp 0 west of UTC. */
const MIN_DAY_KEY: string = '1969-12-31';

/** Keeps SQL sums over a whole table from overflowing. */
const MAX_COUNT = 1_000_000_000;

export function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.minLength(minLength), v.maxLength(maxLength));
}

/** Identifiers appear in routes, so they contain no character that is reserved in a URL. */
export const idSchema = v.pipe(v.string(), v.regex(/^[\w-]{1,64}$/));

export const mediaFileNameSchema = v.pipe(v.string(), v.regex(MEDIA_FILE_NAME));
export const timestampSchema = createRangeSchema({ min: 0, max: MAX_TIMESTAMP });

export const countSchema = createIntegerSchema({ min: 0, max: MAX_COUNT });

export const signedCountSchema = createIntegerSchema({ min: -MAX_COUNT, max: MAX_COUNT });

export const dayKeySchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.minValue(MIN_DAY_KEY),
  v.check((dayKey) => isValid(parseDayKey(dayKey))),
);
