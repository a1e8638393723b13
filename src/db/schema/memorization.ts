import { integer, primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { HiddenPercent } from '@/lib/memorization/fade';
import { STAGES } from '@/lib/memorization/stages';

import { createFlagColumn } from './columns/column-types';

/**
 * The `PassageProgress` of one part, or of the joined parts from `firstCardId` to `lastCardId`. The
 * cards have no foreign keys, so that progress survives the trash.
 */
export const passageProgress = sqliteTable(
  'passage_progress',
  {
    firstCardId: text('first_card_id').notNull(),
    lastCardId: text('last_card_id').notNull(),
    checksum: integer('checksum').notNull().default(0),
    stage: text('stage', { enum: STAGES }).notNull().default('read'),
    hiddenPercent: integer('hidden_percent').$type<HiddenPercent>().notNull().default(0),
    resumeWordIndex: integer('resume_word_index').notNull().default(0),
    missedIndexes: text('missed_indexes', { mode: 'json' }).$type<number[]>().notNull().default([]),
    bestAccuracyPercent: integer('best_accuracy_percent'),
    isPassed: createFlagColumn('is_passed'),
    missCounts: text('miss_counts', { mode: 'json' }).$type<number[]>().notNull().default([]),
    recitedDate: text('recited_date'),
    updatedAt: integer('updated_at').notNull(),
  },
  (table) => [primaryKey({ columns: [table.firstCardId, table.lastCardId] })],
);
