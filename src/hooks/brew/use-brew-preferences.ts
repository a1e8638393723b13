import { useSetting, useUpdateSettings } from '@/hooks/settings/use-settings';
import type { BrewPreferences } from '@/lib/brew/brew-preferences';

export function useBrewPreferences(): [
  BrewPreferences,
  (changes: Partial<BrewPreferences>) => void,
] {
  const preferences = useSetting('brew');
  const updateSettings = useUpdateSettings();
  return [preferences, (changes) => updateSettings({ brew: { ...preferences, ...changes } })];
}
