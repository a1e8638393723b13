import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** One row per field of the unsaved `ImportDraft`. Backups leave it out. */
export const importDraftEntries = sqliteTable('import_draft_entries', {
  key: text('key').primaryKey(),
  json: text('json').notNull(),
});
