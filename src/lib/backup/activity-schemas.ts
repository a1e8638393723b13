import * as v from 'valibot';

import {
  countSchema,
  createTextSchema,
  dayKeySchema,
  idSchema,
  signedCountSchema,
  timestampSchema,
} from './value-schemas';
import { coffeeRecipeSchema } from '../brew/recipe';
import { TASTES } from '../brew/tastes';
import { MAX_BREW_NOTE_LENGTH } from '../limits';
import { createIntegerSchema } from '../number/range';
import { focusPreferencesSchema, pacerPreferencesSchema } from '../timer/timer-preferences';

export const studySessionSchema = v.object({
  id: idSchema,
  setId: v.nullable(idSchema),
  kind: v.picklist(['study', 'srs']),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  cardsSeen: countSchema,
  answerCount: countSchema,
  correct: countSchema,
});

export const readingSessionSchema = v.object({
  id: idSchema,
  pagesPerCue: pacerPreferencesSchema.entries.pagesPerCue,
  minutesPerCue: pacerPreferencesSchema.entries.minutesPerCue,
  startedAt: timestampSchema,
  durationSec: countSchema,
  cues: countSchema,
  // Cues can advance the page past `MAX_PAGE`, which limits only typed input.
  startPage: countSchema,
  expectedPage: countSchema,
  actualPage: v.nullable(countSchema),
});

export const focusSessionSchema = v.object({
  id: idSchema,
  plannedMin: focusPreferencesSchema.entries.plannedMin,
  actualSec: countSchema,
  completed: v.boolean(),
  startedAt: timestampSchema,
});

export const dayActivitySchema = v.object({
  date: dayKeySchema,
  readingSec: countSchema,
  focusSec: countSchema,
  // Undoing a grade after a time zone change can subtract it from a day that never counted it.
  cardsStudied: signedCountSchema,
  newCardCount: signedCountSchema,
});

export const brewLogSchema = v.object({
  id: idSchema,
  ...coffeeRecipeSchema.entries,
  rating: v.nullable(createIntegerSchema({ min: 1, max: 5 })),
  taste: v.nullable(v.picklist(TASTES)),
  note: v.nullable(createTextSchema(0, MAX_BREW_NOTE_LENGTH)),
  brewedAt: timestampSchema,
  dayKey: dayKeySchema,
});
