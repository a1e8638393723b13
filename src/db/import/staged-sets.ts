import { eq, sql } from 'drizzle-orm';

import { getNextPosition } from '@/db/cards/cards';
import { assertCardLimit } from '@/db/cards/insert-cards';
import type { Database, Transaction } from '@/db/database';
import { cards, srsStates } from '@/db/schema/library';
import { stagedCards, stagedSrsStates } from '@/db/schema/staging';
import { copyRows } from '@/db/sql/copy-rows';
import { countRows } from '@/db/sql/count-rows';
import { countKnownCards, recordKnownCountChange } from '@/db/stats/known-counts';

import { deleteStagedCards, type StagedSet } from './staged-cards';

function copyStagedRows(database: Database, placeholderId: string, setId: string): void {
  const position = sql`${stagedCards.position} + ${getNextPosition(database, setId)}`;
  copyRows(database, {
    source: stagedCards,
    target: cards,
    condition: eq(stagedCards.setId, placeholderId),
    overrides: { setId, position },
  });
  copyRows(database, {
    source: stagedSrsStates,
    target: srsStates,
    condition: eq(stagedSrsStates.setId, placeholderId),
    overrides: { setId },
  });
}

/**
 * Moves the staged cards into the library, and returns the identifier of each set.
 * @throws CardLimitError when the total would exceed `FREE_CARD_LIMIT` without Pro.
 */
export function publishStagedSets(
  transaction: Transaction,
  stagedSets: readonly StagedSet[],
): string[] {
  const { database } = transaction;
  assertCardLimit(transaction, countRows(database, stagedCards));
  const setIds = stagedSets.map(({ placeholderId, resolveSetId }) => {
    const setId = resolveSetId(transaction);
    copyStagedRows(database, placeholderId, setId);
    return setId;
  });
  recordKnownCountChange(transaction, countKnownCards(database, stagedCards));
  deleteStagedCards(database);
  return setIds;
}
