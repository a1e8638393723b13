import { writeRunningTimer } from '@/db/timers/running-timers';
import { HOUR_MS } from '@/lib/time/units';
import { getCurrentPositionMs } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

import {
  advanceSeconds,
  restartStepTimerRuntime,
  startStepTimerRuntime,
  STEP_PLAN,
} from '../../../test/support/timer-runtime';

function getTimer({ timerStore }) {
  return timerStore.getState().timer;
}

describe('steps', () => {
  test.each([
    [2, -1],
    [3, 0],
    [47, 0],
    [48, 1],
    [183, 6],
  ])('after %d seconds is at step %d', async (elapsedSec, expectedIndex) => {
    const runtime = await startStepTimerRuntime();

    advanceSeconds(runtime, elapsedSec);

    expect(getTimer(runtime).stepIndex).toBe(expectedIndex);
  });

  test('excludes paused time', async () => {
    const runtime = await startStepTimerRuntime();

    runtime.timerStore.getState().pauseTimer();
    advanceSeconds(runtime, 600);
    runtime.timerStore.getState().resumeTimer();
    advanceSeconds(runtime, 48);

    expect(getTimer(runtime).stepIndex).toBe(1);
  });

  test('skips a step once for two requests', async () => {
    const runtime = await startStepTimerRuntime();
    advanceSeconds(runtime, 10);

    runtime.timerStore.getState().skipStep(0);
    runtime.timerStore.getState().skipStep(0);

    expect(getTimer(runtime).stepIndex).toBe(1);
  });

  test('keeps the running timer on a second start', async () => {
    const runtime = await startStepTimerRuntime();

    runtime.timerStore.getState().startTimer([30]);

    expect(getTimer(runtime).plan).toEqual(STEP_PLAN);
  });

  test('keeps its progress when the clock is set back', async () => {
    const runtime = await startStepTimerRuntime();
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
    const runtime = await startStepTimerRuntime();
    advanceSeconds(runtime, 80);

    runtime.timerStore.getState().rewindStep(2);

    expect(getPositionSec(runtime)).toBe(45);
  });

  test('does not go back from the first step', async () => {
    const runtime = await startStepTimerRuntime();
    advanceSeconds(runtime, 13);

    runtime.timerStore.getState().rewindStep(0);

    expect(getPositionSec(runtime)).toBe(10);
  });

  test.each([
    [5000, 50_000],
    [-5000, 40_000],
    [-60_000, 10_000],
  ])('a change of %i ms after 10 seconds makes the step %i ms', async (changeMs, expectedMs) => {
    const runtime = await startStepTimerRuntime();
    advanceSeconds(runtime, 13);

    runtime.timerStore.getState().adjustStep(0, changeMs);

    expect(getTimer(runtime).timeline.stepDurationsMs[0]).toBe(expectedMs);
  });

  test('restores its own step durations after a killed process', async () => {
    const runtime = await startStepTimerRuntime();
    advanceSeconds(runtime, 13);
    runtime.timerStore.getState().adjustStep(0, 5000);

    const restartedRuntime = await restartStepTimerRuntime(runtime);

    expect(getTimer(restartedRuntime).timeline.stepDurationsMs[0]).toBe(50_000);
  });

  test('is no longer paused after the last step ends early', async () => {
    const runtime = await startStepTimerRuntime();
    advanceSeconds(runtime, 130);
    runtime.timerStore.getState().pauseTimer();

    runtime.timerStore.getState().skipStep(5);

    expect(isStopwatchRunning(getTimer(runtime).stopwatch)).toBe(true);
  });
});

describe('ending', () => {
  test('saves one result for two finishes', async () => {
    const runtime = await startStepTimerRuntime();
    const saveResult = jest.fn();

    runtime.timerStore.getState().finishTimer(saveResult);
    runtime.timerStore.getState().finishTimer(saveResult);

    expect(saveResult).toHaveBeenCalledTimes(1);
  });
});

describe('after a killed process', () => {
  test('returns at the current step', async () => {
    const runtime = await restartStepTimerRuntime(await startStepTimerRuntime(), 80_000);

    expect(getTimer(runtime).stepIndex).toBe(2);
  });

  test('does not restore a finished timer', async () => {
    const runtime = await startStepTimerRuntime();
    runtime.timerStore.getState().discardTimer();

    expect(getTimer(await restartStepTimerRuntime(runtime))).toBeNull();
  });

  test('keeps its progress when the clock was set back', async () => {
    const runtime = await startStepTimerRuntime();
    advanceSeconds(runtime, 90);
    runtime.services.device.setForeground(false);

    const restartedRuntime = await restartStepTimerRuntime(runtime, -HOUR_MS);

    expect(getTimer(restartedRuntime).stepIndex).toBe(2);
  });

  test('keeps counting when the clock was set back', async () => {
    const runtime = await restartStepTimerRuntime(await startStepTimerRuntime(), -HOUR_MS);

    advanceSeconds(runtime, 48);

    expect(getTimer(runtime).stepIndex).toBe(1);
  });

  test('ignores a corrupt saved timer', async () => {
    const runtime = await startStepTimerRuntime();
    runtime.commit((transaction) => writeRunningTimer(transaction, 'tea', {}));

    expect(getTimer(await restartStepTimerRuntime(runtime))).toBeNull();
  });
});

describe('on a full disk', () => {
  test.each([
    ['pauseTimer', undefined],
    ['skipStep', -1],
    ['replaceTimer', [30]],
    ['discardTimer', undefined],
  ])('%s leaves the timer unchanged', async (actionName, argument) => {
    const runtime = await startStepTimerRuntime();
    const timer = getTimer(runtime);
    runtime.services.databaseFile.failWrites();

    runtime.timerStore.getState()[actionName](argument);

    expect(getTimer(runtime)).toBe(timer);
  });

  test('keeps the saved timer when its result cannot be saved', async () => {
    const runtime = await startStepTimerRuntime();

    runtime.timerStore.getState().finishTimer(() => {
      throw new Error('Disk full');
    });

    expect(getTimer(await restartStepTimerRuntime(runtime)).plan).toEqual(STEP_PLAN);
  });
});
