import { count } from 'drizzle-orm';

import type { Database } from './database';
import { trashEntries } from './schema/trash';

export function countTrashEntries(database: Database): number {
  return database.select({ entryCount: count() }).from(trashEntries).get()?.entryCount ?? 0;
}
