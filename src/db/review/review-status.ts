import type { Database } from '@/db/database';
import { getDayKey } from '@/lib/time/day-key';

import { countDueCardsUpToLimit, countDueSets } from './due-counts';
import { findNextReview, type NextReview } from './next-review';

/** Counting sets reads the row of each due card, so a longer queue omits `setCount`. */
const MAX_DUE_COUNT_WITH_SETS = 200;

export type ReviewStatus =
  | { kind: 'locked' }
  | { kind: 'unstudied' }
  | { kind: 'nothingDue'; nextReview: NextReview }
  | { kind: 'due'; dueCount: number; setCount: number | null };

/** Summarizes the review queue over all sets. */
export function getReviewStatus(database: Database, now: number, isPro: boolean): ReviewStatus {
  if (!isPro) return { kind: 'locked' };

  const dueCount = countDueCardsUpToLimit(database, now);
  if (dueCount > 0) {
    const setCount = dueCount <= MAX_DUE_COUNT_WITH_SETS ? countDueSets(database, now) : null;
    return { kind: 'due', dueCount, setCount };
  }
  const nextReview = findNextReview(database, getDayKey(now));
  return nextReview ? { kind: 'nothingDue', nextReview } : { kind: 'unstudied' };
}
