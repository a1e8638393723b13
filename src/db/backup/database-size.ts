import { sql } from 'drizzle-orm';

import type { Database } from '@/db/database';

/** Returns the size of a copy of `database`, which omits the free pages. */
export function getDatabaseSizeBytes(database: Database): number {
  const [row] = database.all<{ sizeBytes: number }>(
    sql`select (page_count - freelist_count) * page_size as sizeBytes
      from pragma_page_count, pragma_freelist_count, pragma_page_size`,
  );
  return row?.sizeBytes ?? 0;
}
