import { eq, sql } from 'drizzle-orm';

import { getNextPosition } from '@/db/cards/cards';
import { assertCardLimit } from '@/db/cards/insert-cards';
import type { Transaction } from '@/db/database';
import { cards, srsStates } from '@/db/schema/library';
import { stagedCards, stagedSrsStates } from '@/db/schema/staging';
import { copyRows } from '@/db/sql/copy-rows';
import { countRows } from '@/db/sql/count-rows';
import { listRowIds, matchRowIds } from '@/db/sql/row-ids';
import { countKnownCards, recordKnownCountChange } from '@/db/stats/known-counts';
import { scaleSteps, visitBatches, type Steps } from '@/lib/jobs/steps';

import { deleteStagedCards, type StagedSet } from './staged-cards';

function* copyStagedRows(
  transaction: Transaction,
  placeholderId: string,
  setId: string,
): Steps<void> {
  const { database } = transaction;
  const position = sql`${stagedCards.position} + ${getNextPosition(database, setId)}`;

  function copyCards(rowIds: number[]): void {
    const condition = matchRowIds(stagedCards, rowIds);
    const overrides = { setId, position };
    copyRows(database, { source: stagedCards, target: cards, condition, overrides });
    recordKnownCountChange(transaction, countKnownCards(database, stagedCards, condition));
  }

  function copySrsStates(rowIds: number[]): void {
    const condition = matchRowIds(stagedSrsStates, rowIds);
    const overrides = { setId };
    copyRows(database, { source: stagedSrsStates, target: srsStates, condition, overrides });
  }

  const cardRowIds = listRowIds(database, stagedCards, eq(stagedCards.setId, placeholderId));
  const srsRowIds = listRowIds(database, stagedSrsStates, eq(stagedSrsStates.setId, placeholderId));
  const cardFraction = cardRowIds.length / (cardRowIds.length + srsRowIds.length);
  yield* scaleSteps(visitBatches(cardRowIds, copyCards), 0, cardFraction);
  yield* scaleSteps(visitBatches(srsRowIds, copySrsStates), cardFraction, 1);
}

/**
 * Moves the staged cards into the library, and returns the identifier of each set.
 * @throws CardLimitError when the total would exceed `FREE_CARD_LIMIT` without Pro.
 */
export function* publishStagedSetsInSteps(
  transaction: Transaction,
  stagedSets: readonly StagedSet[],
): Steps<string[]> {
  const { database } = transaction;
  const cardTotal = countRows(database, stagedCards);
  assertCardLimit(transaction, cardTotal);

  const setIds: string[] = [];
  let fraction = 0;
  for (const { placeholderId, resolveSetId, cardCount } of stagedSets) {
    const setId = resolveSetId(transaction);
    const endFraction = fraction + cardCount / cardTotal;
    yield* scaleSteps(copyStagedRows(transaction, placeholderId, setId), fraction, endFraction);
    setIds.push(setId);
    fraction = endFraction;
  }
  deleteStagedCards(database);
  return setIds;
}
