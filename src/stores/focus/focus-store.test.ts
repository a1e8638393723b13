import { focusSessions } from '@/db/schema/timers';
import { getDayCounts } from '@/db/stats/day-activities';
import { writeRunningTimer } from '@/db/timers/running-timers';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { getElapsedMs } from '@/lib/timer/stopwatch';

import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';
import {
  advanceSeconds,
  buildTimerSettings,
  startFocusRuntime,
  suspendForMinutes,
} from '../../../test/support/timer-runtime';

function getRemainingMin({ focusStore, services }) {
  const { plannedMin, stopwatch } = focusStore.getState().session;
  return plannedMin - getElapsedMs(stopwatch, services.clock.now()) / MINUTE_MS;
}

test('ignores a second start', async () => {
  const runtime = await startFocusRuntime();

  runtime.focusStore.getState().startFocus(50);

  expect(getRemainingMin(runtime)).toBe(25);
});

test('requests no playback without ambience', async () => {
  const { services } = await startFocusRuntime();

  expect(services.audio.playback).toBeNull();
});

test('excludes paused time', async () => {
  const runtime = await startFocusRuntime();
  const { focusStore, services } = runtime;

  focusStore.getState().pauseFocus();
  services.clock.advance(HOUR_MS);
  focusStore.getState().resumeFocus();
  services.clock.advance(5 * MINUTE_MS);

  expect(getRemainingMin(runtime)).toBe(20);
});

test.each([
  [175, 180],
  [176, 176],
])('extends %i minutes to %i', async (plannedMin, expectedMin) => {
  const runtime = await startTestRuntime();
  runtime.focusStore.getState().startFocus(plannedMin);

  runtime.focusStore.getState().extendFocus();

  expect(getRemainingMin(runtime)).toBe(expectedMin);
});

test('saves one incomplete session on a double cancel', async () => {
  const { database, focusStore, services } = await startFocusRuntime();
  services.clock.advance(10 * MINUTE_MS);

  focusStore.getState().endFocus();
  focusStore.getState().endFocus();

  expect(database.select().from(focusSessions).all()).toMatchObject([
    { plannedMin: 25, actualSec: 600, completed: false },
  ]);
});

test('splits a session across midnight', async () => {
  const runtime = await startFocusRuntime({ now: new Date(2027, 2, 1, 23, 50).getTime() });

  const { database } = await restartRuntime(runtime, 8 * HOUR_MS);

  expect(getDayCounts(database, '2027-03-01').focusSec).toBe(600);
  expect(getDayCounts(database, '2027-03-02').focusSec).toBe(900);
});

test('keeps its time when the clock is set backwards', async () => {
  const runtime = await startFocusRuntime();
  const { clock, device } = runtime.services;
  clock.advance(10 * MINUTE_MS);

  device.setForeground(false);
  clock.advance(-HOUR_MS);
  device.setForeground(true);
  clock.advance(MINUTE_MS);

  expect(getRemainingMin(runtime)).toBe(14);
});

test('saves the label of the settings', async () => {
  const runtime = await startFocusRuntime({ settings: buildTimerSettings({ label: 'Thesis' }) });

  suspendForMinutes(runtime, 25);

  expect(runtime.database.select().from(focusSessions).all()).toMatchObject([{ label: 'Thesis' }]);
});

test('counts a running round toward its day each minute', async () => {
  const runtime = await startFocusRuntime();

  advanceSeconds(runtime, 130);

  expect(getDayCounts(runtime.database, '2027-03-01').focusSec).toBe(120);
});

test('counts a paused round toward its day', async () => {
  const { database, focusStore, services } = await startFocusRuntime();
  services.clock.advance(10 * MINUTE_MS);

  focusStore.getState().pauseFocus();

  expect(getDayCounts(database, '2027-03-01').focusSec).toBe(600);
});

describe('on a full disk', () => {
  test('does not start', async () => {
    const { focusStore, services } = await startTestRuntime();
    services.databaseFile.failWrites();

    focusStore.getState().startFocus(25);

    expect(focusStore.getState().session).toBeNull();
  });

  test.each(['pauseFocus', 'extendFocus', 'endFocus'])(
    '%s leaves the session unchanged',
    async (actionName) => {
      const runtime = await startFocusRuntime();
      runtime.services.databaseFile.failWrites();

      runtime.focusStore.getState()[actionName]();
      runtime.services.clock.advance(MINUTE_MS);

      expect(getRemainingMin(runtime)).toBe(24);
    },
  );

  test('keeps a finished round for a retry', async () => {
    const { database, focusStore, services } = await startFocusRuntime();
    services.databaseFile.failWrites();
    services.clock.advance(HOUR_MS);
    jest.advanceTimersByTime(1000);

    services.databaseFile.allowWrites();
    focusStore.getState().endFocus();

    expect(getDayCounts(database, '2027-03-01').focusSec).toBe(1500);
  });
});

describe('after a killed process', () => {
  test('continues toward the same end time', async () => {
    const runtime = await restartRuntime(await startFocusRuntime(), 10 * MINUTE_MS);

    expect(getRemainingMin(runtime)).toBe(15);
  });

  test('completes exactly once', async () => {
    const runtime = await restartRuntime(await startFocusRuntime(), HOUR_MS);

    const { database } = await restartRuntime(runtime, HOUR_MS);

    expect(database.select().from(focusSessions).all()).toMatchObject([
      { actualSec: 1500, completed: true },
    ]);
  });

  test('keeps its time when the clock was set backwards', async () => {
    const runtime = await startFocusRuntime();
    runtime.services.clock.advance(10 * MINUTE_MS);
    runtime.services.device.setForeground(false);

    const restartedRuntime = await restartRuntime(runtime, -HOUR_MS);

    expect(getRemainingMin(restartedRuntime)).toBe(15);
  });

  test('ignores a corrupt saved timer', async () => {
    const { focusStore } = await startTestRuntime({
      seed: (transaction) => writeRunningTimer(transaction, 'focus', { plannedMin: 'soon' }),
    });

    expect(focusStore.getState().session).toBeNull();
  });
});
