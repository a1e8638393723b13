import { sql, type SQL } from 'drizzle-orm';
import { index, integer, sqliteTable, text, type SQLiteColumn } from 'drizzle-orm/sqlite-core';

import { cardColumns } from './columns/card-columns';
import { setColumns } from './columns/set-columns';
import { srsStateColumns } from './columns/srs-state-columns';

export const folderColumns = {
  name: text('name').notNull(),
  sortIndex: integer('sort_index').notNull(),
  createdAt: integer('created_at').notNull(),
};

export const folders = sqliteTable('folders', { id: text('id').primaryKey(), ...folderColumns });

export const sets = sqliteTable(
  'sets',
  {
    id: text('id').primaryKey(),
    folderId: text('folder_id')
      .notNull()
      .references(() => folders.id, { onDelete: 'cascade' }),
    ...setColumns,
  },
  (table) => [
    index('sets_by_folder').on(table.folderId),
    index('sets_by_last_studied').on(table.lastStudiedAt),
    index('sets_by_exam_date').on(table.examDate),
  ],
);

/** Matches a side that is short enough to be a typed answer. Only those sides are indexed. */
export function matchShortSide(column: SQLiteColumn): SQL {
  return sql`length(${column}) <= 40`;
}

export const cards = sqliteTable(
  'cards',
  {
    id: text('id').primaryKey(),
    setId: text('set_id')
      .notNull()
      .references(() => sets.id, { onDelete: 'cascade' }),
    ...cardColumns,
  },
  (table) => [
    index('cards_by_set').on(table.setId, table.position),
    index('cards_by_stage').on(table.stage, table.isSuspended, table.setId, table.position),
    index('cards_by_studied_at')
      .on(table.setId, table.studiedAt)
      .where(sql`${table.studiedAt} is not null`),
    index('cards_by_mastery').on(
      table.setId,
      table.isSuspended,
      table.masteryLevel,
      table.position,
    ),
    index('cards_by_weakness')
      .on(table.setId, table.position)
      .where(sql`${table.isWeak}`),
    index('cards_by_star')
      .on(table.setId, table.position)
      .where(sql`${table.isStarred}`),
    index('cards_by_short_front')
      .on(sql`lower("front")`, table.setId)
      .where(matchShortSide(table.front)),
    index('cards_by_short_back')
      .on(sql`lower("back")`, table.setId)
      .where(matchShortSide(table.back)),
    index('cards_by_note')
      .on(table.noteId)
      .where(sql`${table.noteId} is not null`),
    index('cards_by_import_key')
      .on(table.importKey)
      .where(sql`${table.importKey} is not null`),
  ],
);

export const srsStates = sqliteTable(
  'srs_states',
  {
    cardId: text('card_id')
      .primaryKey()
      .references(() => cards.id, { onDelete: 'cascade' }),
    ...srsStateColumns,
  },
  (table) => [
    index('srs_states_by_due').on(table.isSuspended, table.dueAt),
    index('srs_states_by_set').on(table.setId, table.isSuspended, table.dueAt),
    index('srs_states_by_state').on(table.state, table.isSuspended, table.dueAt),
  ],
);

export type Folder = typeof folders.$inferSelect;
export type CardSet = typeof sets.$inferSelect;
export type Card = typeof cards.$inferSelect;
