import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { SrsState } from '@/lib/srs/types';

import type { Card, CardSet, Folder } from './library';

/** The deleted rows and their ancestors, which a restore recreates if they no longer exist. */
export type TrashContents = {
  folders: Folder[];
  sets: CardSet[];
  cards: Omit<Card, 'searchText'>[];
  srsStates: SrsState[];
};

/** One row per deletion. Deleted rows leave the library tables, so no query filters them out. */
export const trashEntries = sqliteTable('trash_entries', {
  id: text('id').primaryKey(),
  kind: text('kind', { enum: ['folder', 'set', 'cards'] }).notNull(),
  /** The folder's name, the set's name or the first card's front. */
  title: text('title').notNull(),
  /** The name of the containing folder or set; `null` for a folder. */
  parentName: text('parent_name'),
  cardCount: integer('card_count').notNull(),
  /** The library's card count before the deletion, which a restore may reach without Pro. */
  previousCardTotal: integer('previous_card_total').notNull(),
  deletedAt: integer('deleted_at').notNull(),
  contents: text('contents', { mode: 'json' }).$type<TrashContents>().notNull(),
});
