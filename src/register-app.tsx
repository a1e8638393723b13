import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Services } from '@/services/services';
import { createLaunchStore, type LaunchStore } from '@/stores/launch-store';

import { AppRoot } from './AppRoot';
import { AppRoutes } from './AppRoutes';

type WrapApp = (app: ReactNode, launchStore: LaunchStore) => ReactNode;

/** Starts the app on the services of an entry point. `wrapApp` adds views around it. */
export function registerApp(createServices: () => Services, wrapApp: WrapApp = (app) => app): void {
  const services = createServices();
  preventAutoHideAsync().catch(services.logError);
  const launchStore = createLaunchStore(services);
  void launchStore.getState().launchApp();

  registerRootComponent(() =>
    wrapApp(
      <AppRoot services={services} launchStore={launchStore}>
        <AppRoutes />
      </AppRoot>,
      launchStore,
    ),
  );
}
