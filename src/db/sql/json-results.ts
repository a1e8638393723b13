import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';

import type { Database } from '@/db/database';

// These functions read a result as one JSON array, in the order of its query. For hundreds of rows
// that is several times faster than converting each value in the driver and then in drizzle.

function readJsonArray<Item>(database: Database, query: SQL): Item[] {
  return JSON.parse(database.values<[string]>(query)[0]?.[0] ?? '[]');
}

/** Returns the values of the one column that `query` selects. */
export function listValues<Value>(database: Database, query: SQLWrapper): Value[] {
  return readJsonArray(
    database,
    sql`with selection(value) as ${query} select json_group_array(value) from selection`,
  );
}

function aggregateRows(columns: Record<string, SQLiteColumn>): SQL<string> {
  const fields = Object.entries(columns).map(([key, { name, dataType }]) =>
    dataType === 'json'
      ? sql`${key}, json(${sql.identifier(name)})`
      : sql`${key}, ${sql.identifier(name)}`,
  );
  return sql`json_group_array(json_object(${sql.join(fields, sql`, `)}))`;
}

/** Returns the rows of a `query` that selects `columns`, which hold text, numbers or JSON. */
export function listRows<Row>(
  database: Database,
  query: SQLWrapper,
  columns: Record<keyof NoInfer<Row>, SQLiteColumn>,
): Row[] {
  return readJsonArray(database, sql`select ${aggregateRows(columns)} from ${query}`);
}

type RowQuery<Row> = (placeholderValues: Record<string, unknown>) => Row[];

/** Like `listRows`, for a `query` with placeholders that runs many times. */
export function prepareRowQuery<Row>(
  database: Database,
  query: SQLWrapper,
  columns: Record<keyof NoInfer<Row>, SQLiteColumn>,
): RowQuery<Row> {
  const statement = database
    .select({ json: aggregateRows(columns) })
    .from(sql`${query}`)
    .prepare();
  return (placeholderValues) => JSON.parse(statement.get(placeholderValues)?.json ?? '[]');
}
