import { sql, type SQLWrapper } from 'drizzle-orm';

import type { Database } from '@/db/database';

/**
 * Returns the values of the one column that `query` selects, in its order. They arrive as one JSON
 * array, which for many rows is several times faster than a result row each.
 */
export function listValues<Value>(database: Database, query: SQLWrapper): Value[] {
  const [row] = database.all<{ json: string }>(
    sql`with selection(value) as ${query} select json_group_array(value) as json from selection`,
  );
  return JSON.parse(row?.json ?? '[]');
}
