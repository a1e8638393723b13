import { screen } from '@testing-library/react-native';

import * as stepListModule from '@/components/brew/timer/BrewStepList';

import {
  advanceTime,
  doublePressControl,
  enterText,
  pressButtons,
  pressControl,
  runAndSettle,
  suspendApp,
} from '../actions/user-actions';
import { ESPRESSO_RECIPE, readBrewLogs, seedCoffeeTimer } from '../builders/brew-builders';
import { renderApp } from '../support/render-app';
import { revokePro } from '../support/timer-runtime';

function renderTimer(positionSec, options?) {
  return renderApp({
    isPro: true,
    path: '/brew/timer',
    seed: (transaction) => seedCoffeeTimer(transaction, positionSec),
    ...options,
  });
}

describe('readout', () => {
  test('counts down the current step', async () => {
    const { services } = await renderTimer(70);

    await advanceTime(services, 8000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:12');
  });

  test('ticks without re-rendering the step list', async () => {
    const renderSpy = jest.spyOn(stepListModule, 'BrewStepList');
    const { services } = await renderTimer(0);
    const initialRenderCount = renderSpy.mock.calls.length;

    await advanceTime(services, 10_000);

    expect(initialRenderCount).toBeGreaterThan(0);
    expect(renderSpy).toHaveBeenCalledTimes(initialRenderCount);
    renderSpy.mockRestore();
  });

  test('shows the current target after backgrounding', async () => {
    const { services } = await renderTimer(0);

    await suspendApp(services, 78_000);

    expect(screen.getByLabelText('Pour to 192 g')).toBeOnTheScreen();
  });

  test('does not count down while paused', async () => {
    const { services } = await renderTimer(5);

    await pressControl('Pause');
    await advanceTime(services, 10_000);

    expect(screen.getByRole('timer')).toHaveTextContent('0:40');
  });

  test('gives the next step its full time after a skip', async () => {
    await renderTimer(5);

    await pressControl('Skip step');

    expect(screen.getByRole('timer')).toHaveTextContent('0:25');
  });

  test('shows the target in grams under the ounce setting', async () => {
    await renderTimer(112, { settings: { units: 'oz' } });

    expect(screen.getByLabelText('Pour to 320 g')).toBeOnTheScreen();
  });

  test('goes back to the start of the previous step', async () => {
    await renderTimer(50);

    await pressControl('Previous step');

    expect(screen.getByRole('timer')).toHaveTextContent('0:45');
  });

  test('counts overtime after the last step', async () => {
    const { services } = await renderTimer(175);

    await advanceTime(services, 17_000);

    expect(screen.getByRole('timer')).toHaveTextContent('+0:12');
  });
});

describe('device', () => {
  test('keeps the screen awake while running', async () => {
    const { services } = await renderTimer(5);

    expect(services.device.keepAwakeTags.size).toBe(1);
  });

  test.each(['Pause', 'Finish'])('allows the screen timeout after %s', async (buttonName) => {
    const { services } = await renderTimer(150);

    await pressControl(buttonName);

    expect(services.device.keepAwakeTags.size).toBe(0);
  });

  test('turns the cue off', async () => {
    const { services } = await renderTimer(40);

    await pressControl('Turn the chime off');
    await advanceTime(services, 10_000);

    expect(services.audio.playedCueIds).toEqual([]);
  });

  test('explains denied notifications', async () => {
    await renderTimer(5, { configure: ({ notifier }) => (notifier.status = 'denied') });

    expect(screen.getByText(/^Notifications are off/)).toBeOnTheScreen();
  });
});

describe('leaving', () => {
  async function discardTimer() {
    const runtime = await renderTimer(50, { path: '/' });
    await pressButtons([/^V60,/, 'Close', 'Discard timer']);
    return runtime;
  }

  test('asks for confirmation', async () => {
    await renderTimer(50);

    await pressControl('Close');

    expect(screen.getByRole('heading', { name: 'Leave the timer?' })).toBeOnTheScreen();
  });

  test('shows a kept timer on Home, even with Brewed hidden', async () => {
    await renderTimer(50, { settings: { enabledModules: ['study'] } });
    await pressControl('Close');

    await pressControl('Keep timer and leave');

    expect(screen.getByRole('button', { name: 'V60, First pour · 0:20' })).toBeOnTheScreen();
  });

  test('clears a discarded timer', async () => {
    const { coffeeTimerStore } = await discardTimer();

    expect(coffeeTimerStore.getState().timer).toBeNull();
  });

  test('saves no brew log for a discarded timer', async () => {
    const runtime = await discardTimer();

    expect(readBrewLogs(runtime)).toEqual([]);
  });

  test('pauses from Home', async () => {
    await renderTimer(50, { path: '/' });

    await pressControl('Pause V60');

    expect(screen.getByText('Paused · 0:20')).toBeOnTheScreen();
  });

  test('opens Brewed when no timer exists', async () => {
    await renderApp({ isPro: true, path: '/brew/timer' });

    expect(screen.getByRole('heading', { name: 'Brewed' })).toBeOnTheScreen();
  });
});

describe('Finish', () => {
  test('logs a stopped shot with its time and weight', async () => {
    const runtime = await renderTimer(0, {
      seed: (transaction) => seedCoffeeTimer(transaction, 25, ESPRESSO_RECIPE),
    });
    await pressControl('Stop shot');
    await enterText('Shot weight', '38,5');

    await pressControl('Save');

    expect(readBrewLogs(runtime)).toMatchObject([{ durationSec: 25, yieldMl: 38.5 }]);
  });

  test('saves one log on a double tap', async () => {
    const runtime = await renderTimer(185);

    await doublePressControl('Finish');

    expect(readBrewLogs(runtime)).toHaveLength(1);
  });

  test('logs the brew after Pro lapses', async () => {
    const runtime = await renderTimer(185);
    await runAndSettle(() => revokePro(runtime));

    await pressControl('Finish');

    expect(readBrewLogs(runtime)).toHaveLength(1);
  });

  test('returns a lapsed user to Home instead of the Paywall', async () => {
    const runtime = await renderTimer(185, { path: '/' });
    await pressControl(/^Brewed/);
    await pressControl(/^V60, Overtime/);
    await runAndSettle(() => revokePro(runtime));

    await pressControl('Finish');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

test.each([
  ['/brew/log', 1],
  ['/brew', 0],
])('at %s, shows %i countdown chips for a running coffee', async (path, expectedCount) => {
  await renderApp({ isPro: true, path, seed: (transaction) => seedCoffeeTimer(transaction, 0) });

  expect(screen.queryAllByRole('button', { name: 'Coffee · 0:45' })).toHaveLength(expectedCount);
});
