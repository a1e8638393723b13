import { MAX_PAGE } from '@/lib/timer/pacer';

import type { Range } from '../number/range';
import { SECOND_MS } from '../time/units';

type ReadingResult = {
  durationSec: number;
  startPage: number;
  expectedPage: number;
  actualPage: number | null;
};

/** Returns the page entered, else the expected page, which cues can advance past the last page. */
export function getEndPage(
  { actualPage, expectedPage }: ReadingResult,
  pageCount?: number | null,
): number {
  return Math.min(actualPage ?? expectedPage, pageCount ?? MAX_PAGE);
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

/** Returns the pages on which the session can have ended. */
export function getEndPageRange({ startPage }: ReadingResult, pageCount?: number | null): Range {
  const lastPage = pageCount ?? MAX_PAGE;
  return { min: Math.min(startPage, lastPage), max: lastPage };
}

/** Returns the page entered, else the expected page scaled to a corrected `durationSec`. */
export function estimateEndPage(result: ReadingResult, durationSec: number): number {
  const { actualPage, expectedPage, startPage } = result;
  const scale = result.durationSec > 0 ? durationSec / result.durationSec : 1;
  return actualPage ?? startPage + Math.round((expectedPage - startPage) * scale);
}
