import * as v from 'valibot';

import {
  countSchema,
  createTextSchema,
  dayKeySchema,
  idSchema,
  mediaFileNameSchema,
  timestampSchema,
} from '@/lib/backup/value-schemas';
import { CARD_KINDS } from '@/lib/cards/card-content';
import { NOTE_FORMATS } from '@/lib/import/types';
import {
  MAX_BACK_LENGTH,
  MAX_FOLDER_NAME_LENGTH,
  MAX_FRONT_LENGTH,
  MAX_SET_NAME_LENGTH,
  MAX_TOPIC_LENGTH,
} from '@/lib/limits';
import { createIntegerSchema, createRangeSchema } from '@/lib/number/range';
import { MAX_CHUNK_SIZE, MIN_CHUNK_SIZE } from '@/lib/study/chunks';
import { ANSWER_MODES, FULL_MISS_BITMASK, MASTERY_LEVELS } from '@/lib/study/mastery';

const MAX_LANGUAGE_TAG_LENGTH = 35;

const languageTagSchema = v.nullable(createTextSchema(1, MAX_LANGUAGE_TAG_LENGTH));
const fractionSchema = createRangeSchema({ min: 0, max: 1 });

export const folderSchema = v.object({
  id: idSchema,
  name: createTextSchema(1, MAX_FOLDER_NAME_LENGTH),
  sortIndex: countSchema,
  createdAt: timestampSchema,
});

export const setSchema = v.object({
  id: idSchema,
  folderId: idSchema,
  name: createTextSchema(1, MAX_SET_NAME_LENGTH),
  sortIndex: countSchema,
  defaultFormat: v.picklist(NOTE_FORMATS),
  flockSize: createIntegerSchema({ min: MIN_CHUNK_SIZE, max: MAX_CHUNK_SIZE }),
  resumeCardId: v.nullable(idSchema),
  resumeMode: v.picklist(ANSWER_MODES),
  lastStudiedAt: v.nullable(timestampSchema),
  examDate: v.nullable(dayKeySchema),
  examPlanStartDate: v.nullable(dayKeySchema),
  shouldHideAnswer: v.boolean(),
  shouldSwapSides: v.boolean(),
  isFlipMode: v.boolean(),
  isFirstLetterMode: v.boolean(),
  shouldShuffle: v.boolean(),
  hasReverseCards: v.boolean(),
  frontLanguage: languageTagSchema,
  backLanguage: languageTagSchema,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

const occlusionBoxSchema = v.object({
  variant: countSchema,
  x: fractionSchema,
  y: fractionSchema,
  width: fractionSchema,
  height: fractionSchema,
});

export const cardSchema = v.object({
  id: idSchema,
  setId: idSchema,
  position: countSchema,
  stage: v.picklist(['unstudied', 'studied', 'scheduled']),
  studiedAt: v.nullable(timestampSchema),
  front: createTextSchema(0, MAX_FRONT_LENGTH),
  back: createTextSchema(0, MAX_BACK_LENGTH),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  kind: v.picklist(CARD_KINDS),
  noteId: v.nullable(idSchema),
  variant: countSchema,
  topic: createTextSchema(0, MAX_TOPIC_LENGTH),
  frontMedia: v.array(mediaFileNameSchema),
  backMedia: v.array(mediaFileNameSchema),
  occlusionBoxes: v.array(occlusionBoxSchema),
  sequenceNumber: v.nullable(countSchema),
  importKey: v.nullable(v.string()),
  masteryLevel: v.picklist(MASTERY_LEVELS),
  missBitmask: createIntegerSchema({ min: 0, max: FULL_MISS_BITMASK }),
  isWeak: v.boolean(),
  isStarred: v.boolean(),
  isSuspended: v.boolean(),
  lastSessionId: v.nullable(idSchema),
  lastStudiedDate: v.nullable(dayKeySchema),
});
