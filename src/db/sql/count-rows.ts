import { count, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';

export function countRows(database: Database, table: SQLiteTable, condition?: SQL): number {
  return database.select({ rowCount: count() }).from(table).where(condition).get()?.rowCount ?? 0;
}
