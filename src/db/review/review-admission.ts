import { and, desc, eq, sql, type SQL } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { cards, sets, srsStates } from '@/db/schema/library';
import { countRows } from '@/db/sql/count-rows';
import { getDayCounts, incrementDayCounts } from '@/db/stats/day-activities';
import { DAILY_NEW_CARD_LIMIT, isCarriedOver } from '@/lib/srs/new-cards';
import { createSrsState } from '@/lib/srs/schedule-review';
import { getDayKey } from '@/lib/time/day-key';

type WaitingCard = { cardId: string; setId: string };

/** A waiting card has been studied and has not entered review. */
function matchWaitingCards(setId?: string): SQL | undefined {
  return and(eq(cards.stage, 'studied'), setId === undefined ? undefined : eq(cards.setId, setId));
}

export function hasWaitingCards(database: Database, setId?: string): boolean {
  return (
    database
      .select({ setId: cards.setId })
      .from(cards)
      .where(matchWaitingCards(setId))
      .limit(1)
      .get() !== undefined
  );
}

export function countWaitingCards(database: Database, setId?: string): number {
  return countRows(database, cards, matchWaitingCards(setId));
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

/** Returns the waiting cards that may enter review on `todayKey`, in the order of entry. */
export function listAdmissibleCards(database: Database, todayKey: string): WaitingCard[] {
  if (!hasWaitingCards(database)) return [];
  const quota = getRemainingQuota(database, todayKey);
  if (quota <= 0) return [];

  // A cross join fixes the loop order, so SQLite reads both indexes in order and stops at `quota`.
  return database
    .select({ cardId: cards.id, setId: cards.setId })
    .from(sets)
    .crossJoin(cards)
    .where(and(matchWaitingCards(), eq(cards.setId, sets.id)))
    .orderBy(desc(sets.lastStudiedAt), desc(sql`${sets}.rowid`), cards.position)
    .limit(quota)
    .all();
}

export function admitCards(transaction: Transaction, waitingCards: readonly WaitingCard[]): void {
  const { database, now } = transaction;
  for (const { cardId, setId } of waitingCards) {
    database.update(cards).set({ stage: 'scheduled' }).where(eq(cards.id, cardId)).run();
    database
      .insert(srsStates)
      .values({ ...createSrsState(cardId, now), setId })
      .run();
  }
  incrementDayCounts(transaction, getDayKey(now), { newCardCount: waitingCards.length });
}
