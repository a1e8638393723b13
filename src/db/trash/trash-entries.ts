import { desc, eq, lte, sql } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { trashEntries } from '@/db/schema/trash';
import { countRows } from '@/db/sql/count-rows';
import { getExpiryCutoff } from '@/lib/trash/retention';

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

export function hasExpiredTrashEntries(database: Database, now: number): boolean {
  const expiredRows = database
    .select({ id: trashEntries.id })
    .from(trashEntries)
    .where(lte(trashEntries.deletedAt, getExpiryCutoff(now)))
    .limit(1)
    .all();
  return expiredRows.length > 0;
}

export function deleteExpiredTrashEntries({ database, now }: Transaction): void {
  database
    .delete(trashEntries)
    .where(lte(trashEntries.deletedAt, getExpiryCutoff(now)))
    .run();
}

export function deleteTrashEntry({ database }: Transaction, entryId: string): void {
  database.delete(trashEntries).where(eq(trashEntries.id, entryId)).run();
}

export function deleteAllTrashEntries({ database }: Transaction): void {
  database.delete(trashEntries).run();
}
