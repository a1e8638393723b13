import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { NOTE_FORMATS } from '@/lib/import/types';
import { GRADES, SRS_PHASES } from '@/lib/srs/types';

export const folders = sqliteTable('folders', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  sortIndex: integer('sort_index').notNull(),
  createdAt: integer('created_at').notNull(),
});

export const sets = sqliteTable(
  'sets',
  {
    id: text('id').primaryKey(),
    folderId: text('folder_id')
      .notNull()
      .references(() => folders.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    defaultFormat: text('default_format', { enum: NOTE_FORMATS }).notNull(),
    flockSize: integer('flock_size').notNull(),
    /** A card index instead of a chunk index, so that it stays valid when `flockSize` changes. */
    resumeCardIndex: integer('resume_card_index').notNull().default(0),
    lastStudiedAt: integer('last_studied_at'),
    /** A day key. */
    examDate: text('exam_date'),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [
    index('sets_by_folder').on(table.folderId),
    index('sets_by_last_studied').on(table.lastStudiedAt),
  ],
);

export const cards = sqliteTable(
  'cards',
  {
    id: text('id').primaryKey(),
    setId: text('set_id')
      .notNull()
      .references(() => sets.id, { onDelete: 'cascade' }),
    /** Ascending within a set. Deletions leave gaps. */
    position: integer('position').notNull(),
    /** A `studied` card waits to enter review. A `scheduled` card has a row in `srsStates`. */
    stage: text('stage', { enum: ['unstudied', 'studied', 'scheduled'] }).notNull(),
    /** When the card was first studied. */
    studiedAt: integer('studied_at'),
    /** Derived from `front` and `back` by `buildCardSearchText`. */
    searchText: text('search_text').notNull(),
    front: text('front').notNull(),
    back: text('back').notNull(),
    createdAt: integer('created_at').notNull(),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [
    index('cards_by_set').on(table.setId, table.position),
    index('cards_by_stage').on(table.stage, table.setId, table.position),
    index('cards_by_studied_at')
      .on(table.setId, table.studiedAt)
      .where(sql`${table.studiedAt} is not null`),
  ],
);

export const srsStates = sqliteTable(
  'srs_states',
  {
    cardId: text('card_id')
      .primaryKey()
      .references(() => cards.id, { onDelete: 'cascade' }),
    /** A copy of the card's `setId`, so that due counts need no join. */
    setId: text('set_id').notNull(),
    ease: real('ease').notNull(),
    intervalDays: real('interval_days').notNull(),
    reps: integer('reps').notNull(),
    lapses: integer('lapses').notNull(),
    dueAt: integer('due_at').notNull(),
    lastGrade: text('last_grade', { enum: GRADES }),
    state: text('state', { enum: SRS_PHASES }).notNull(),
  },
  (table) => [
    index('srs_states_by_due').on(table.dueAt),
    index('srs_states_by_set').on(table.setId, table.dueAt),
    index('srs_states_by_state').on(table.state),
  ],
);

export type Folder = typeof folders.$inferSelect;
export type CardSet = typeof sets.$inferSelect;
export type Card = typeof cards.$inferSelect;
