import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { Settings } from '@/lib/settings/settings';

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useRuntime().settingsStore, (state) => state.settings[key]);
}

/** The returned function reports whether the write succeeded. */
export function useUpdateSettings(): (changes: Partial<Settings>) => boolean {
  return useStore(useRuntime().settingsStore, (state) => state.updateSettings);
}
