import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';

const MIN_WHOLE_COUNT = 10;

/** In descending order of length. */
const FRACTIONAL_UNITS = [
  { unit: 'year', lengthMs: 365 * DAY_MS },
  { unit: 'month', lengthMs: 30 * DAY_MS },
  { unit: 'day', lengthMs: DAY_MS },
  { unit: 'hour', lengthMs: HOUR_MS },
] as const;

type RoundedInterval = {
  unit: 'minute' | (typeof FRACTIONAL_UNITS)[number]['unit'];
  count: number;
};

/** Converts `intervalDays` to the largest unit that fits. A count below 10 keeps one decimal. */
export function roundInterval(intervalDays: number): RoundedInterval {
  const intervalMs = intervalDays * DAY_MS;
  const largestUnit = FRACTIONAL_UNITS.find(({ lengthMs }) => intervalMs >= lengthMs);
  if (!largestUnit) return { unit: 'minute', count: Math.round(intervalMs / MINUTE_MS) };

  const count = intervalMs / largestUnit.lengthMs;
  return { unit: largestUnit.unit, count: Number(count.toFixed(count < MIN_WHOLE_COUNT ? 1 : 0)) };
}
