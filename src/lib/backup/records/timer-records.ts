import * as v from 'valibot';

import { soundVolumesSchema } from '@/lib/ambience/volumes';
import {
  countSchema,
  createTextSchema,
  dayKeySchema,
  idSchema,
  mediaFileNameSchema,
  timestampSchema,
} from '@/lib/backup/value-schemas';
import { MAX_MIX_NAME_LENGTH } from '@/lib/limits';
import { MAX_BOOK_AUTHOR_LENGTH, MAX_BOOK_TITLE_LENGTH } from '@/lib/pacer/book';
import { PALETTE_IDS } from '@/lib/settings/settings';
import { pageSchema } from '@/lib/timer/pacer';
import {
  focusLabelSchema,
  focusMinutesSchema,
  minutesPerCueSchema,
  pagesPerCueSchema,
} from '@/lib/timer/timer-preferences';

const secondsByDaySchema = v.nullable(v.record(dayKeySchema, countSchema));

export const bookSchema = v.object({
  id: idSchema,
  title: createTextSchema(1, MAX_BOOK_TITLE_LENGTH),
  author: v.nullable(createTextSchema(1, MAX_BOOK_AUTHOR_LENGTH)),
  pageCount: v.nullable(pageSchema),
  coverFileName: v.nullable(mediaFileNameSchema),
  currentPage: pageSchema,
  pagesPerCue: pagesPerCueSchema,
  minutesPerCue: minutesPerCueSchema,
  createdAt: timestampSchema,
  lastOpenedAt: timestampSchema,
  finishedAt: v.nullable(timestampSchema),
});

export const readingSessionSchema = v.object({
  id: idSchema,
  bookId: v.nullable(idSchema),
  pagesPerCue: pagesPerCueSchema,
  minutesPerCue: minutesPerCueSchema,
  startedAt: timestampSchema,
  durationSec: countSchema,
  cues: countSchema,
  // Cues can advance the page past `MAX_PAGE`, which limits only typed input.
  startPage: countSchema,
  expectedPage: countSchema,
  actualPage: v.nullable(countSchema),
  secondsByDay: secondsByDaySchema,
});

export const focusSessionSchema = v.object({
  id: idSchema,
  label: focusLabelSchema,
  plannedMin: focusMinutesSchema,
  actualSec: countSchema,
  completed: v.boolean(),
  startedAt: timestampSchema,
  secondsByDay: secondsByDaySchema,
});

export const focusBirdSchema = v.object({
  id: idSchema,
  speciesId: v.picklist(PALETTE_IDS),
  dayKey: dayKeySchema,
  earnedAt: timestampSchema,
});

export const soundMixSchema = v.object({
  id: idSchema,
  name: createTextSchema(1, MAX_MIX_NAME_LENGTH),
  volumes: soundVolumesSchema,
  createdAt: timestampSchema,
});
