import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** The score of each finished practice exam. */
export const practiceExams = sqliteTable(
  'practice_exams',
  {
    id: text('id').primaryKey(),
    /** A set or a folder. It has no foreign key, so that scores survive the trash. */
    scopeId: text('scope_id').notNull(),
    questionCount: integer('question_count').notNull(),
    correctCount: integer('correct_count').notNull(),
    durationSec: integer('duration_sec').notNull(),
    finishedAt: integer('finished_at').notNull(),
  },
  (table) => [index('practice_exams_by_scope').on(table.scopeId, table.finishedAt)],
);
