import { integer, real, text } from 'drizzle-orm/sqlite-core';

import { GRADES, SRS_PHASES } from '@/lib/srs/types';

import { createFlagColumn } from './column-types';

/** The columns of every table that holds review states, apart from their keys. */
export const srsStateColumns = {
  /** `setId` and `isSuspended` are copies of the card's, so that due counts need no join. */
  setId: text('set_id').notNull(),
  isSuspended: createFlagColumn('is_suspended'),
  ease: real('ease').notNull(),
  intervalDays: real('interval_days').notNull(),
  reps: integer('reps').notNull(),
  lapses: integer('lapses').notNull(),
  dueAt: integer('due_at').notNull(),
  lastGrade: text('last_grade', { enum: GRADES }),
  state: text('state', { enum: SRS_PHASES }).notNull(),
  lastReviewedAt: integer('last_reviewed_at'),
  /** The FSRS memory state, or `null` when FSRS did not schedule the last review. */
  stability: real('stability'),
  difficulty: real('difficulty'),
};
