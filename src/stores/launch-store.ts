import { createStore, type StoreApi } from 'zustand/vanilla';

import { isDatabaseIntact } from '@/db/is-database-intact';
import type { Services } from '@/services/services';

import { startRuntime, type Runtime } from './runtime';

type LaunchState = {
  runtime: Runtime | null;
  /** The database is damaged, or could not be opened or migrated. */
  hasFailed: boolean;
  /** Starts a runtime in place of the current one. Never rejects. */
  launchApp: () => Promise<void>;
  /** Stops the runtime and sets `hasFailed` if the open database is damaged. */
  checkDatabase: () => void;
};

/** Holds the runtime outside React, so that timers survive Android recreating the activity. */
export type LaunchStore = StoreApi<LaunchState>;

export function createLaunchStore(services: Services): LaunchStore {
  let isLaunching = false;

  return createStore<LaunchState>((set, get) => ({
    runtime: null,
    hasFailed: false,
    async launchApp() {
      if (isLaunching) return;
      isLaunching = true;
      get().runtime?.lifecycle.dispose();
      set({ runtime: null });
      try {
        set({ runtime: await startRuntime(services), hasFailed: false });
      } catch (error) {
        services.logError(error);
        set({ hasFailed: true });
      } finally {
        isLaunching = false;
      }
    },
    checkDatabase() {
      const { runtime } = get();
      if (!runtime || isDatabaseIntact(runtime.database)) return;
      runtime.lifecycle.dispose();
      set({ runtime: null, hasFailed: true });
    },
  }));
}
