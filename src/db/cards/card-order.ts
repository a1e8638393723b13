import { eq, sql } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { cards, srsStates } from '@/db/schema/library';
import { bindJson } from '@/db/sql/bind-json';
import { listValues } from '@/db/sql/json-results';
import { listRowIds, matchRowIds } from '@/db/sql/row-ids';
import { scaleSteps, visitBatches, type Steps } from '@/lib/jobs/steps';
import { reorderIds, type ReorderDirection } from '@/lib/library/reorder-ids';

import { getNextPosition, locateCardsInSteps, matchSrsStates } from './cards';

const LOOKUP_PROGRESS_FRACTION = 0.1;

type CardPosition = { rowId: number; position: number };

function writeCardPositions(database: Database, setId: string, positions: CardPosition[]): void {
  database
    .update(cards)
    .set({ setId, position: sql`value ->> 'position'` })
    .from(sql`json_each(${bindJson(positions)})`)
    .where(sql`${cards}.rowid = value ->> 'rowId'`)
    .run();
}

function appendCards(database: Database, rowIds: number[], setId: string): void {
  const firstPosition = getNextPosition(database, setId);
  const positions = rowIds.map((rowId, index) => ({ rowId, position: firstPosition + index }));
  writeCardPositions(database, setId, positions);
  const srsStateFilter = matchSrsStates(database, matchRowIds(cards, rowIds));
  database.update(srsStates).set({ setId }).where(srsStateFilter).run();
}

/** Appends `cardIds`, which belong to one set, to `targetSetId` with their order and review state. */
export function* moveCardsInSteps(
  { database }: Transaction,
  cardIds: readonly string[],
  targetSetId: string,
): Steps<void> {
  const lookup = locateCardsInSteps(database, cardIds);
  const locations = yield* scaleSteps(lookup, 0, LOOKUP_PROGRESS_FRACTION);
  const rowIds = locations.map(({ rowId }) => rowId);
  const move = visitBatches(rowIds, (batch) => appendCards(database, batch, targetSetId));
  yield* scaleSteps(move, LOOKUP_PROGRESS_FRACTION, 1);
}

function listPositions(database: Database, setId: string): number[] {
  const { position } = cards;
  const query = database.select({ position }).from(cards).where(eq(cards.setId, setId));
  return listValues(database, query.orderBy(position));
}

/**
 * Moves `cardIds` within `setId` and returns the new index of the first of them. Cards exchange
 * their existing positions, so the gaps that cards in the trash return to stay free.
 */
export function* reorderCardsInSteps(
  { database }: Transaction,
  setId: string,
  cardIds: readonly string[],
  direction: ReorderDirection,
): Steps<number> {
  const lookup = locateCardsInSteps(database, cardIds);
  const locations = yield* scaleSteps(lookup, 0, LOOKUP_PROGRESS_FRACTION);
  const selectedRowIds = new Set(locations.map(({ rowId }) => rowId));
  const rowIds = listRowIds(database, cards, eq(cards.setId, setId), [cards.position]);
  yield LOOKUP_PROGRESS_FRACTION;
  const positions = listPositions(database, setId);
  yield LOOKUP_PROGRESS_FRACTION;

  const orderedRowIds = reorderIds(rowIds, selectedRowIds, direction);
  const changedPositions = positions.flatMap((position, index) => {
    const rowId = orderedRowIds[index];
    return rowId === undefined || rowId === rowIds[index] ? [] : { rowId, position };
  });
  const update = visitBatches(changedPositions, (batch) =>
    writeCardPositions(database, setId, batch),
  );
  yield* scaleSteps(update, LOOKUP_PROGRESS_FRACTION, 1);
  return orderedRowIds.findIndex((rowId) => selectedRowIds.has(rowId));
}
