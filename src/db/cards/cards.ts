import { eq, inArray, max, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards, srsStates, type Card } from '@/db/schema/library';
import { trashedCards } from '@/db/schema/trash';
import { countRows } from '@/db/sql/count-rows';
import { listValues } from '@/db/sql/json-results';
import { matchIds } from '@/db/sql/match-ids';
import { prepareOnce } from '@/db/sql/prepare-once';
import { visitBatches, type Steps } from '@/lib/jobs/steps';

export type CardText = Pick<Card, 'front' | 'back'>;
type CardLocation = Pick<Card, 'setId' | 'position'> & { rowId: number };

export function countAllCards(database: Database): number {
  return countRows(database, cards);
}

export function countSetCards(database: Database, setId: string): number {
  return countRows(database, cards, eq(cards.setId, setId));
}

const getCardQuery = prepareOnce((database) =>
  database
    .select()
    .from(cards)
    .where(eq(cards.id, sql.placeholder('cardId')))
    .prepare(),
);

export function findCard(database: Database, cardId: string): Card | undefined {
  return getCardQuery(database).get({ cardId });
}

const getCardPageQuery = prepareOnce((database) =>
  database
    .select()
    .from(cards)
    .where(eq(cards.setId, sql.placeholder('setId')))
    .orderBy(cards.position)
    .limit(sql.placeholder('limit'))
    .offset(sql.placeholder('offset'))
    .prepare(),
);

/** Returns up to `limit` cards of `setId` in position order, after skipping `offset` cards. */
export function listCards(
  database: Database,
  setId: string,
  limit: number,
  offset: number = 0,
): Card[] {
  return getCardPageQuery(database).all({ setId, limit, offset });
}

/** Returns the cards in the order of `cardIds`, without those that are deleted or suspended. */
export function listActiveCardsByIds(database: Database, cardIds: readonly string[]): Card[] {
  const rows = database.select().from(cards).where(matchIds(cards.id, cardIds)).all();
  const cardsById = new Map(rows.map((card) => [card.id, card]));
  return cardIds.flatMap((id) => cardsById.get(id) ?? []).filter((card) => !card.isSuspended);
}

/** Returns the identifiers of up to `limit` cards that match `condition`, in position order. */
export function listCardIds(
  database: Database,
  condition: SQL | undefined,
  limit: number = Number.MAX_SAFE_INTEGER,
): string[] {
  const query = database.select({ id: cards.id }).from(cards).where(condition);
  return listValues(database, query.orderBy(cards.position).limit(limit));
}

/** Looks up those of `cardIds` that exist, and returns them in position order. */
export function* locateCardsInSteps(
  database: Database,
  cardIds: readonly string[],
): Steps<CardLocation[]> {
  const locations: CardLocation[] = [];
  const columns = { rowId: sql<number>`rowid`, setId: cards.setId, position: cards.position };
  yield* visitBatches(cardIds, (batch) =>
    locations.push(
      ...database
        .select(columns)
        .from(cards)
        .where(matchIds(cards.id, batch))
        .orderBy(cards.position)
        .all(),
    ),
  );
  return locations.sort((first, second) => first.position - second.position);
}

/** Matches the review states of the cards that `cardFilter` matches. */
export function matchSrsStates(database: Database, cardFilter: SQL): SQL {
  return inArray(srsStates.cardId, database.select({ id: cards.id }).from(cards).where(cardFilter));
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
