import type { BrewPreferences } from '@/lib/brew/brew-preferences';

import { useSetting, useUpdateSettings } from './use-settings';

export function useBrewPreferences(): [
  BrewPreferences,
  (changes: Partial<BrewPreferences>) => void,
] {
  const preferences = useSetting('brew');
  const updateSettings = useUpdateSettings();
  return [preferences, (changes) => updateSettings({ brew: { ...preferences, ...changes } })];
}
