import * as v from 'valibot';

import { AMBIENCE_IDS, CUE_IDS } from '../sound/catalog';

const soundEntries = {
  cueId: v.picklist(CUE_IDS),
  ambienceId: v.nullable(v.picklist(AMBIENCE_IDS)),
};

export const pacerPreferencesSchema = v.object({
  pagesPerCue: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(10)),
  minutesPerCue: v.pipe(v.number(), v.minValue(0.5), v.maxValue(30)),
  ...soundEntries,
});
export type PacerPreferences = v.InferOutput<typeof pacerPreferencesSchema>;

export const focusPreferencesSchema = v.object({
  plannedMin: v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(180)),
  ...soundEntries,
});
export type FocusPreferences = v.InferOutput<typeof focusPreferencesSchema>;

export const DEFAULT_PACER_PREFERENCES: PacerPreferences = {
  pagesPerCue: 1,
  minutesPerCue: 2,
  cueId: 'soft_bell',
  ambienceId: null,
};

export const DEFAULT_FOCUS_PREFERENCES: FocusPreferences = {
  plannedMin: 25,
  cueId: 'chime',
  ambienceId: null,
};
