import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';

import { bindJson } from './bind-json';
import { listValues } from './json-results';

/** Returns the `rowid` of each matching row, which identifies it within the current transaction. */
export function listRowIds(
  database: Database,
  table: SQLiteTable,
  condition: SQL | undefined,
  order: SQLiteColumn[] = [],
): number[] {
  const query = database
    .select({ rowId: sql`rowid` })
    .from(table)
    .where(condition);
  return listValues(database, query.orderBy(...order));
}

export function matchRowIds(table: SQLiteTable, rowIds: readonly number[]): SQL {
  return sql`${table}.rowid in (select value from json_each(${bindJson(rowIds)}))`;
}
