import { MINUTE_MS } from '@/lib/time/units';

import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';
import {
  buildTimerSettings,
  startFocusRuntime,
  startPacerRuntime,
} from '../../../test/support/timer-runtime';

const settings = buildTimerSettings({ ambienceId: 'rain' });

function getPlayingMix({ services }) {
  return services.audio.playback?.mix ?? {};
}

describe.each([
  ['focusStore', startFocusRuntime, 'pauseFocus', 'resumeFocus', 'endFocus'],
  ['pacerStore', startPacerRuntime, 'pausePacer', 'resumePacer', 'stopPacer'],
])('the ambience of %s', (storeName, startRuntime, pauseAction, resumeAction, stopAction) => {
  test('pauses with the timer', async () => {
    const runtime = await startRuntime({ settings });

    runtime[storeName].getState()[pauseAction]();

    expect(getPlayingMix(runtime)).toEqual({});
  });

  test('resumes with the timer', async () => {
    const runtime = await startRuntime({ settings });
    runtime[storeName].getState()[pauseAction]();

    runtime[storeName].getState()[resumeAction]();

    expect(getPlayingMix(runtime)).toEqual({ rain: 0.5 });
  });

  test.each(['fireplace', 'rain'])('stops without the user’s own %s', async (ambienceId) => {
    const runtime = await startRuntime({ settings });
    runtime.mixerStore.getState().playMix({ [ambienceId]: 0.2 });

    runtime[storeName].getState()[stopAction]();

    expect(getPlayingMix(runtime)).toEqual({ [ambienceId]: 0.2 });
  });

  test('follows a choice made during the session', async () => {
    const runtime = await startRuntime({ settings });

    runtime.settingsStore.getState().updateSettings(buildTimerSettings({ mixId: 'deepWork' }));

    expect(getPlayingMix(runtime)).toEqual({ rain: 0.24, brown_noise: 0.6 });
  });
});

test('keeps the ambience when a new choice fails on a full disk', async () => {
  const runtime = await startFocusRuntime({ settings });
  runtime.services.databaseFile.failWrites();

  runtime.settingsStore.getState().updateSettings(buildTimerSettings({ ambienceId: 'fireplace' }));

  expect(getPlayingMix(runtime)).toEqual({ rain: 0.5 });
});

test('plays the ambience of a running focus timer after a restart', async () => {
  const runtime = await restartRuntime(await startFocusRuntime({ settings }), MINUTE_MS);

  expect(getPlayingMix(runtime)).toEqual({ rain: 0.5 });
});

test('plays a sound that was left at volume 0 audibly', async () => {
  const runtime = await startFocusRuntime({ settings: { ...settings, soundVolumes: { rain: 0 } } });

  expect(getPlayingMix(runtime)).toEqual({ rain: 0.5 });
});

test('plays nothing for a mix that was deleted', async () => {
  const { services } = await startFocusRuntime({
    settings: buildTimerSettings({ mixId: 'deleted' }),
  });

  expect(services.audio.playback).toBeNull();
});

describe('with the user’s mix paused under a sleep timer', () => {
  async function startFocusBesidePausedMix() {
    const runtime = await startTestRuntime({ settings });
    runtime.mixerStore.getState().playMix({ fireplace: 0.7 });
    runtime.sleepTimerStore.getState().startSleepTimer(15);
    runtime.mixerStore.getState().pauseMixer();
    runtime.focusStore.getState().startFocus(25);
    return runtime;
  }

  test('the timer’s sound outlasts the sleep timer', async () => {
    const runtime = await startFocusBesidePausedMix();

    runtime.services.audio.advancePlayback(20 * MINUTE_MS);

    expect(getPlayingMix(runtime)).toEqual({ rain: 0.5 });
  });

  test('the mix can be resumed after the timer', async () => {
    const runtime = await startFocusBesidePausedMix();
    runtime.focusStore.getState().endFocus();

    runtime.mixerStore.getState().resumeMixer();

    expect(getPlayingMix(runtime)).toEqual({ fireplace: 0.7 });
  });

  test('the end of a call resumes only the timer’s sound', async () => {
    const runtime = await startFocusBesidePausedMix();

    runtime.services.audio.emitEvent('paused');
    runtime.services.audio.emitEvent('resumed');

    expect(getPlayingMix(runtime)).toEqual({ rain: 0.5 });
  });
});
