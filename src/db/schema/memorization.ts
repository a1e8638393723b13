import { integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/**
 * The progress of one part, or of the joined parts from `firstCardId` to `lastCardId`. The cards
 * have no foreign keys, so that progress survives the trash.
 */
export const passageProgress = sqliteTable(
  'passage_progress',
  {
    firstCardId: text('first_card_id').notNull(),
    lastCardId: text('last_card_id').notNull(),
    /** From 0 to 1; `null` before the first complete recitation. */
    bestAccuracy: real('best_accuracy'),
    resumeWordIndex: integer('resume_word_index').notNull().default(0),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.firstCardId, table.lastCardId] })],
);
