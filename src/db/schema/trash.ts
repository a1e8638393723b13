import { index, integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { cardColumns } from './columns/card-columns';
import { createFlagColumn } from './columns/column-types';
import { setColumns } from './columns/set-columns';
import { srsStateColumns } from './columns/srs-state-columns';
import { folderColumns } from './library';

/** One row per deletion. Deleted rows leave the library tables, so no query filters them out. */
export const trashEntries = sqliteTable('trash_entries', {
  id: text('id').primaryKey(),
  kind: text('kind', { enum: ['folder', 'set', 'cards'] }).notNull(),
  /** The folder's name, the set's name or the first card's prompt, which may be empty. */
  title: text('title').notNull(),
  /** The name of the containing folder or set; `null` for a folder. */
  parentName: text('parent_name'),
  cardCount: integer('card_count').notNull(),
  /** The library's card count before the deletion, which a restore may reach without Pro. */
  previousCardTotal: integer('previous_card_total').notNull(),
  deletedAt: integer('deleted_at').notNull(),
  /** The day key on which the entry was first found expired. */
  expiryObservedDate: text('expiry_observed_date'),
  /** Set only by version 2.0, which committed each batch of a restore. Start-up finishes it. */
  isRestoring: createFlagColumn('is_restoring'),
});

const entryId = text('entry_id')
  .notNull()
  .references(() => trashEntries.id, { onDelete: 'cascade' });

// An entry also holds copies of its ancestors, which a restore recreates if they no longer exist.
export const trashedFolders = sqliteTable(
  'trashed_folders',
  { entryId, id: text('id').notNull(), ...folderColumns },
  (table) => [primaryKey({ columns: [table.entryId, table.id] })],
);

export const trashedSets = sqliteTable(
  'trashed_sets',
  { entryId, id: text('id').notNull(), folderId: text('folder_id').notNull(), ...setColumns },
  (table) => [primaryKey({ columns: [table.entryId, table.id] })],
);

export const trashedCards = sqliteTable(
  'trashed_cards',
  { entryId, id: text('id').primaryKey(), setId: text('set_id').notNull(), ...cardColumns },
  (table) => [
    index('trashed_cards_by_entry').on(table.entryId),
    index('trashed_cards_by_set').on(table.setId, table.position),
  ],
);

export const trashedSrsStates = sqliteTable(
  'trashed_srs_states',
  { entryId, cardId: text('card_id').primaryKey(), ...srsStateColumns },
  (table) => [index('trashed_srs_states_by_entry').on(table.entryId)],
);
