import * as v from 'valibot';

import { stopwatchSchema } from './stopwatch';
import {
  MINUTES_PER_CUE_RANGE,
  minutesPerCueSchema,
  pagesPerCueSchema,
  PAGES_PER_CUE_RANGE,
} from './timer-preferences';
import { clampNumber } from '../number/clamp-number';
import { createIntegerSchema } from '../number/range';
import { HOUR_MS, MINUTE_MS } from '../time/units';

export const FIRST_PAGE = 1;
export const MAX_PAGE = 99_999;

export const pageSchema = createIntegerSchema({ min: FIRST_PAGE, max: MAX_PAGE });

export const pacerSessionSchema = v.object({
  startPage: pageSchema,
  pagesPerCue: pagesPerCueSchema,
  minutesPerCue: minutesPerCueSchema,
  stopwatch: stopwatchSchema,
});

export type PacerSession = v.InferOutput<typeof pacerSessionSchema>;
export type PacerPlan = Omit<PacerSession, 'stopwatch'>;
export type Pace = Omit<PacerPlan, 'startPage'>;

export function getCueIntervalMs({ minutesPerCue }: Pace): number {
  // Rounding removes float error: 1.1 minutes must be exactly 66,000 ms.
  return Math.round(minutesPerCue * MINUTE_MS);
}

export function getMsPerPage(pace: Pace): number {
  return getCueIntervalMs(pace) / pace.pagesPerCue;
}

export function getPagesPerHour(pace: Pace): number {
  return Math.round(HOUR_MS / getMsPerPage(pace));
}

export function getExpectedPage({ startPage, pagesPerCue }: PacerPlan, cueCount: number): number {
  return startPage + cueCount * pagesPerCue;
}

/** Returns the progress after `elapsedMs` of unpaused time. There is no cue at zero. */
export function getPacerProgress(
  plan: PacerPlan,
  elapsedMs: number,
): { cueCount: number; expectedPage: number } {
  const cueCount = Math.floor(Math.max(0, elapsedMs) / getCueIntervalMs(plan));
  return { cueCount, expectedPage: getExpectedPage(plan, cueCount) };
}

/**
 * Returns the valid pace nearest to `msPerPage`, to a tenth of a minute. It keeps
 * `preferredPagesPerCue` unless the interval would then leave its range.
 */
export function suggestPace(msPerPage: number, preferredPagesPerCue: number): Pace {
  const { min: minMinutes, max: maxMinutes } = MINUTES_PER_CUE_RANGE;
  const minutesPerPage = msPerPage / MINUTE_MS;
  const pageCount = clampNumber(
    preferredPagesPerCue,
    Math.ceil(minMinutes / minutesPerPage),
    Math.floor(maxMinutes / minutesPerPage),
  );
  const pagesPerCue = clampNumber(pageCount, PAGES_PER_CUE_RANGE.min, PAGES_PER_CUE_RANGE.max);
  const roundedMinutes = Math.round(minutesPerPage * pagesPerCue * 10) / 10;
  return { pagesPerCue, minutesPerCue: clampNumber(roundedMinutes, minMinutes, maxMinutes) };
}
