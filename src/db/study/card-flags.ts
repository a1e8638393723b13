import { and, eq, not, sql } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database, Transaction } from '@/db/database';
import { cards, srsStates } from '@/db/schema/library';
import { countRows } from '@/db/sql/count-rows';
import { matchIds } from '@/db/sql/match-ids';
import { prepareOnce } from '@/db/sql/prepare-once';

const getStarQuery = prepareOnce((database) =>
  database
    .select({ isStarred: cards.isStarred })
    .from(cards)
    .where(eq(cards.id, sql.placeholder('cardId')))
    .prepare(),
);

export function isCardStarred(database: Database, cardId: string): boolean {
  return getStarQuery(database).get({ cardId })?.isStarred ?? false;
}

export function setCardsStarred(
  { database }: Transaction,
  cardIds: readonly string[],
  isStarred: boolean,
): void {
  database.update(cards).set({ isStarred }).where(matchIds(cards.id, cardIds)).run();
}

/** A suspended card keeps its mastery and its schedule, but no mode shows it. */
export function setCardsSuspended(
  { database }: Transaction,
  cardIds: readonly string[],
  isSuspended: boolean,
): void {
  database.update(cards).set({ isSuspended }).where(matchIds(cards.id, cardIds)).run();
  database.update(srsStates).set({ isSuspended }).where(matchIds(srsStates.cardId, cardIds)).run();
}

function isFlagCommon(database: Database, cardIds: readonly string[], flag: SQLiteColumn): boolean {
  const isSetOnAll = (ids: readonly string[]): boolean =>
    countRows(database, cards, and(matchIds(cards.id, ids), not(flag))) === 0;
  // The first card usually decides, which spares a lookup of every card of a large selection.
  return cardIds.length > 0 && isSetOnAll(cardIds.slice(0, 1)) && isSetOnAll(cardIds);
}

/** Returns each flag as `true` only when `cardIds` is not empty and all of its cards have it. */
export function getCommonFlags(
  database: Database,
  cardIds: readonly string[],
): { isStarred: boolean; isSuspended: boolean } {
  return {
    isStarred: isFlagCommon(database, cardIds, cards.isStarred),
    isSuspended: isFlagCommon(database, cardIds, cards.isSuspended),
  };
}
