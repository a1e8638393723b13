import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';

import { bindJson } from './bind-json';

/**
 * Inserts `rows` in order, with one statement and one bound JSON array. Binding every column of
 * every row takes several times as long. A JSON column must hold an array or an object.
 */
export function insertRows<Table extends SQLiteTable>(
  database: Database,
  table: Table,
  rows: readonly Table['$inferInsert'][],
): void {
  if (rows.length === 0) return;
  const selection = Object.entries(getTableColumns(table)).map(([name, column]) => {
    const value = sql.raw(`value ->> '$.${name}'`);
    return column.default === undefined
      ? value
      : sql`coalesce(${value}, ${sql.param(column.default, column)})`;
  });
  // Materializing parses each row once instead of once per column.
  const query = sql`with parsed(value) as materialized (
      select jsonb(value) from json_each(${bindJson(rows)}))
    select ${sql.join(selection, sql`, `)} from parsed`;
  database.insert<SQLiteTable>(table).select(query).run();
}
