import { max } from 'drizzle-orm';

import type { Database, Transaction } from './database';
import { folders, type Folder } from './schema/library';

export function listFolders(database: Database): Folder[] {
  return database.select().from(folders).orderBy(folders.sortIndex).all();
}

/** Appends a folder to the library and returns its identifier. */
export function createFolder({ database, now, generateId }: Transaction, name: string): string {
  const id = generateId();
  const lastRow = database
    .select({ sortIndex: max(folders.sortIndex) })
    .from(folders)
    .get();
  const sortIndex = (lastRow?.sortIndex ?? -1) + 1;
  database.insert(folders).values({ id, name, sortIndex, createdAt: now }).run();
  return id;
}
