import { runningTimers } from '@/db/schema/running-timers';
import { getDayCounts } from '@/db/stats/day-activities';
import { getCurrentPositionMs } from '@/lib/timer/step-timer';

import { startTestRuntime } from '../../../test/support/test-runtime';

/** Starts the app one minute after the `startedAt` of the timers below. */
function startWithSavedTimer(kind, json) {
  return startTestRuntime({
    now: 1803909660000,
    seed: ({ database }) => database.insert(runningTimers).values({ kind, json }).run(),
  });
}

test('opens a version 1 pacer', async () => {
  const { pacerStore } = await startWithSavedTimer(
    'pacer',
    '{"startPage":10,"pagesPerCue":2,"minutesPerCue":0.5,"stopwatch":{"startedAt":1803909600000,"intervals":[{"startedAt":1803909600000,"endedAt":1803909630000}],"resumedAt":null}}',
  );

  pacerStore.getState().stopPacer();

  expect(pacerStore.getState().result).toMatchObject({ durationSec: 30, expectedPage: 12 });
});

test('opens a version 1 focus timer', async () => {
  const { focusStore } = await startWithSavedTimer(
    'focus',
    '{"plannedMin":50,"stopwatch":{"startedAt":1803909600000,"intervals":[],"resumedAt":1803909600000},"savedAt":1803909600000}',
  );

  const { session } = focusStore.getState();

  expect(session.plannedMin).toBe(50);
  expect(getCurrentPositionMs(session, 1803909660000)).toBe(60_000);
});

test('opens a version 1 coffee timer', async () => {
  const { coffeeTimerStore } = await startWithSavedTimer(
    'brew',
    '{"recipe":{"methodId":"v60","coffeeG":20,"waterMl":320,"yieldMl":280,"ratio":16},"stopwatch":{"startedAt":1803909600000,"intervals":[],"resumedAt":1803909600000},"skippedMs":20000}',
  );

  expect(coffeeTimerStore.getState().timer).toMatchObject({ plan: { waterMl: 320 }, stepIndex: 2 });
});

test('opens a version 1 tea timer', async () => {
  const { teaTimerStore } = await startWithSavedTimer(
    'tea',
    '{"recipe":{"teaId":"green","volumeMl":350,"infusionIndex":0},"stopwatch":{"startedAt":1803909600000,"intervals":[],"resumedAt":1803909600000},"skippedMs":0}',
  );

  expect(teaTimerStore.getState().timer).toMatchObject({
    plan: { volumeMl: 350 },
    timeline: { stepDurationsMs: [120_000] },
    stepIndex: 0,
  });
});

test('counts the time of a paused version 1 pacer', async () => {
  const { database } = await startWithSavedTimer(
    'pacer',
    '{"startPage":1,"pagesPerCue":1,"minutesPerCue":2,"stopwatch":{"startedAt":1803909600000,"intervals":[{"startedAt":1803909600000,"endedAt":1803909660000}],"resumedAt":null}}',
  );

  expect(getDayCounts(database, '2027-03-01').readingSec).toBe(60);
});
