import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';

type RowCopy = {
  source: SQLiteTable;
  target: SQLiteTable;
  condition?: SQL;
  /** Values or SQL expressions for columns of `target`. The others come from `source`. */
  overrides?: Record<string, unknown>;
};

/** Copies the rows of `source` that match `condition`, in insertion order, in one statement. */
export function copyRows(
  database: Database,
  { source, target, condition, overrides = {} }: RowCopy,
): void {
  const values = { ...getTableColumns(source), ...overrides };
  const selection = Object.keys(getTableColumns(target)).map((name) => sql`${values[name]}`);
  database
    .insert(target)
    .select(
      sql`select ${sql.join(selection, sql`, `)} from ${source}
        where ${condition ?? sql`true`} order by ${source}.rowid`,
    )
    .run();
}
