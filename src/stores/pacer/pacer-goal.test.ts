import { MINUTE_MS } from '@/lib/time/units';

import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';
import { buildTimerSettings, PACER_PLAN } from '../../../test/support/timer-runtime';

async function startWithGoal(goal, options?) {
  const runtime = await startTestRuntime(options);
  runtime.pacerStore.getState().startPacer({ ...PACER_PLAN, goal });
  return runtime;
}

test.each([
  [{ unit: 'page', value: 12 }, ['soft_bell', 'chime', 'soft_bell']],
  [{ unit: 'minutes', value: 3 }, ['soft_bell', 'chime', 'soft_bell', 'soft_bell']],
])('plays its own cue once for the goal %j', async (goal, expectedCueIds) => {
  const { services } = await startWithGoal(goal);

  services.audio.advancePlayback(6 * MINUTE_MS);

  expect(services.audio.playedCueIds).toEqual(expectedCueIds);
});

test('differs from a page cue that is the chime', async () => {
  const { services } = await startWithGoal(
    { unit: 'page', value: 12 },
    { settings: buildTimerSettings({ cueId: 'chime' }) },
  );

  services.audio.advancePlayback(4 * MINUTE_MS);

  expect(services.audio.playedCueIds).toEqual(['chime', 'soft_bell']);
});

test('does not repeat the cue after a restart', async () => {
  const runtime = await startWithGoal({ unit: 'minutes', value: 1 });
  runtime.services.audio.advancePlayback(MINUTE_MS);
  const { pacerStore, services } = await restartRuntime(runtime);

  pacerStore.getState().resumePacer();
  services.audio.advancePlayback(1000);

  expect(services.audio.playedCueIds).toEqual(['chime']);
});

test('plays the cue again for a reader who corrects the page to before the goal', async () => {
  const { pacerStore, services } = await startWithGoal({ unit: 'page', value: 11 });
  services.audio.advancePlayback(2 * MINUTE_MS);

  pacerStore.getState().correctPage(10);
  services.audio.advancePlayback(2 * MINUTE_MS);

  expect(services.audio.playedCueIds).toEqual(['chime', 'chime']);
});
