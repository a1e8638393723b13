import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** At most one row, a `DataVersion`, by which local backups detect unchanged data. */
export const dataVersions = sqliteTable('data_versions', {
  id: integer('id').primaryKey(),
  generationId: text('generation_id').notNull(),
  commitCount: integer('commit_count').notNull(),
});
