import { act } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { AppRoot } from '@/AppRoot';
import { RecoveryRoot } from '@/components/shell/RecoveryRoot';
import { createLaunchStore } from '@/stores/launch-store';
import { getRouteRuntime } from '@/stores/route-runtime';

import { flushPromises, prepareDevice } from './test-runtime';

/** Launches the app on `services` and renders the real routes at `path`. */
export async function renderOnDevice(services, path = '/') {
  const launchStore = createLaunchStore(services);
  const { launchApp } = launchStore.getState();
  renderRouter('src/app', {
    initialUrl: path,
    wrapper: ({ children }) => (
      <AppRoot
        launchStore={launchStore}
        recovery={<RecoveryRoot services={services} onRetry={launchApp} />}
      >
        {children}
      </AppRoot>
    ),
  });
  // `renderRouter` installs new fake timers, so the runtime starts its own timers after it.
  await act(launchApp);
  await act(flushPromises);
  const { runtime } = launchStore.getState();
  return runtime && getRouteRuntime(runtime);
}

/** Renders a fresh app and returns its runtime. Takes `path` and the options of `prepareDevice`. */
export async function renderApp({ path, ...deviceOptions } = {}) {
  const { services } = await prepareDevice(deviceOptions);
  return renderOnDevice(services, path);
}
