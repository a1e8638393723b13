import { and, count, desc, eq, notBetween, sql, type Placeholder, type SQL } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { cards, sets, srsStates } from '@/db/schema/library';
import { readSetting } from '@/db/settings/settings';
import { countRows } from '@/db/sql/count-rows';
import { insertRows } from '@/db/sql/insert-rows';
import { matchIds } from '@/db/sql/match-ids';
import { prepareOnce } from '@/db/sql/prepare-once';
import { getDayCounts, incrementDayCounts } from '@/db/stats/day-activities';
import { createSrsState } from '@/lib/srs/schedule-review';
import { getDayKey, getDayStart } from '@/lib/time/day-key';

import { matchReviewScope, preparePerReviewScope } from './due-counts';

type PendingCard = { cardId: string; setId: string };

/**
 * Why pending cards wait. Some enter tomorrow under `dailyLimit`. Tomorrow's limit is taken by new
 * cards that are still ungraded under `ungradedCards`, and by pending cards under `otherSets`.
 */
type WaitReason = 'dailyLimit' | 'ungradedCards' | 'otherSets';

/** A pending card has been studied, is not suspended and has not entered review. */
function matchPendingCards(setId?: string | Placeholder): SQL | undefined {
  return and(
    eq(cards.stage, 'studied'),
    eq(cards.isSuspended, false),
    setId === undefined ? undefined : eq(cards.setId, setId),
  );
}

/** The most recently studied set enters first. */
function getSetEntryOrder(): SQL[] {
  return [desc(sets.lastStudiedAt), desc(sql`${sets}.rowid`)];
}

const getAnyPendingCardQuery = preparePerReviewScope((database, setId) =>
  database
    .select({ setId: cards.setId })
    .from(cards)
    .where(matchPendingCards(setId))
    .limit(1)
    .prepare(),
);

function hasPendingCards(database: Database, setId?: string): boolean {
  return getAnyPendingCardQuery(database, setId).get({ setId }) !== undefined;
}

export function countPendingCards(database: Database, setId?: string): number {
  return countRows(database, cards, matchPendingCards(setId));
}

/** Returns the sets that have pending cards, in the order of entry. */
export function listPendingCounts(database: Database): { setId: string; pendingCount: number }[] {
  return database
    .select({ setId: sets.id, pendingCount: count() })
    .from(sets)
    .crossJoin(cards)
    .where(and(matchPendingCards(), eq(cards.setId, sets.id)))
    .groupBy(sets.id)
    .orderBy(...getSetEntryOrder())
    .all();
}

/** Returns the first `maxCount` pending cards of `setId`, or of all sets, in the order of entry. */
export function listPendingCards(
  database: Database,
  maxCount: number,
  setId?: string,
): PendingCard[] {
  if (maxCount <= 0) return [];
  // A cross join fixes the loop order, so SQLite reads both indexes in order and stops at the limit.
  return database
    .select({ cardId: cards.id, setId: cards.setId })
    .from(sets)
    .crossJoin(cards)
    .where(and(matchPendingCards(setId), eq(cards.setId, sets.id)))
    .orderBy(...getSetEntryOrder(), cards.position)
    .limit(maxCount)
    .all();
}

function matchUngradedCards(): SQL | undefined {
  return and(eq(srsStates.state, 'new'), matchReviewScope());
}

const getCarriedOverCountQuery = prepareOnce((database) =>
  database
    .select({ cardCount: count() })
    .from(srsStates)
    .where(
      and(
        matchUngradedCards(),
        notBetween(srsStates.dueAt, sql.placeholder('dayStart'), sql.placeholder('dayEnd')),
      ),
    )
    .prepare(),
);

/** Counts the ungraded cards that entered review on another day than `todayKey`. */
function countCarriedOverCards(database: Database, todayKey: string): number {
  const day = { dayStart: getDayStart(todayKey), dayEnd: getDayStart(todayKey, 1) - 1 };
  return getCarriedOverCountQuery(database).get(day)?.cardCount ?? 0;
}

/** Returns the pending cards that may enter review on `todayKey`, in the order of entry. */
export function listEligibleCards(database: Database, todayKey: string): PendingCard[] {
  if (!hasPendingCards(database)) return [];

  const { newCardLimit } = readSetting(database, 'review');
  const { newCardCount } = getDayCounts(database, todayKey);
  const carriedOverCount = countCarriedOverCards(database, todayKey);
  return listPendingCards(database, newCardLimit - newCardCount - carriedOverCount);
}

/** Returns `undefined` when no card of `setId`, or of any set without it, is pending. */
export function findWaitReason(database: Database, setId?: string): WaitReason | undefined {
  if (!hasPendingCards(database, setId)) return undefined;

  const { newCardLimit } = readSetting(database, 'review');
  const ungradedCount = countRows(database, srsStates, matchUngradedCards());
  const isEnteringTomorrow = listPendingCards(database, newCardLimit - ungradedCount).some(
    (card) => setId === undefined || card.setId === setId,
  );
  if (isEnteringTomorrow) return 'dailyLimit';
  return ungradedCount > 0 ? 'ungradedCards' : 'otherSets';
}

export function enqueueNewCards(
  transaction: Transaction,
  pendingCards: readonly PendingCard[],
): void {
  const { database, now } = transaction;
  const cardIds = pendingCards.map(({ cardId }) => cardId);
  database.update(cards).set({ stage: 'scheduled' }).where(matchIds(cards.id, cardIds)).run();
  const rows = pendingCards.map(({ cardId, setId }) => ({ ...createSrsState(cardId, now), setId }));
  insertRows(database, srsStates, rows);
  incrementDayCounts(transaction, getDayKey(now), { newCardCount: pendingCards.length });
}
