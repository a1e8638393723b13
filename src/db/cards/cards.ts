import { eq, max } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards, type Card } from '@/db/schema/library';
import { trashedCards } from '@/db/schema/trash';
import { countRows } from '@/db/sql/count-rows';
import { matchIds } from '@/db/sql/match-ids';

export type CardText = Pick<Card, 'front' | 'back'>;

export function countAllCards(database: Database): number {
  return countRows(database, cards);
}

export function countSetCards(database: Database, setId: string): number {
  return countRows(database, cards, eq(cards.setId, setId));
}

export function findCard(database: Database, cardId: string): Card | undefined {
  return database.select().from(cards).where(eq(cards.id, cardId)).get();
}

/** Returns up to `limit` cards of `setId` in position order, after skipping `offset` cards. */
export function listCards(
  database: Database,
  setId: string,
  limit: number,
  offset: number = 0,
): Card[] {
  return database
    .select()
    .from(cards)
    .where(eq(cards.setId, setId))
    .orderBy(cards.position)
    .limit(limit)
    .offset(offset)
    .all();
}

/** Returns the cards in the order of `cardIds`, without those that are deleted or suspended. */
export function listActiveCardsByIds(database: Database, cardIds: readonly string[]): Card[] {
  const rows = database.select().from(cards).where(matchIds(cards.id, cardIds)).all();
  const cardsById = new Map(rows.map((card) => [card.id, card]));
  return cardIds.flatMap((id) => cardsById.get(id) ?? []).filter((card) => !card.isSuspended);
}

export function listCardPositions(
  database: Database,
  setId: string,
): Pick<Card, 'id' | 'position'>[] {
  return database
    .select({ id: cards.id, position: cards.position })
    .from(cards)
    .where(eq(cards.setId, setId))
    .orderBy(cards.position)
    .all();
}

/** Skips the positions of cards in the trash, so that a restore finds them free. */
export function getNextPosition(database: Database, setId: string): number {
  const lastPositions = [cards, trashedCards].map(
    (table) =>
      database
        .select({ position: max(table.position) })
        .from(table)
        .where(eq(table.setId, setId))
        .get()?.position ?? -1,
  );
  return Math.max(...lastPositions) + 1;
}
