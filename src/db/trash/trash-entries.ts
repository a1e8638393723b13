import { desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { trashedCards, trashedSrsStates, trashEntries } from '@/db/schema/trash';
import { countRows } from '@/db/sql/count-rows';

export type TrashEntry = typeof trashEntries.$inferSelect;

/** The result of a write that is limited to `maxCardCount`. Repeating the write continues it. */
export type BatchResult = { remainingCardCount: number };

export function countTrashEntries(database: Database): number {
  return countRows(database, trashEntries);
}

/** Returns the entries, newest first. */
export function listTrashEntries(database: Database): TrashEntry[] {
  return database
    .select()
    .from(trashEntries)
    .orderBy(desc(trashEntries.deletedAt), desc(sql`rowid`))
    .all();
}

export function findTrashEntry(database: Database, entryId: string): TrashEntry | undefined {
  return database.select().from(trashEntries).where(eq(trashEntries.id, entryId)).get();
}

export function listRestoringEntryIds(database: Database): string[] {
  const { id, isRestoring } = trashEntries;
  const rows = database.select({ id }).from(trashEntries).where(eq(isRestoring, true)).all();
  return rows.map((row) => row.id);
}

/** Deletes the cards of `entryId` that match `cardFilter`, with their review states. */
export function removeTrashedCards(
  database: Database,
  entryId: string,
  cardFilter: SQL,
): BatchResult {
  const cardIds = database.select({ id: trashedCards.id }).from(trashedCards).where(cardFilter);
  database.delete(trashedSrsStates).where(inArray(trashedSrsStates.cardId, cardIds)).run();
  database.delete(trashedCards).where(cardFilter).run();

  const cardCount = countRows(database, trashedCards, eq(trashedCards.entryId, entryId));
  database.update(trashEntries).set({ cardCount }).where(eq(trashEntries.id, entryId)).run();
  return { remainingCardCount: cardCount };
}
