import { desc, eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { trashedCards, trashedSrsStates, trashEntries } from '@/db/schema/trash';
import { countRows } from '@/db/sql/count-rows';
import { matchBatch } from '@/db/sql/match-batch';

export type TrashEntry = typeof trashEntries.$inferSelect;

/** The result of a write that is limited to `maxCardCount`. Repeating the write continues it. */
export type BatchResult = { remainingCardCount: number };

export type TrashedBatch = { entryId: string; cardFilter: SQL; srsStateFilter: SQL };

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

/** Matches at most `maxCardCount` cards of `entryId`, and their review states. */
export function matchTrashedBatch(
  database: Database,
  entryId: string,
  maxCardCount: number,
): TrashedBatch {
  const cardFilter = matchBatch(
    database,
    trashedCards,
    eq(trashedCards.entryId, entryId),
    maxCardCount,
  );
  const cardIds = database.select({ id: trashedCards.id }).from(trashedCards).where(cardFilter);
  const srsStateFilter = matchBatch(
    database,
    trashedSrsStates,
    inArray(trashedSrsStates.cardId, cardIds),
    maxCardCount,
  );
  return { entryId, cardFilter, srsStateFilter };
}

export function deleteTrashedBatch(
  database: Database,
  { entryId, cardFilter, srsStateFilter }: TrashedBatch,
): BatchResult {
  database.delete(trashedSrsStates).where(srsStateFilter).run();
  database.delete(trashedCards).where(cardFilter).run();

  const cardCount = countRows(database, trashedCards, eq(trashedCards.entryId, entryId));
  database.update(trashEntries).set({ cardCount }).where(eq(trashEntries.id, entryId)).run();
  return { remainingCardCount: cardCount };
}
