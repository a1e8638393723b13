import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { lazy, type ReactNode } from 'react';

import { DeferredRouter } from '@/components/shell/DeferredRouter';
import type { Services } from '@/services/services';
import { createLaunchStore, type LaunchStore } from '@/stores/launch-store';

import { AppRoot } from './AppRoot';

type Options = {
  createServices: () => Services;
  /**
   * Imports `deferred-roots`, or a module that extends it. An entry point must have only one such
   * module: Metro loads whatever two lazy modules share before the first frame of a web bundle.
   */
  importDeferredRoots: () => Promise<typeof import('./deferred-roots')>;
  /** Adds views around the app. */
  wrapApp?: (app: ReactNode, launchStore: LaunchStore) => ReactNode;
};

/** Starts the app on the services of an entry point. */
export function registerApp({
  createServices,
  importDeferredRoots,
  wrapApp = (app) => app,
}: Options): void {
  const AppRoutes = lazy(async () => ({ default: (await importDeferredRoots()).AppRoutes }));
  const RecoveryRoot = lazy(async () => ({ default: (await importDeferredRoots()).RecoveryRoot }));

  const services = createServices();
  preventAutoHideAsync().catch(services.logError);
  const launchStore = createLaunchStore(services);
  const { launchApp } = launchStore.getState();
  void launchApp();

  registerRootComponent(() =>
    wrapApp(
      <AppRoot
        launchStore={launchStore}
        recovery={<RecoveryRoot services={services} onRetry={launchApp} />}
      >
        <DeferredRouter>
          <AppRoutes />
        </DeferredRouter>
      </AppRoot>,
      launchStore,
    ),
  );
}
