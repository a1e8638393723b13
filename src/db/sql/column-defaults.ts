import { getTableColumns } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

/** Maps each optional column of `table` to its default value, or to `null` if it has none. */
export function getColumnDefaults(table: SQLiteTable): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(getTableColumns(table))
      .filter(([, column]) => column.hasDefault || !column.notNull)
      .map(([name, column]) => [name, column.default ?? null]),
  );
}
