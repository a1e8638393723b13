import { getElapsedMs, type Stopwatch } from './stopwatch';
import { MINUTE_MS } from '../time/units';

/** The sleep timer's length and progress. */
export type Countdown = { plannedMin: number; stopwatch: Stopwatch };

/** Returns the time until the end, which is negative once the end has passed. */
export function getRemainingMs({ plannedMin, stopwatch }: Countdown, now: number): number {
  return plannedMin * MINUTE_MS - getElapsedMs(stopwatch, now);
}

/** Returns the time at which a running `countdown` ends or ended. */
export function getEndTime(countdown: Countdown, now: number): number {
  return now + getRemainingMs(countdown, now);
}
