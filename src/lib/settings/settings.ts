import * as v from 'valibot';

import { soundVolumesSchema } from '@/lib/ambience/volumes';

import { brewPreferencesSchema, DEFAULT_BREW_PREFERENCES } from '../brew/brew-preferences';
import { DEFAULT_STUDY_OPTIONS, studyOptionsSchema } from '../study/study-options';
import {
  DEFAULT_FOCUS_PREFERENCES,
  DEFAULT_PACER_PREFERENCES,
  focusPreferencesSchema,
  pacerPreferencesSchema,
} from '../timer/timer-preferences';

export const MODULE_IDS = ['study', 'pacer', 'focus', 'ambience', 'brew'] as const;
export type ModuleId = (typeof MODULE_IDS)[number];

export const SCENE_IDS = ['aurora', 'mountains', 'forest', 'coast'] as const;
export type SceneId = (typeof SCENE_IDS)[number];

export const PALETTE_IDS = [
  'snowyOwl',
  'kingfisher',
  'cardinal',
  'goldfinch',
  'blueJay',
  'hummingbird',
] as const;
export type PaletteId = (typeof PALETTE_IDS)[number];

export const settingsSchema = v.object({
  themeId: v.picklist(SCENE_IDS),
  paletteId: v.picklist(PALETTE_IDS),
  enabledModules: v.pipe(v.array(v.picklist(MODULE_IDS)), v.minLength(1)),
  reminderTime: v.nullable(v.pipe(v.string(), v.isoTime())),
  roastMode: v.boolean(),
  units: v.picklist(['g_ml', 'oz']),
  soundVolumes: soundVolumesSchema,
  shouldMixWithOtherAudio: v.boolean(),
  studyOptions: studyOptionsSchema,
  pacer: pacerPreferencesSchema,
  focus: focusPreferencesSchema,
  brew: brewPreferencesSchema,
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  themeId: 'aurora',
  paletteId: 'snowyOwl',
  enabledModules: [...MODULE_IDS],
  reminderTime: null,
  roastMode: false,
  units: 'g_ml',
  soundVolumes: {},
  shouldMixWithOtherAudio: false,
  studyOptions: DEFAULT_STUDY_OPTIONS,
  pacer: DEFAULT_PACER_PREFERENCES,
  focus: DEFAULT_FOCUS_PREFERENCES,
  brew: DEFAULT_BREW_PREFERENCES,
};
