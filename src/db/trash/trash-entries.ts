import { desc, eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { trashedCards, trashEntries } from '@/db/schema/trash';
import { countRows } from '@/db/sql/count-rows';

export type TrashEntry = typeof trashEntries.$inferSelect;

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

/** Derives the `cardCount` of every entry from its rows. */
export function updateTrashCardCounts(database: Database): void {
  const cardCount = sql`(select count(*) from ${trashedCards}
    where ${trashedCards.entryId} = ${trashEntries.id})`;
  database.update(trashEntries).set({ cardCount }).run();
}
