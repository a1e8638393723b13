import * as v from 'valibot';

import { AMBIENCE_IDS, CUE_IDS } from '@/lib/ambience/catalog';

import { focusCycleSchema } from './focus-cycle';
import { createIntegerSchema, createRangeSchema } from '../number/range';
import type { NumberRange } from '../number/step-number';

/** The timers that have a cue and an ambience. Each is also a key of `Settings`. */
export const SESSION_TIMER_KINDS = ['pacer', 'focus'] as const;
export type SessionTimerKind = (typeof SESSION_TIMER_KINDS)[number];

export const MAX_FOCUS_LABEL_LENGTH = 40;
const DAILY_GOAL_MINUTES_RANGE = { min: 1, max: 720 };

export const PAGES_PER_CUE_RANGE: NumberRange = { min: 1, max: 10, step: 1 };
export const MINUTES_PER_CUE_RANGE: NumberRange = { min: 0.5, max: 30, step: 0.5 };
export const FOCUS_MINUTES_RANGE: NumberRange = { min: 1, max: 180, step: 5 };

export const pagesPerCueSchema = createIntegerSchema(PAGES_PER_CUE_RANGE);
export const minutesPerCueSchema = createRangeSchema(MINUTES_PER_CUE_RANGE);
export const focusMinutesSchema = createIntegerSchema(FOCUS_MINUTES_RANGE);

export const focusLabelSchema = v.nullable(
  v.pipe(v.string(), v.minLength(1), v.maxLength(MAX_FOCUS_LABEL_LENGTH)),
);

/** A timer plays one sound or one mix. A `mixId` whose mix was deleted plays nothing. */
const ambienceEntries = {
  ambienceId: v.optional(v.nullable(v.picklist(AMBIENCE_IDS)), null),
  mixId: v.optional(v.nullable(v.string()), null),
};

export const pacerPreferencesSchema = v.object({
  pagesPerCue: v.optional(pagesPerCueSchema, 1),
  minutesPerCue: v.optional(minutesPerCueSchema, 2),
  cueId: v.optional(v.picklist(CUE_IDS), 'soft_bell'),
  goalCueId: v.optional(v.nullable(v.picklist(CUE_IDS)), null),
  bookId: v.optional(v.nullable(v.string()), null),
  ...ambienceEntries,
});

export const focusPreferencesSchema = v.object({
  plannedMin: v.optional(focusMinutesSchema, 25),
  cueId: v.optional(v.picklist(CUE_IDS), 'chime'),
  label: v.optional(focusLabelSchema, null),
  dailyGoalMin: v.optional(v.nullable(createIntegerSchema(DAILY_GOAL_MINUTES_RANGE)), null),
  isCycleEnabled: v.optional(v.boolean(), false),
  cycle: v.optional(focusCycleSchema, {}),
  ...ambienceEntries,
});
