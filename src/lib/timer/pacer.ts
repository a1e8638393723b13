import { clampNumber } from '@/lib/number/clamp-number';
import { createIntegerSchema } from '@/lib/number/range';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';

import { MINUTES_PER_CUE_RANGE, PAGES_PER_CUE_RANGE } from './timer-preferences';

export const FIRST_PAGE = 1;
export const MAX_PAGE = 99_999;

export const pageSchema = createIntegerSchema({ min: FIRST_PAGE, max: MAX_PAGE });

export type Pace = { pagesPerCue: number; minutesPerCue: number };
export type PacerPlan = Pace & { startPage: number };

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

/** Returns the progress after `elapsedMs` of unpaused time. There is no cue at zero. */
export function getPacerProgress(
  plan: PacerPlan,
  elapsedMs: number,
): { cueCount: number; expectedPage: number } {
  const cueCount = Math.floor(Math.max(0, elapsedMs) / getCueIntervalMs(plan));
  return { cueCount, expectedPage: plan.startPage + cueCount * plan.pagesPerCue };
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
