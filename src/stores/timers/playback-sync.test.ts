import { MINUTE_MS } from '@/lib/time/units';

import { startTestRuntime } from '../../../test/support/test-runtime';
import {
  buildTimerSettings,
  PACER_PLAN,
  startFocusRuntime,
  startPacerRuntime,
} from '../../../test/support/timer-runtime';

const settings = buildTimerSettings({ ambienceId: 'rain' });

test.each([
  [false, true],
  [true, false],
])(
  'with shouldMixWithOtherAudio %s sets isExclusive to %s',
  async (shouldMixWithOtherAudio, isExclusive) => {
    const { services } = await startPacerRuntime({ settings: { shouldMixWithOtherAudio } });

    expect(services.audio.playback.isExclusive).toBe(isExclusive);
  },
);

describe('in the app', () => {
  test('pausing the ambience leaves the pacer running', async () => {
    const { mixerStore, services } = await startPacerRuntime({ settings });

    mixerStore.getState().pauseMixer();
    services.audio.advancePlayback(2 * MINUTE_MS);

    expect(services.audio.playedCueIds).toEqual(['soft_bell']);
  });

  test.each(['paused', 'failed'])(
    'resuming the pacer after a %s event restores the ambience',
    async (eventType) => {
      const { pacerStore, services } = await startPacerRuntime({ settings });
      services.audio.emitEvent(eventType);

      pacerStore.getState().resumePacer();

      expect(services.audio.playback.mix).toEqual({ rain: 0.5 });
    },
  );
});

describe('on the lock screen', () => {
  test('shows the expected page', async () => {
    const { services } = await startPacerRuntime({ settings });

    services.audio.advancePlayback(4 * MINUTE_MS);

    expect(services.audio.playback.metadata).toEqual({ title: 'Page 12', artist: 'Readrunner' });
  });

  test('names the sounds when only the mixer plays', async () => {
    const { services } = await startFocusRuntime({ settings });

    expect(services.audio.playback.metadata).toEqual({ title: 'Rain', artist: 'Ambiance' });
  });

  test('Pause suspends everything that plays', async () => {
    const { mixerStore, pacerStore, services } = await startPacerRuntime({ settings });

    services.audio.emitEvent('paused');

    expect(pacerStore.getState().status).toBe('interrupted');
    expect(mixerStore.getState().channels.pacer.status).toBe('interrupted');
  });

  test('Play resumes everything that Pause suspended', async () => {
    const { mixerStore, pacerStore, services } = await startPacerRuntime({ settings });
    services.audio.emitEvent('paused');

    services.audio.emitEvent('resumed');

    expect(pacerStore.getState().status).toBe('playing');
    expect(mixerStore.getState().channels.pacer.status).toBe('playing');
  });

  test('Play leaves the pacer paused when the user paused it alone', async () => {
    const { mixerStore, pacerStore, services } = await startPacerRuntime();
    mixerStore.getState().enableSound('rain');
    pacerStore.getState().pausePacer();
    services.audio.emitEvent('paused');

    services.audio.emitEvent('resumed');

    expect(pacerStore.getState().status).toBe('paused');
  });

  test('Play leaves the ambience paused when the user paused it alone', async () => {
    const { mixerStore, services } = await startPacerRuntime({ settings });
    mixerStore.getState().pauseMixer();
    services.audio.emitEvent('paused');

    services.audio.emitEvent('resumed');

    expect(services.audio.playback.mix).toEqual({});
  });

  test('Play resumes a pacer that was paused in the app', async () => {
    const { pacerStore, services } = await startPacerRuntime();
    pacerStore.getState().pausePacer();

    services.audio.emitEvent('resumed');

    expect(pacerStore.getState().status).toBe('playing');
  });
});

describe('with both timers running', () => {
  async function lockForHalfAnHour() {
    const { pacerStore, services } = await startFocusRuntime({ settings });
    pacerStore.getState().startPacer(PACER_PLAN);
    services.device.setForeground(false);
    services.audio.advancePlayback(30 * MINUTE_MS);
    return services.audio;
  }

  test('the pacer continues after focus ends', async () => {
    const audio = await lockForHalfAnHour();

    expect(audio.playedCueIds.filter((cueId) => cueId === 'soft_bell')).toHaveLength(15);
  });

  test('a shared ambience continues after focus ends', async () => {
    const audio = await lockForHalfAnHour();

    expect(audio.playback.mix).toEqual({ rain: 0.5 });
  });
});

test('reports a failed cue in a toast when nothing else plays', async () => {
  const { services, toastStore } = await startTestRuntime();

  services.audio.emitEvent('failed', new Error('Decoder error'));

  expect(toastStore.getState().toast.message).toMatch(/^Sound couldn’t play/);
});
