import { sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';

/**
 * Narrows `condition` to at most `maxRowCount` rows of `table`. The rows are chosen now, so that a
 * copy and the deletion after it match the same ones.
 */
export function matchBatch(
  database: Database,
  table: SQLiteTable,
  condition: SQL,
  maxRowCount: number,
): SQL {
  if (maxRowCount === Infinity) return condition;
  const [row] = database.all<{ rowIds: string }>(
    sql`select json_group_array(row_id) as rowIds
      from (select rowid as row_id from ${table} where ${condition} limit ${maxRowCount})`,
  );
  return sql`${table}.rowid in (select value from json_each(${row?.rowIds}))`;
}
