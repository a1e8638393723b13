import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/**
 * Builds `column IN ids` with one bound variable. Unlike `inArray`, it has no limit on the length
 * of `ids`, and every length shares one cached statement.
 */
export function matchIds(column: SQLiteColumn, ids: readonly string[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(ids)}))`;
}
