import { DAY_MS } from '@/lib/time/units';

import { buildTeaPlan, GREEN_TEA_RECIPE, seedTeaTimer } from '../../../test/builders/brew-builders';
import {
  flushPromises,
  restartRuntime,
  startTestRuntime,
} from '../../../test/support/test-runtime';
import { advanceSeconds, suspendForMinutes } from '../../../test/support/timer-runtime';

async function startTea(plan = buildTeaPlan('green', 'western')) {
  const runtime = await startTestRuntime({ isPro: true });
  runtime.teaTimerStore.getState().startTimer(plan);
  await flushPromises();
  return runtime;
}

function getTimer({ teaTimerStore }) {
  return teaTimerStore.getState().timer;
}

test('plays the cue at the end', async () => {
  const runtime = await startTea();

  advanceSeconds(runtime, 120);

  expect(runtime.services.audio.playedCueIds).toEqual(['chime']);
});

test.each([
  ['western', 'Your tea is ready', 'Oolong tea: time to take the leaves out.'],
  ['gongfu', 'The rinse is done', 'Oolong tea: pour this water away.'],
])('announces the end of the first %s step as "%s"', async (style, title, body) => {
  const { services } = await startTea(buildTeaPlan('oolong', style));

  expect(services.notifier.scheduled).toMatchObject([
    { message: { title, body, route: '/brew/tea/timer' } },
  ]);
});

test('restores an adjusted tea after a restart', async () => {
  const plan = { ...buildTeaPlan('oolong', 'gongfu'), customName: 'Rou Gui', steepSec: 12 };

  const runtime = await restartRuntime(await startTea(plan));

  expect(getTimer(runtime).plan).toEqual(plan);
});

test('ignores a saved infusion that the tea does not have', async () => {
  const runtime = await startTestRuntime({
    seed: (transaction) => seedTeaTimer(transaction, 0, { ...GREEN_TEA_RECIPE, infusionIndex: 3 }),
  });

  expect(getTimer(runtime)).toBeNull();
});

test('discards a finished tea on a restart the next day', async () => {
  const runtime = await restartRuntime(await startTea(), DAY_MS);

  expect(getTimer(runtime)).toBeNull();
});

test('discards a finished tea on a return the next day', async () => {
  const runtime = await startTea();

  suspendForMinutes(runtime, 24 * 60);

  expect(getTimer(runtime)).toBeNull();
});

test('keeps a finished tea through a two-hour break', async () => {
  const runtime = await startTea();

  suspendForMinutes(runtime, 120);

  expect(getTimer(runtime)).not.toBeNull();
});

test('keeps a paused tea until the next day', async () => {
  const runtime = await startTea();
  runtime.teaTimerStore.getState().pauseTimer();

  suspendForMinutes(runtime, 24 * 60);

  expect(getTimer(runtime)).not.toBeNull();
});
