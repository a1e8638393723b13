import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { cards, sets, srsStates } from '@/db/schema/library';
import { countRows } from '@/db/sql/count-rows';
import { getDayCounts, incrementDayCounts } from '@/db/stats/day-activities';
import { DAILY_NEW_CARD_LIMIT, isCarriedOver } from '@/lib/srs/new-cards';
import { createSrsState } from '@/lib/srs/schedule-review';
import { getDayKey } from '@/lib/time/day-key';

type PendingCard = { cardId: string; setId: string };

/** A pending card has been studied and has not entered review. */
function matchPendingCards(setId?: string): SQL | undefined {
  return and(eq(cards.stage, 'studied'), setId === undefined ? undefined : eq(cards.setId, setId));
}

export function hasPendingCards(database: Database, setId?: string): boolean {
  return (
    database
      .select({ setId: cards.setId })
      .from(cards)
      .where(matchPendingCards(setId))
      .limit(1)
      .get() !== undefined
  );
}

export function countPendingCards(database: Database, setId?: string): number {
  return countRows(database, cards, matchPendingCards(setId));
}

function getRemainingQuota(database: Database, todayKey: string): number {
  const carriedOverCount = database
    .select({ state: srsStates.state, dueAt: srsStates.dueAt })
    .from(srsStates)
    .where(eq(srsStates.state, 'new'))
    // Each of these rows is carried over or in `newCardCount`, so the limit exhausts the quota.
    .limit(DAILY_NEW_CARD_LIMIT)
    .all()
    .filter((srsState) => isCarriedOver(srsState, todayKey)).length;
  return DAILY_NEW_CARD_LIMIT - getDayCounts(database, todayKey).newCardCount - carriedOverCount;
}

/** Returns the pending cards that may enter review on `todayKey`, in the order of entry. */
export function listEligibleCards(database: Database, todayKey: string): PendingCard[] {
  if (!hasPendingCards(database)) return [];
  const quota = getRemainingQuota(database, todayKey);
  if (quota <= 0) return [];

  // A cross join fixes the loop order, so SQLite reads both indexes in order and stops at `quota`.
  return database
    .select({ cardId: cards.id, setId: cards.setId })
    .from(sets)
    .crossJoin(cards)
    .where(and(matchPendingCards(), eq(cards.setId, sets.id)))
    .orderBy(desc(sets.lastStudiedAt), desc(sql`${sets}.rowid`), cards.position)
    .limit(quota)
    .all();
}

export function enqueueNewCards(
  transaction: Transaction,
  pendingCards: readonly PendingCard[],
): void {
  const { database, now } = transaction;
  for (const { cardId, setId } of pendingCards) {
    database.update(cards).set({ stage: 'scheduled' }).where(eq(cards.id, cardId)).run();
    database
      .insert(srsStates)
      .values({ ...createSrsState(cardId, now), setId })
      .run();
  }
  incrementDayCounts(transaction, getDayKey(now), { newCardCount: pendingCards.length });
}
