import * as v from 'valibot';

export const brewPreferencesSchema = v.object({ isCueEnabled: v.boolean() });

export type BrewPreferences = v.InferOutput<typeof brewPreferencesSchema>;

export const DEFAULT_BREW_PREFERENCES: BrewPreferences = { isCueEnabled: true };
