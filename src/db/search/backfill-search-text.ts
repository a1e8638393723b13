import { eq, like, or, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards } from '@/db/schema/library';
import { trashedCards } from '@/db/schema/trash';
import { buildCardSearchText } from '@/lib/search/normalize-search-text';

/**
 * Rebuilds each `searchText` that version 1 stored differently, which SQL cannot do: it had none in
 * the trash, and it kept cloze marks and furigana brackets.
 */
export function backfillSearchText(database: Database): void {
  for (const table of [cards, trashedCards]) {
    const { id, topic, front, back, searchText } = table;
    const rows = database
      .select({ id, topic, front, back })
      .from(table)
      .where(or(eq(searchText, ''), like(searchText, '%{{%'), like(searchText, '%[%')))
      .all();
    const statement = database
      .update(table)
      .set({ searchText: sql`${sql.placeholder('searchText')}` })
      .where(eq(id, sql.placeholder('id')))
      .prepare();
    for (const row of rows) statement.run({ id: row.id, searchText: buildCardSearchText(row) });
  }
}
