import * as v from 'valibot';

import { AMBIENCE_IDS, CUE_IDS } from '@/lib/ambience/catalog';

import { createIntegerSchema, createRangeSchema } from '../number/range';
import type { NumberRange } from '../number/step-number';

/** The timers that have a cue and an ambience. Each is also a key of `Settings`. */
export type SessionTimerKind = 'pacer' | 'focus';

export const PAGES_PER_CUE_RANGE: NumberRange = { min: 1, max: 10, step: 1 };
export const MINUTES_PER_CUE_RANGE: NumberRange = { min: 0.5, max: 30, step: 0.5 };
export const FOCUS_MINUTES_RANGE: NumberRange = { min: 1, max: 180, step: 5 };

export const pagesPerCueSchema = createIntegerSchema(PAGES_PER_CUE_RANGE);
export const minutesPerCueSchema = createRangeSchema(MINUTES_PER_CUE_RANGE);
export const focusMinutesSchema = createIntegerSchema(FOCUS_MINUTES_RANGE);

const ambienceIdSchema = v.optional(v.nullable(v.picklist(AMBIENCE_IDS)), null);

export const pacerPreferencesSchema = v.object({
  pagesPerCue: v.optional(pagesPerCueSchema, 1),
  minutesPerCue: v.optional(minutesPerCueSchema, 2),
  cueId: v.optional(v.picklist(CUE_IDS), 'soft_bell'),
  ambienceId: ambienceIdSchema,
});

export const focusPreferencesSchema = v.object({
  plannedMin: v.optional(focusMinutesSchema, 25),
  cueId: v.optional(v.picklist(CUE_IDS), 'chime'),
  ambienceId: ambienceIdSchema,
});
