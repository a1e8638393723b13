import { writeRunningTimer } from '@/db/timers/running-timers';
import { DAY_MS, HOUR_MS } from '@/lib/time/units';
import { getCurrentPositionMs } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';
import { finishBrew } from '@/stores/brew/coffee-timer';

import {
  ESPRESSO_RECIPE,
  GREEN_TEA_RECIPE,
  readBrewLogs,
  seedCoffeeTimer,
  seedTeaTimer,
  V60_RECIPE,
} from '../../../test/builders/brew-builders';
import { advanceSeconds, startBrewRuntime } from '../../../test/support/brew-runtime';
import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';

function getTimer({ coffeeTimerStore }) {
  return coffeeTimerStore.getState().timer;
}

describe('steps', () => {
  test.each([
    [2, -1],
    [3, 0],
    [47, 0],
    [48, 1],
    [183, 6],
  ])('after %d seconds is at step %d', async (elapsedSec, expectedIndex) => {
    const runtime = await startBrewRuntime();

    advanceSeconds(runtime, elapsedSec);

    expect(getTimer(runtime).stepIndex).toBe(expectedIndex);
  });

  test('excludes paused time', async () => {
    const runtime = await startBrewRuntime();

    runtime.coffeeTimerStore.getState().pauseTimer();
    advanceSeconds(runtime, 600);
    runtime.coffeeTimerStore.getState().resumeTimer();
    advanceSeconds(runtime, 48);

    expect(getTimer(runtime).stepIndex).toBe(1);
  });

  test('skips a step once for two requests', async () => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 10);

    runtime.coffeeTimerStore.getState().skipStep(0);
    runtime.coffeeTimerStore.getState().skipStep(0);

    expect(getTimer(runtime).stepIndex).toBe(1);
  });

  test('keeps the running timer on a second start', async () => {
    const runtime = await startBrewRuntime();

    runtime.coffeeTimerStore.getState().startTimer(ESPRESSO_RECIPE);

    expect(getTimer(runtime).plan.methodId).toBe('v60');
  });

  test('keeps its progress when the clock is set back', async () => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 48);

    runtime.services.device.setForeground(false);
    runtime.services.clock.advance(-HOUR_MS);
    runtime.services.device.setForeground(true);
    advanceSeconds(runtime, 25);

    expect(getTimer(runtime).stepIndex).toBe(2);
  });
});

describe('changing a step', () => {
  function getPositionSec(runtime) {
    return getCurrentPositionMs(getTimer(runtime), runtime.services.clock.now()) / 1000;
  }

  test('goes back to the start of the previous step', async () => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 80);

    runtime.coffeeTimerStore.getState().rewindStep(2);

    expect(getPositionSec(runtime)).toBe(45);
  });

  test('does not go back from the first step', async () => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 13);

    runtime.coffeeTimerStore.getState().rewindStep(0);

    expect(getPositionSec(runtime)).toBe(10);
  });

  test.each([
    [5000, 50_000],
    [-5000, 40_000],
    [-60_000, 10_000],
  ])('a change of %i ms after 10 seconds makes the step %i ms', async (changeMs, expectedMs) => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 13);

    runtime.coffeeTimerStore.getState().adjustStep(0, changeMs);

    expect(getTimer(runtime).timeline.stepDurationsMs[0]).toBe(expectedMs);
  });

  test('restores its own step durations after a killed process', async () => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 13);
    runtime.coffeeTimerStore.getState().adjustStep(0, 5000);

    const restartedRuntime = await restartRuntime(runtime);

    expect(getTimer(restartedRuntime).timeline.stepDurationsMs[0]).toBe(50_000);
  });

  test('is no longer paused after the last step ends early', async () => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 130);
    runtime.coffeeTimerStore.getState().pauseTimer();

    runtime.coffeeTimerStore.getState().skipStep(5);

    expect(isStopwatchRunning(getTimer(runtime).stopwatch)).toBe(true);
  });
});

describe('ending', () => {
  test('saves one log for two finishes', async () => {
    const runtime = await startBrewRuntime();

    finishBrew(runtime.coffeeTimerStore);
    finishBrew(runtime.coffeeTimerStore);

    expect(readBrewLogs(runtime)).toMatchObject([V60_RECIPE]);
  });

  test('logs a brew finished 2 days later on its start day', async () => {
    const runtime = await startBrewRuntime();
    runtime.services.clock.advance(2 * DAY_MS);

    finishBrew(runtime.coffeeTimerStore);

    expect(readBrewLogs(runtime)).toMatchObject([{ dayKey: '2027-03-01' }]);
  });

  test('saves no log during overtime', async () => {
    const runtime = await startBrewRuntime();

    advanceSeconds(runtime, 600);

    expect(readBrewLogs(runtime)).toEqual([]);
  });
});

describe('after a killed process', () => {
  test('returns at the current step', async () => {
    const runtime = await restartRuntime(await startBrewRuntime(), 80_000);

    expect(getTimer(runtime).stepIndex).toBe(2);
  });

  test('does not restore a finished timer', async () => {
    const runtime = await startBrewRuntime();
    finishBrew(runtime.coffeeTimerStore);

    expect(getTimer(await restartRuntime(runtime))).toBeNull();
  });

  test('keeps its progress when the clock was set back', async () => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 90);
    runtime.services.device.setForeground(false);

    const restartedRuntime = await restartRuntime(runtime, -HOUR_MS);

    expect(getTimer(restartedRuntime).stepIndex).toBe(2);
  });

  test('keeps counting when the clock was set back', async () => {
    const runtime = await restartRuntime(await startBrewRuntime(), -HOUR_MS);

    advanceSeconds(runtime, 48);

    expect(getTimer(runtime).stepIndex).toBe(1);
  });

  test.each([
    ['a missing stopwatch', (transaction) => writeRunningTimer(transaction, 'brew', {})],
    [
      'an unknown method',
      (transaction) => seedCoffeeTimer(transaction, 0, { ...V60_RECIPE, methodId: 'siphon' }),
    ],
  ])('ignores a saved timer with %s', async (_, seed) => {
    expect(getTimer(await startTestRuntime({ seed }))).toBeNull();
  });

  test('ignores a saved infusion that the tea does not have', async () => {
    const recipe = { ...GREEN_TEA_RECIPE, infusionIndex: 3 };

    const runtime = await startTestRuntime({
      seed: (transaction) => seedTeaTimer(transaction, 0, recipe),
    });

    expect(runtime.teaTimerStore.getState().timer).toBeNull();
  });
});

describe('on a full disk', () => {
  test.each([
    ['pauseTimer', undefined],
    ['skipStep', -1],
    ['replaceTimer', ESPRESSO_RECIPE],
    ['discardTimer', undefined],
  ])('%s leaves the timer unchanged', async (actionName, argument) => {
    const runtime = await startBrewRuntime();
    const timer = getTimer(runtime);
    runtime.services.databaseFile.failWrites();

    runtime.coffeeTimerStore.getState()[actionName](argument);

    expect(getTimer(runtime)).toBe(timer);
  });

  test('keeps the saved timer when its log cannot be inserted', async () => {
    const runtime = await startBrewRuntime();
    runtime.services.databaseFile.failWrites(/^insert into "brew_logs"/);

    finishBrew(runtime.coffeeTimerStore);

    expect(getTimer(await restartRuntime(runtime)).plan).toEqual(V60_RECIPE);
  });
});
