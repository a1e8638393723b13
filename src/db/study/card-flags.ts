import type { Transaction } from '@/db/database';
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
