import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';

/** Returns a function that inserts one complete row into `table` through a reused statement. */
export function prepareInsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
): (row: Table['$inferSelect']) => void {
  const columnNames = Object.keys(getTableColumns(table));
  const placeholders = Object.fromEntries(columnNames.map((name) => [name, sql.placeholder(name)]));
  const statement = database.insert<SQLiteTable>(table).values(placeholders).prepare();
  return (row) => statement.run(row);
}
