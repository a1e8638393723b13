import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database } from '@/db/database';
import { readSettings, writeSettings } from '@/db/settings/settings';
import type { Settings } from '@/lib/settings/settings';

import type { Committer } from './commit';

type SettingsState = {
  settings: Settings;
  /** Returns `false`, leaving `settings` unchanged, when the write fails. */
  updateSettings: (changes: Partial<Settings>) => boolean;
  /** Rereads `settings` after another transaction has written them. */
  reloadSettings: () => void;
};

export type SettingsStore = StoreApi<SettingsState>;

export function createSettingsStore(
  database: Database,
  commit: Committer['commit'],
): SettingsStore {
  return createStore<SettingsState>((set, get) => ({
    settings: readSettings(database),
    updateSettings(changes) {
      const { isCommitted } = commit((transaction) => writeSettings(transaction, changes));
      if (isCommitted) set({ settings: { ...get().settings, ...changes } });
      return isCommitted;
    },
    reloadSettings: () => set({ settings: readSettings(database) }),
  }));
}
