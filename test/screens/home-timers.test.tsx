import { screen } from '@testing-library/react-native';

import { HOUR_MS, SECOND_MS } from '@/lib/time/units';

import { advanceTime, pressControl, runAndSettle, suspendApp } from '../actions/user-actions';
import { renderApp } from '../support/render-app';
import { PACER_PLAN } from '../support/timer-runtime';

/** Runs both timers and the mixer while their modules are hidden. */
async function renderHomeWithTimers() {
  const runtime = await renderApp({ settings: { enabledModules: ['study'] } });
  await runAndSettle(() => {
    runtime.pacerStore.getState().startPacer(PACER_PLAN);
    runtime.focusStore.getState().startFocus(25);
    runtime.mixerStore.getState().playMix({ fireplace: 0.5, rain: 0.5 });
  });
  await advanceTime(runtime.services, 5 * SECOND_MS);
  return runtime;
}

test.each(['Readrunner, Page 10 · 0:05', 'Focus, 24:55 left', 'Ambiance, Fireplace and rain'])(
  'shows "%s" for a hidden module',
  async (expectedName) => {
    await renderHomeWithTimers();

    expect(screen.getByRole('button', { name: expectedName })).toBeOnTheScreen();
  },
);

test.each([
  ['Readrunner', 'Paused on page 10'],
  ['Focus', 'Paused · 24:55 left'],
  ['Ambiance', 'Paused · Fireplace and rain'],
])('pauses %s', async (title, expectedStatus) => {
  await renderHomeWithTimers();

  await pressControl(`Pause ${title}`);

  expect(screen.getByText(expectedStatus)).toBeOnTheScreen();
});

test('shows an audio failure on the pacer row', async () => {
  const { services } = await renderHomeWithTimers();

  await runAndSettle(() => services.audio.emitEvent('failed'));

  expect(screen.getByRole('button', { name: 'Readrunner, Sound couldn’t play' })).toBeOnTheScreen();
});

test('announces a completed focus session', async () => {
  const { services } = await renderHomeWithTimers();

  await suspendApp(services, HOUR_MS);

  expect(screen.getByRole('button', { name: /^Focus complete/ })).toBeOnTheScreen();
});
