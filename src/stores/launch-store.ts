import { createStore, type StoreApi } from 'zustand/vanilla';

import { isDatabaseIntact } from '@/db/is-database-intact';
import type { Services } from '@/services/services';

import { startRuntime, type Runtime } from './runtime';

type LaunchState = {
  runtime: Runtime | null;
  /** The database is damaged or lost, or could not be opened or migrated. */
  hasFailed: boolean;
  /** Starts a runtime in place of the current one. Never rejects. */
  launchApp: () => Promise<void>;
  /** Stops the runtime and sets `hasFailed` if the open database is damaged. Never rejects. */
  checkDatabase: () => Promise<void>;
};

/** Holds the runtime outside React, so that timers survive Android recreating the activity. */
export type LaunchStore = StoreApi<LaunchState>;

export function createLaunchStore(services: Services): LaunchStore {
  let isLaunching = false;
  let hasReportedFailure = false;

  return createStore<LaunchState>((set, get) => {
    function enterRecovery(): void {
      hasReportedFailure = true;
      get().runtime?.lifecycle.dispose();
      set({ runtime: null, hasFailed: true });
    }

    return {
      runtime: null,
      hasFailed: false,
      async launchApp() {
        if (isLaunching) return;
        isLaunching = true;
        hasReportedFailure = false;
        get().runtime?.lifecycle.dispose();
        set({ runtime: null });
        try {
          const runtime = await startRuntime(services, enterRecovery);
          // A commit during start-up can already have hit a damaged page.
          if (hasReportedFailure) runtime.lifecycle.dispose();
          else set({ runtime, hasFailed: false });
        } catch (error) {
          services.logError(error);
          enterRecovery();
        } finally {
          isLaunching = false;
        }
      },
      async checkDatabase() {
        try {
          if (!(await isDatabaseIntact(services.databaseFile))) enterRecovery();
        } catch (error) {
          services.logError(error);
        }
      },
    };
  });
}
