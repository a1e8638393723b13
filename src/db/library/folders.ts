import { eq, max } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { folders, type Folder } from '@/db/schema/library';
import { replaceNulCharacters } from '@/db/sql/replace-nul-characters';
import { reorderIds, type ReorderDirection } from '@/lib/library/reorder-ids';

export function listFolders(database: Database): Folder[] {
  return database.select().from(folders).orderBy(folders.sortIndex).all();
}

export function findFolder(database: Database, folderId: string): Folder | undefined {
  return database.select().from(folders).where(eq(folders.id, folderId)).get();
}

/** Appends a folder to the library and returns its identifier. */
export function createFolder({ database, now, generateId }: Transaction, name: string): string {
  const id = generateId();
  const lastRow = database
    .select({ sortIndex: max(folders.sortIndex) })
    .from(folders)
    .get();
  const sortIndex = (lastRow?.sortIndex ?? -1) + 1;
  database
    .insert(folders)
    .values({ id, name: replaceNulCharacters(name), sortIndex, createdAt: now })
    .run();
  return id;
}

export function renameFolder({ database }: Transaction, folderId: string, name: string): void {
  database
    .update(folders)
    .set({ name: replaceNulCharacters(name) })
    .where(eq(folders.id, folderId))
    .run();
}

export function reorderFolder(
  { database }: Transaction,
  folderId: string,
  direction: ReorderDirection,
): void {
  const folderIds = listFolders(database).map((folder) => folder.id);
  reorderIds(folderIds, new Set([folderId]), direction).forEach((id, sortIndex) => {
    database.update(folders).set({ sortIndex }).where(eq(folders.id, id)).run();
  });
}
