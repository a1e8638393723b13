import type { NewCardRow } from '@/db/cards/insert-cards';
import type { Database, Transaction } from '@/db/database';
import { stagedCards, stagedSrsStates } from '@/db/schema/staging';
import { countRows } from '@/db/sql/count-rows';
import { prepareInsert } from '@/db/sql/prepare-insert';

export type StagedCard = NewCardRow & {
  srsState?: Omit<typeof stagedSrsStates.$inferInsert, 'cardId' | 'setId' | 'isSuspended'>;
};

/** Runs in the publishing transaction. Returns the identifier of a set, which it may create. */
export type ResolveSetId = (transaction: Transaction) => string;

export type StagedSet = { placeholderId: string; resolveSetId: ResolveSetId; cardCount: number };

/** Returns a function that stores a batch after the `cardCount` cards of a set, in one transaction. */
export function prepareStagedInsert(
  database: Database,
): (stagedSet: StagedSet, cards: readonly StagedCard[]) => void {
  const insertCard = prepareInsert(database, stagedCards);
  const insertSrsState = prepareInsert(database, stagedSrsStates);
  return ({ placeholderId: setId, cardCount }, cards) =>
    database.transaction(() => {
      cards.forEach((card, index) => {
        const { id: cardId, isSuspended, srsState } = card;
        insertCard({ setId, position: cardCount + index, ...card });
        if (srsState) insertSrsState({ cardId, setId, isSuspended, ...srsState });
      });
    });
}

/** Writes nothing when no card is staged, so that start-up works on a full disk. */
export function deleteStagedCards(database: Database): void {
  if (countRows(database, stagedCards) === 0) return;
  database.delete(stagedSrsStates).run();
  database.delete(stagedCards).run();
}
