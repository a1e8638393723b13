import { min } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { cards, srsStates } from '@/db/schema/library';
import { matchIds } from '@/db/sql/match-ids';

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

/** Returns each flag as `true` only when `cardIds` is not empty and all of its cards have it. */
export function getCommonFlags(
  database: Database,
  cardIds: readonly string[],
): { isStarred: boolean; isSuspended: boolean } {
  const row = database
    .select({ isStarred: min(cards.isStarred), isSuspended: min(cards.isSuspended) })
    .from(cards)
    .where(matchIds(cards.id, cardIds))
    .get();
  return { isStarred: Boolean(row?.isStarred), isSuspended: Boolean(row?.isSuspended) };
}
