import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

/**
 * Returns the argument of `set` or `values` for a prepared statement. Each of `keys` gets a
 * placeholder of the same name, whose value is encoded for that column of `table`.
 */
export function createPlaceholders<Key extends string>(
  table: Record<NoInfer<Key>, SQLiteColumn>,
  keys: readonly Key[],
): Record<Key, SQL> {
  const entries = keys.map((key) => [key, sql`${sql.param(sql.placeholder(key), table[key])}`]);
  return Object.fromEntries(entries);
}
