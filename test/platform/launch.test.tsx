import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { lazy } from 'react';

import { AppRoot } from '@/AppRoot';
import { DeferredRouter } from '@/components/shell/DeferredRouter';
import { RouterMountReporter } from '@/components/shell/RouterMountReporter';
import { createLaunchStore } from '@/stores/launch-store';
import { startRuntime } from '@/stores/runtime';

import { fireButtonEvent, getButton, pressControl } from '../actions/user-actions';
import { flushPromises, prepareDevice } from '../support/test-runtime';

// The router must load after its testing library, which mocks expo-linking.
const { ExpoRoot } = jest.requireActual('expo-router');
const routeContext = getMockContext('src/app');

function TestRoutes() {
  return <ExpoRoot context={routeContext} wrapper={RouterMountReporter} />;
}

/** Launches the app as `registerApp` does, but loads the routes only at `mountRouter`. */
async function launchWithoutRouter(deviceOptions) {
  const { services } = await prepareDevice(deviceOptions);
  jest.useFakeTimers();
  const launchStore = createLaunchStore(services);
  let resolveRoutes;
  const routesModule = new Promise((resolve) => (resolveRoutes = resolve));
  const Routes = lazy(() => routesModule);
  render(
    <AppRoot launchStore={launchStore}>
      <DeferredRouter>
        <Routes />
      </DeferredRouter>
    </AppRoot>,
  );
  await act(launchStore.getState().launchApp);

  async function mountRouter() {
    await act(async () => resolveRoutes({ default: TestRoutes }));
    await act(flushPromises);
  }
  return { runtime: launchStore.getState().runtime, mountRouter };
}

async function startFocusInEarlierRun(services) {
  const { focusStore, lifecycle } = await startRuntime(services);
  focusStore.getState().startFocus(25);
  lifecycle.dispose();
}

function addLaunchLink(services) {
  services.device.hasLaunchLink = () => true;
}

function storeUnreferencedFile(services) {
  return services.mediaStorage.writeFile('a.jpg', Uint8Array.of(1));
}

describe('before the router mounts', () => {
  test('shows Home', async () => {
    await launchWithoutRouter();

    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  test('hides the splash screen', async () => {
    await launchWithoutRouter();

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  test('shows a running timer on Home', async () => {
    await launchWithoutRouter({ configure: startFocusInEarlierRun });

    expect(screen.getByText(/^25:00/)).toBeOnTheScreen();
  });

  test('pauses a running timer at once', async () => {
    const { runtime } = await launchWithoutRouter({ configure: startFocusInEarlierRun });

    await pressControl(/^Pause/);

    expect(runtime.focusStore.getState().session.stopwatch.resumedAt).toBeNull();
  });

  test('shows a playing sound on Home', async () => {
    const { runtime } = await launchWithoutRouter();

    await act(async () => runtime.mixerStore.getState().enableSound('rain'));

    expect(screen.getByRole('button', { name: 'Pause Ambiance' })).toBeOnTheScreen();
  });

  test('does not start the cleaning', async () => {
    const { runtime } = await launchWithoutRouter({ configure: storeUnreferencedFile });

    await act(flushPromises);

    expect(await runtime.services.mediaStorage.listFileNames()).toEqual(['a.jpg']);
  });

  test('keeps the splash screen when a link launched the app', async () => {
    await launchWithoutRouter({ configure: addLaunchLink });

    expect(hideSplashScreen).not.toHaveBeenCalled();
  });
});

describe('when the router mounts', () => {
  test('leaves one Home', async () => {
    const { mountRouter } = await launchWithoutRouter();

    await mountRouter();

    expect(screen.getAllByText('Good morning')).toHaveLength(1);
  });

  test('opens the tile that was pressed earlier', async () => {
    const { mountRouter } = await launchWithoutRouter();
    await pressControl(/^Study,/);

    await mountRouter();

    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  });

  test('opens only the last of two tiles that were pressed earlier', async () => {
    const { mountRouter } = await launchWithoutRouter();
    await pressControl(/^Focus,/);
    await pressControl(/^Study,/);
    await mountRouter();

    await pressControl('Back');

    expect(screen.getByText('Good morning')).toBeOnTheScreen();
  });

  test('keeps a pause that was pressed before a tile', async () => {
    const { mountRouter } = await launchWithoutRouter({ configure: startFocusInEarlierRun });
    await pressControl(/^Pause/);
    await pressControl(/^Study,/);
    await mountRouter();

    await pressControl('Back');

    expect(getButton(/^Resume/)).toBeOnTheScreen();
  });

  test('continues after a purchase to the locked tile that was pressed earlier', async () => {
    const { mountRouter } = await launchWithoutRouter();
    await pressControl(/^Brewed,/);
    await mountRouter();

    await pressControl(/^Buy/);

    expect(screen.getByRole('heading', { name: 'Brewed' })).toBeOnTheScreen();
  });

  test('starts the cleaning', async () => {
    const { runtime, mountRouter } = await launchWithoutRouter({
      configure: storeUnreferencedFile,
    });

    await mountRouter();

    expect(await runtime.services.mediaStorage.listFileNames()).toEqual([]);
  });

  test('hides the splash screen that a link kept', async () => {
    const { mountRouter } = await launchWithoutRouter({ configure: addLaunchLink });

    await mountRouter();

    expect(hideSplashScreen).toHaveBeenCalledTimes(1);
  });

  test('shows the crash screen if Home threw earlier', async () => {
    const consoleErrorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
    const { mountRouter } = await launchWithoutRouter({
      configure(services) {
        services.device.getLocale = () => {
          throw new Error('getLocale failed');
        };
      },
    });

    await mountRouter();
    consoleErrorSpy.mockRestore();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });
});

describe('when the router mounts during a touch', () => {
  let touchedTile;

  beforeEach(async () => {
    const { mountRouter } = await launchWithoutRouter();
    touchedTile = getButton(/^Study,/);
    await fireButtonEvent(/^Study,/, 'touchStart');
    await mountRouter();
  });

  test('opens the touched tile at its release', async () => {
    await act(async () => {
      fireEvent.press(touchedTile);
      fireEvent(touchedTile, 'touchEnd');
    });

    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  });

  test('replaces Home once the touch is cancelled', async () => {
    await fireButtonEvent(/^Study,/, 'touchCancel');

    await pressControl(/^Study,/);

    expect(screen.getByRole('heading', { name: 'Library' })).toBeOnTheScreen();
  });
});
