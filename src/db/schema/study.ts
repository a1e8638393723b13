import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { GRADES } from '@/lib/srs/types';
import { ANSWER_MODES, ANSWER_RESULTS } from '@/lib/study/mastery';
import type { StudySelection } from '@/lib/study/study-selection';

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
  (table) => [index('study_sessions_by_set').on(table.setId, table.endedAt)],
);

/** At most one row: the unfinished selection that Continue opens in place of a set. */
export const selectionResumePoints = sqliteTable('selection_resume_points', {
  id: integer('id').primaryKey(),
  selection: text('selection', { mode: 'json' }).$type<StudySelection>().notNull(),
  /** The current batch in display order, split before the card on screen. */
  passedCardIds: text('passed_card_ids', { mode: 'json' }).$type<string[]>().notNull(),
  pendingCardIds: text('pending_card_ids', { mode: 'json' }).$type<string[]>().notNull(),
  /** The number of cards in later batches. */
  remainingCount: integer('remaining_count').notNull(),
});

/** One row per answer. `cardId` has no foreign key, so that the row outlives a deletion. */
export const answerLogs = sqliteTable(
  'answer_logs',
  {
    id: integer('id').primaryKey(),
    cardId: text('card_id').notNull(),
    answeredAt: integer('answered_at').notNull(),
    mode: text('mode', { enum: ANSWER_MODES }).notNull(),
    result: text('result', { enum: ANSWER_RESULTS }).notNull(),
    /** `null` outside review. */
    grade: text('grade', { enum: GRADES }),
    durationMs: integer('duration_ms').notNull(),
  },
  (table) => [index('answer_logs_by_card').on(table.cardId)],
);
