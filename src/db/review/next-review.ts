import { min } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { srsStates } from '@/db/schema/library';
import { getDayStart } from '@/lib/time/day-key';

import { matchReviewScope } from './due-counts';
import { findWaitReason } from './new-card-queue';

/**
 * `newCards` means that pending cards enter tomorrow, before any scheduled card is due. `waiting`
 * means that no card is scheduled, and that cards of other sets take tomorrow's limit.
 */
export type NextReview = { kind: 'scheduled'; dueAt: number } | { kind: 'newCards' | 'waiting' };

/** Returns `undefined` when `setId`, or every set without it, has no scheduled or pending card. */
export function findNextReview(
  database: Database,
  todayKey: string,
  setId?: string,
): NextReview | undefined {
  const row = database
    .select({ dueAt: min(srsStates.dueAt) })
    .from(srsStates)
    .where(matchReviewScope(setId))
    .get();
  const dueAt = row?.dueAt ?? null;
  if (dueAt !== null && dueAt < getDayStart(todayKey, 2)) return { kind: 'scheduled', dueAt };

  const waitReason = findWaitReason(database, setId);
  if (waitReason === 'dailyLimit') return { kind: 'newCards' };
  if (dueAt !== null) return { kind: 'scheduled', dueAt };
  return waitReason ? { kind: 'waiting' } : undefined;
}
