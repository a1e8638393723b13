import { getPacerProgress, type PacerPlan, type PacerSession } from './pacer';
import { getElapsedMs } from './stopwatch';
import { SECOND_MS } from '../time/units';

/** The figures of a stopped pacer session. */
export type ReadingResult = PacerPlan & {
  startedAt: number;
  durationSec: number;
  cues: number;
  expectedPage: number;
  actualPage: number | null;
};

export function buildReadingResult(
  { stopwatch, ...plan }: PacerSession,
  now: number,
): ReadingResult {
  const elapsedMs = getElapsedMs(stopwatch, now);
  const { cueCount, expectedPage } = getPacerProgress(plan, elapsedMs);
  return {
    ...plan,
    startedAt: stopwatch.startedAt,
    durationSec: Math.floor(elapsedMs / SECOND_MS),
    cues: cueCount,
    expectedPage,
    actualPage: null,
  };
}

/** Returns the measured time per page, or `null` without both a page read and a duration. */
export function getActualMsPerPage({
  startPage,
  actualPage,
  durationSec,
}: ReadingResult): number | null {
  if (actualPage === null || actualPage <= startPage || durationSec === 0) return null;
  return (durationSec * SECOND_MS) / (actualPage - startPage);
}
