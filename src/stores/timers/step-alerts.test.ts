import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

import { GREEN_TEA_RECIPE } from '../../../test/builders/brew-builders';
import { TEST_START_TIME } from '../../../test/fakes/clock.fake';
import { advanceSeconds, startBrewRuntime } from '../../../test/support/brew-runtime';
import { flushPromises, restartRuntime } from '../../../test/support/test-runtime';

const MUTED_SETTINGS = { brew: { ...DEFAULT_SETTINGS.brew, isCueEnabled: false } };

async function listScheduledSeconds({ services }) {
  await flushPromises();
  return services.notifier.scheduled.map(({ date }) => (date - TEST_START_TIME) / 1000);
}

describe('cues', () => {
  test('plays one cue at each step boundary', async () => {
    const runtime = await startBrewRuntime();

    advanceSeconds(runtime, 300);

    expect(runtime.services.audio.playedCueIds).toHaveLength(7);
  });

  test('vibrates even when muted', async () => {
    const runtime = await startBrewRuntime({ settings: MUTED_SETTINGS });

    advanceSeconds(runtime, 48);

    expect(runtime.services.haptics.play.mock.calls).toEqual([['alert'], ['alert']]);
  });

  test('plays no cue when muted', async () => {
    const runtime = await startBrewRuntime({ settings: MUTED_SETTINGS });

    advanceSeconds(runtime, 48);

    expect(runtime.services.audio.playedCueIds).toEqual([]);
  });

  test('plays no cue for a skipped step', async () => {
    const runtime = await startBrewRuntime();

    runtime.coffeeTimerStore.getState().skipStep(-1);
    advanceSeconds(runtime, 10);

    expect(runtime.services.audio.playedCueIds).toEqual([]);
  });

  test('plays no cue while timers run in the background', async () => {
    const runtime = await startBrewRuntime();

    runtime.services.device.setForeground(false);
    advanceSeconds(runtime, 80);

    expect(runtime.services.audio.playedCueIds).toEqual([]);
  });

  test('plays only the cues that fall due after a return', async () => {
    const runtime = await startBrewRuntime();
    runtime.services.device.setForeground(false);
    runtime.services.clock.advance(80_000);

    runtime.services.device.setForeground(true);
    advanceSeconds(runtime, 13);

    expect(runtime.services.audio.playedCueIds).toEqual(['chime']);
  });

  test('replays nothing after a killed process', async () => {
    const runtime = await restartRuntime(await startBrewRuntime(), 80_000);

    expect(runtime.services.audio.playedCueIds).toEqual([]);
  });
});

describe('notifications', () => {
  test('schedules one at each step boundary', async () => {
    const runtime = await startBrewRuntime();

    expect(await listScheduledSeconds(runtime)).toEqual([3, 48, 73, 93, 113, 123, 183]);
  });

  test('names the next pour with its target', async () => {
    const { services } = await startBrewRuntime();

    expect(services.notifier.scheduled[1].message).toMatchObject({
      title: 'First pour · Pour to 128 ml',
      route: '/brew/timer',
      cueId: 'chime',
    });
  });

  test.each(['pauseTimer', 'discardTimer'])('removes them on %s', async (actionName) => {
    const runtime = await startBrewRuntime();

    runtime.coffeeTimerStore.getState()[actionName]();

    expect(await listScheduledSeconds(runtime)).toEqual([]);
  });

  test('delays them by the length of a pause', async () => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 115);

    runtime.coffeeTimerStore.getState().pauseTimer();
    advanceSeconds(runtime, 10);
    runtime.coffeeTimerStore.getState().resumeTimer();

    expect(await listScheduledSeconds(runtime)).toEqual([133, 193]);
  });

  test('advances them by the skipped time', async () => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 115);

    runtime.coffeeTimerStore.getState().skipStep(4);

    expect(await listScheduledSeconds(runtime)).toEqual([175]);
  });

  test('silences the pending ones when the cue is turned off', async () => {
    const { services, settingsStore } = await startBrewRuntime();

    settingsStore.getState().updateSettings(MUTED_SETTINGS);
    await flushPromises();

    expect(services.notifier.scheduled[0].message.cueId).toBeUndefined();
  });

  test('schedules the end of an infusion beside a running brew', async () => {
    const runtime = await startBrewRuntime();
    advanceSeconds(runtime, 130);

    runtime.teaTimerStore.getState().startTimer(GREEN_TEA_RECIPE);

    expect(await listScheduledSeconds(runtime)).toEqual([183, 250]);
  });
});
