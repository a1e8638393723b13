import { integer, text } from 'drizzle-orm/sqlite-core';

import { CARD_KINDS, type OcclusionBox } from '@/lib/cards/card-content';
import { MASTERY_LEVELS } from '@/lib/study/mastery';

import { createFlagColumn } from './column-types';

/** The columns of every table that holds cards, apart from their keys. */
export const cardColumns = {
  /** Ascending within a set. Deletions leave gaps. */
  position: integer('position').notNull(),
  /** A `studied` card waits to enter review. A `scheduled` card has a row in `srsStates`. */
  stage: text('stage', { enum: ['unstudied', 'studied', 'scheduled'] }).notNull(),
  /** When the card was first studied. */
  studiedAt: integer('studied_at'),
  /** Derived from the content by `buildCardSearchText`. */
  searchText: text('search_text').notNull(),
  front: text('front').notNull(),
  back: text('back').notNull(),
  createdAt: integer('created_at').notNull(),
  updatedAt: integer('updated_at').notNull(),

  kind: text('kind', { enum: CARD_KINDS }).notNull().default('basic'),
  /** Shared by siblings, each of which stores the whole content. `null` without siblings. */
  noteId: text('note_id'),
  variant: integer('variant').notNull().default(0),
  topic: text('topic').notNull().default(''),
  frontMedia: text('front_media', { mode: 'json' }).$type<string[]>().notNull().default([]),
  backMedia: text('back_media', { mode: 'json' }).$type<string[]>().notNull().default([]),
  occlusionBoxes: text('occlusion_boxes', { mode: 'json' })
    .$type<OcclusionBox[]>()
    .notNull()
    .default([]),
  /** The number of a verse, a list item or a part of a long text. */
  sequenceNumber: integer('sequence_number'),
  /** Identifies an Anki card across exports of its deck. */
  importKey: text('import_key'),

  masteryLevel: text('mastery_level', { enum: MASTERY_LEVELS }).notNull().default('new'),
  missBitmask: integer('miss_bitmask').notNull().default(0),
  isWeak: createFlagColumn('is_weak'),
  isStarred: createFlagColumn('is_starred'),
  isSuspended: createFlagColumn('is_suspended'),
  /** The session and the day key that last counted the card as studied. */
  lastSessionId: text('last_session_id'),
  lastStudiedDate: text('last_studied_date'),
};
