import * as v from 'valibot';

/** Both bounds are inclusive. */
export type Range = { min: number; max: number };

export function createRangeSchema({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max));
}

export function createIntegerSchema({ min, max }: Range): v.GenericSchema<number> {
  return v.pipe(v.number(), v.minValue(min), v.maxValue(max), v.integer());
}
