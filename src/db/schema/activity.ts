import { index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { sets } from './library';

export const studySessions = sqliteTable(
  'study_sessions',
  {
    id: text('id').primaryKey(),
    setId: text('set_id').references(() => sets.id, { onDelete: 'set null' }),
    kind: text('kind', { enum: ['study', 'srs'] }).notNull(),
    startedAt: integer('started_at').notNull(),
    endedAt: integer('ended_at').notNull(),
    /** Distinct cards. */
    cardsSeen: integer('cards_seen').notNull(),
    /** Marks or grades given, of which `correct` counts the successful ones. */
    answerCount: integer('answer_count').notNull(),
    correct: integer('correct').notNull(),
  },
  (table) => [index('study_sessions_by_set').on(table.setId)],
);

export const readingSessions = sqliteTable(
  'reading_sessions',
  {
    id: text('id').primaryKey(),
    pagesPerCue: integer('pages_per_cue').notNull(),
    minutesPerCue: real('minutes_per_cue').notNull(),
    startedAt: integer('started_at').notNull(),
    durationSec: integer('duration_sec').notNull(),
    cues: integer('cues').notNull(),
    startPage: integer('start_page').notNull(),
    expectedPage: integer('expected_page').notNull(),
    actualPage: integer('actual_page'),
  },
  (table) => [index('reading_sessions_by_start').on(table.startedAt)],
);

export const focusSessions = sqliteTable('focus_sessions', {
  id: text('id').primaryKey(),
  plannedMin: integer('planned_min').notNull(),
  actualSec: integer('actual_sec').notNull(),
  completed: integer('completed', { mode: 'boolean' }).notNull(),
  startedAt: integer('started_at').notNull(),
});

export const dayActivities = sqliteTable('day_activities', {
  /** A day key. */
  date: text('date').primaryKey(),
  cardsStudied: integer('cards_studied').notNull().default(0),
  readingSec: integer('reading_sec').notNull().default(0),
  focusSec: integer('focus_sec').notNull().default(0),
  /** Cards counted toward this day's limit on new cards in review. */
  newCardCount: integer('new_card_count').notNull().default(0),
});
