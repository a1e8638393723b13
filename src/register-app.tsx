import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { lazy, type ReactNode } from 'react';

import { DeferredRouter } from '@/components/shell/DeferredRouter';
import type { Services } from '@/services/services';
import { createLaunchStore, type LaunchStore } from '@/stores/launch-store';

import { AppRoot } from './AppRoot';

const AppRoutes = lazy(async () => ({ default: (await import('./deferred-roots')).AppRoutes }));
const RecoveryRoot = lazy(async () => ({
  default: (await import('./deferred-roots')).RecoveryRoot,
}));

type WrapApp = (app: ReactNode, launchStore: LaunchStore) => ReactNode;

/** Starts the app on the services of an entry point. `wrapApp` adds views around it. */
export function registerApp(createServices: () => Services, wrapApp: WrapApp = (app) => app): void {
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
