import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';

/**
 * Returns a function that inserts one row into `table` through a reused statement. Use `insertRows`
 * unless an error must identify its row.
 */
export function prepareInsert<Table extends SQLiteTable>(
  database: Database,
  table: Table,
): (row: Table['$inferInsert']) => void {
  const columns = Object.entries(getTableColumns(table)).map(([name, column]) => ({
    name,
    column,
  }));
  // Wrapped in `sql`, a placeholder skips drizzle's slow type tests of each value, and its encoder.
  const placeholders = columns.map(({ name }) => [name, sql`${sql.placeholder(name)}`]);
  const statement = database
    .insert<SQLiteTable>(table)
    .values(Object.fromEntries(placeholders))
    .prepare();

  return (row: Record<string, unknown>) => {
    const driverValues: Record<string, unknown> = {};
    for (const { name, column } of columns) {
      const value = row[name] ?? column.default ?? null;
      driverValues[name] = value === null ? null : column.mapToDriverValue(value);
    }
    statement.run(driverValues);
  };
}
