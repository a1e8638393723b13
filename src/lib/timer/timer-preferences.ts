import * as v from 'valibot';

import { AMBIENCE_IDS, CUE_IDS } from '@/lib/ambience/catalog';

import { createIntegerSchema, createRangeSchema } from '../number/range';
import type { NumberRange } from '../number/step-number';

/** The timers that have a cue and an ambience. Each is also a key of `Settings`. */
export type SessionTimerKind = 'pacer' | 'focus';

export const PAGES_PER_CUE_RANGE: NumberRange = { min: 1, max: 10, step: 1 };
export const MINUTES_PER_CUE_RANGE: NumberRange = { min: 0.5, max: 30, step: 0.5 };
export const FOCUS_MINUTES_RANGE: NumberRange = { min: 1, max: 180, step: 5 };

const soundEntries = {
  cueId: v.picklist(CUE_IDS),
  ambienceId: v.nullable(v.picklist(AMBIENCE_IDS)),
};

export const pacerPreferencesSchema = v.object({
  pagesPerCue: createIntegerSchema(PAGES_PER_CUE_RANGE),
  minutesPerCue: createRangeSchema(MINUTES_PER_CUE_RANGE),
  ...soundEntries,
});

export const focusPreferencesSchema = v.object({
  plannedMin: createIntegerSchema(FOCUS_MINUTES_RANGE),
  ...soundEntries,
});

export const DEFAULT_PACER_PREFERENCES: v.InferOutput<typeof pacerPreferencesSchema> = {
  pagesPerCue: 1,
  minutesPerCue: 2,
  cueId: 'soft_bell',
  ambienceId: null,
};

export const DEFAULT_FOCUS_PREFERENCES: v.InferOutput<typeof focusPreferencesSchema> = {
  plannedMin: 25,
  cueId: 'chime',
  ambienceId: null,
};
