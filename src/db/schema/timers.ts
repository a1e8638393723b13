import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { PaletteId } from '@/lib/settings/settings';
import type { SecondsByDay } from '@/lib/timer/seconds-by-day';

export const books = sqliteTable(
  'books',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    author: text('author'),
    pageCount: integer('page_count'),
    /** A file name in `MediaStorage`. */
    coverFileName: text('cover_file_name'),
    currentPage: integer('current_page').notNull(),
    pagesPerCue: integer('pages_per_cue').notNull(),
    minutesPerCue: real('minutes_per_cue').notNull(),
    createdAt: integer('created_at').notNull(),
    /** When the book was added or last read. */
    lastOpenedAt: integer('last_opened_at').notNull(),
    finishedAt: integer('finished_at'),
  },
  (table) => [index('books_by_shelf').on(table.finishedAt, table.lastOpenedAt)],
);

export const readingSessions = sqliteTable(
  'reading_sessions',
  {
    id: text('id').primaryKey(),
    bookId: text('book_id').references(() => books.id, { onDelete: 'set null' }),
    pagesPerCue: integer('pages_per_cue').notNull(),
    minutesPerCue: real('minutes_per_cue').notNull(),
    startedAt: integer('started_at').notNull(),
    durationSec: integer('duration_sec').notNull(),
    cues: integer('cues').notNull(),
    startPage: integer('start_page').notNull(),
    expectedPage: integer('expected_page').notNull(),
    actualPage: integer('actual_page'),
    /** `null` for a session of format version 1. */
    secondsByDay: text('seconds_by_day', { mode: 'json' }).$type<SecondsByDay>(),
  },
  (table) => [
    index('reading_sessions_by_start').on(table.startedAt),
    index('reading_sessions_by_book').on(table.bookId, table.startedAt),
  ],
);

export const focusSessions = sqliteTable(
  'focus_sessions',
  {
    id: text('id').primaryKey(),
    label: text('label'),
    plannedMin: integer('planned_min').notNull(),
    actualSec: integer('actual_sec').notNull(),
    completed: integer('completed', { mode: 'boolean' }).notNull(),
    startedAt: integer('started_at').notNull(),
    /** `null` for a session of format version 1. */
    secondsByDay: text('seconds_by_day', { mode: 'json' }).$type<SecondsByDay>(),
  },
  (table) => [index('focus_sessions_by_start').on(table.startedAt)],
);

export const focusBirds = sqliteTable(
  'focus_birds',
  {
    /** The identifier of the completed session. No foreign key: the bird outlives the session. */
    id: text('id').primaryKey(),
    speciesId: text('species_id').$type<PaletteId>().notNull(),
    dayKey: text('day_key').notNull(),
    earnedAt: integer('earned_at').notNull(),
  },
  (table) => [index('focus_birds_by_day').on(table.dayKey, table.earnedAt)],
);
