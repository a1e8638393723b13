import { eq, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { trashedCards } from '@/db/schema/trash';
import { buildCardSearchText } from '@/lib/search/normalize-search-text';

/** Derives the `searchText` that version 1 did not store in the trash, and that SQL cannot build. */
export function backfillSearchText(database: Database): void {
  const { id, front, back, searchText } = trashedCards;
  const rows = database
    .select({ id, front, back })
    .from(trashedCards)
    .where(eq(searchText, ''))
    .all();
  const statement = database
    .update(trashedCards)
    .set({ searchText: sql`${sql.placeholder('searchText')}` })
    .where(eq(id, sql.placeholder('id')))
    .prepare();
  for (const row of rows) statement.run({ id: row.id, searchText: buildCardSearchText(row) });
}
