import * as v from 'valibot';

import { soundVolumesSchema } from '@/lib/ambience/volumes';

import { brewPreferencesSchema } from '../brew/brew-preferences';
import { UNIT_SYSTEMS } from '../brew/units';
import { examOptionsSchema } from '../practice-exam/exam-options';
import { DEFAULT_REMINDER_TIME } from '../reminders/reminder-time';
import { reviewPreferencesSchema } from '../srs/review-preferences';
import { focusPreferencesSchema, pacerPreferencesSchema } from '../timer/timer-preferences';

export const MODULE_IDS = ['study', 'pacer', 'focus', 'ambience', 'brew'] as const;
export type ModuleId = (typeof MODULE_IDS)[number];

export const SCENE_IDS = ['aurora', 'mountains', 'forest', 'coast'] as const;
export type SceneId = (typeof SCENE_IDS)[number];

const THEME_IDS = [...SCENE_IDS, 'plain'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export const PALETTE_IDS = [
  'snowyOwl',
  'kingfisher',
  'cardinal',
  'goldfinch',
  'blueJay',
  'hummingbird',
] as const;
export type PaletteId = (typeof PALETTE_IDS)[number];

/** Every field, nested ones too, has a default, so that stored settings survive a new field. */
export const settingsSchema = v.object({
  themeId: v.optional(v.picklist(THEME_IDS), 'aurora'),
  paletteId: v.optional(v.picklist(PALETTE_IDS), 'snowyOwl'),
  enabledModules: v.optional(v.pipe(v.array(v.picklist(MODULE_IDS)), v.minLength(1)), [
    ...MODULE_IDS,
  ]),
  reminderTime: v.optional(v.nullable(v.pipe(v.string(), v.isoTime())), null),
  /** The time that the reminder takes when it is switched on. */
  lastReminderTime: v.optional(v.pipe(v.string(), v.isoTime()), DEFAULT_REMINDER_TIME),
  roastMode: v.optional(v.boolean(), false),
  units: v.optional(v.picklist(UNIT_SYSTEMS), 'g_ml'),
  /** When `false`, an adaptive session asks for self-grading instead of a typed answer. */
  shouldTypeAnswers: v.optional(v.boolean(), true),
  practiceExam: v.optional(examOptionsSchema, {}),
  soundVolumes: v.optional(soundVolumesSchema, {}),
  shouldMixWithOtherAudio: v.optional(v.boolean(), false),
  review: v.optional(reviewPreferencesSchema, {}),
  pacer: v.optional(pacerPreferencesSchema, {}),
  focus: v.optional(focusPreferencesSchema, {}),
  brew: v.optional(brewPreferencesSchema, {}),
});

export type Settings = v.InferOutput<typeof settingsSchema>;

export const DEFAULT_SETTINGS = v.parse(settingsSchema, {});
