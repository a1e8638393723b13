import { integer, text } from 'drizzle-orm/sqlite-core';

import { NOTE_FORMATS } from '@/lib/import/types';
import { ANSWER_MODES } from '@/lib/study/mastery';

import { createFlagColumn } from './column-types';

/** The columns of `sets` and `trashedSets`, apart from their keys. */
export const setColumns = {
  name: text('name').notNull(),
  sortIndex: integer('sort_index').notNull().default(0),
  defaultFormat: text('default_format', { enum: NOTE_FORMATS }).notNull(),
  flockSize: integer('flock_size').notNull(),
  /** The card and the mode that Continue opens. The card may since have left the set. */
  resumeCardId: text('resume_card_id'),
  resumeMode: text('resume_mode', { enum: ANSWER_MODES }).notNull().default('study'),
  lastStudiedAt: integer('last_studied_at'),
  /** A day key. */
  examDate: text('exam_date'),
  /** The day key on which `examDate` was chosen. */
  examPlanStartDate: text('exam_plan_start_date'),
  shouldHideAnswer: createFlagColumn('should_hide_answer'),
  shouldSwapSides: createFlagColumn('should_swap_sides'),
  isFlipMode: createFlagColumn('is_flip_mode'),
  isFirstLetterMode: createFlagColumn('is_first_letter_mode'),
  shouldShuffle: createFlagColumn('should_shuffle'),
  hasReverseCards: createFlagColumn('has_reverse_cards'),
  /** BCP 47 tags for speech. */
  frontLanguage: text('front_language'),
  backLanguage: text('back_language'),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),
};
