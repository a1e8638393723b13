import { eq, sql } from 'drizzle-orm';

import { getNextPosition, listCardPositions } from '@/db/cards/cards';
import type { Database, Transaction } from '@/db/database';
import { cards, srsStates, type Card } from '@/db/schema/library';
import { matchIds } from '@/db/sql/match-ids';
import { reorderIds, type ReorderDirection } from '@/lib/library/reorder-ids';

function writeCardPositions(
  database: Database,
  setId: string,
  rows: Pick<Card, 'id' | 'position'>[],
): void {
  const statement = database
    .update(cards)
    .set({ setId, position: sql`${sql.placeholder('position')}` })
    .where(eq(cards.id, sql.placeholder('id')))
    .prepare();
  for (const row of rows) statement.run(row);
}

/** Appends `cardIds`, which belong to one set, to `targetSetId` with their order and review state. */
export function moveCards(
  { database }: Transaction,
  cardIds: readonly string[],
  targetSetId: string,
): void {
  const firstPosition = getNextPosition(database, targetSetId);
  const rows = database
    .select({ id: cards.id })
    .from(cards)
    .where(matchIds(cards.id, cardIds))
    .orderBy(cards.position)
    .all()
    .map(({ id }, index) => ({ id, position: firstPosition + index }));
  writeCardPositions(database, targetSetId, rows);
  database
    .update(srsStates)
    .set({ setId: targetSetId })
    .where(matchIds(srsStates.cardId, cardIds))
    .run();
}

/**
 * Moves `cardIds` within `setId` and returns the new index of the first of them. Cards exchange
 * their existing positions, so the gaps that cards in the trash return to stay free.
 */
export function reorderCards(
  { database }: Transaction,
  setId: string,
  cardIds: ReadonlySet<string>,
  direction: ReorderDirection,
): number {
  const rows = listCardPositions(database, setId);
  const orderedIds = reorderIds(
    rows.map((row) => row.id),
    cardIds,
    direction,
  );
  const changedRows = orderedIds.flatMap((id, index) => {
    const replacedRow = rows[index];
    return replacedRow && replacedRow.id !== id ? [{ id, position: replacedRow.position }] : [];
  });
  writeCardPositions(database, setId, changedRows);
  return orderedIds.findIndex((id) => cardIds.has(id));
}
