import type { NewCardRow } from '@/db/cards/insert-cards';
import type { Database, Transaction } from '@/db/database';
import { stagedCards, stagedSrsStates } from '@/db/schema/staging';
import { countRows } from '@/db/sql/count-rows';
import { insertRows } from '@/db/sql/insert-rows';

export type StagedCard = NewCardRow & {
  srsState?: Omit<typeof stagedSrsStates.$inferInsert, 'cardId' | 'setId' | 'isSuspended'>;
};

/** Runs in the publishing transaction. Returns the identifier of a set, which it may create. */
export type ResolveSetId = (transaction: Transaction) => string;

export type StagedSet = { placeholderId: string; resolveSetId: ResolveSetId; cardCount: number };

/** Stores `cards` after the `cardCount` cards of a set, in one transaction. */
export function insertStagedCards(
  database: Database,
  { placeholderId: setId, cardCount }: StagedSet,
  cards: readonly StagedCard[],
): void {
  const cardRows = cards.map((card, index) => ({ ...card, setId, position: cardCount + index }));
  const srsStateRows = cards.flatMap(({ id: cardId, isSuspended, srsState }) =>
    srsState ? { ...srsState, cardId, setId, isSuspended } : [],
  );
  database.transaction(() => {
    insertRows(database, stagedCards, cardRows);
    insertRows(database, stagedSrsStates, srsStateRows);
  });
}

/** Writes nothing when no card is staged, so that start-up works on a full disk. */
export function deleteStagedCards(database: Database): void {
  if (countRows(database, stagedCards) === 0) return;
  database.delete(stagedSrsStates).run();
  database.delete(stagedCards).run();
}
