import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/units';
import { isInOvertime } from '@/lib/timer/step-timer';

import { restartRuntime } from '../../../test/support/test-runtime';
import {
  buildTimerSettings,
  denyNotifications,
  startFocusRuntime,
} from '../../../test/support/timer-runtime';

const settings = buildTimerSettings({ ambienceId: 'rain' });

describe('in the foreground', () => {
  test('plays the cue once', async () => {
    const { services } = await startFocusRuntime();

    services.clock.advance(25 * MINUTE_MS);
    jest.advanceTimersByTime(SECOND_MS);

    expect(services.audio.playedCueIds).toEqual(['chime']);
  });

  test('plays the cue once on a full disk', async () => {
    const { services } = await startFocusRuntime();
    services.databaseFile.failWrites();

    services.clock.advance(25 * MINUTE_MS);
    jest.advanceTimersByTime(SECOND_MS);

    expect(services.audio.playedCueIds).toEqual(['chime']);
  });
});

describe('while locked', () => {
  test('completes from a playback event', async () => {
    const { focusStore, services } = await startFocusRuntime({ settings });
    services.device.setForeground(false);

    services.audio.advancePlayback(25 * MINUTE_MS);

    expect(isInOvertime(focusStore.getState().session)).toBe(true);
  });

  test('stops its ambience at the end', async () => {
    const { services } = await startFocusRuntime({ settings });
    services.device.setForeground(false);

    services.audio.advancePlayback(25 * MINUTE_MS);

    expect(services.audio.playback).toBeNull();
  });

  test('plays the cue once during its own playback', async () => {
    const { services } = await startFocusRuntime({ settings });
    services.device.setForeground(false);

    services.audio.advancePlayback(25 * MINUTE_MS);
    services.device.setForeground(true);

    expect(services.audio.playedCueIds).toEqual(['chime']);
  });

  test('leaves the cue to the notification without playback', async () => {
    const { services } = await startFocusRuntime();
    services.device.setForeground(false);

    services.audio.advancePlayback(25 * MINUTE_MS);
    services.device.setForeground(true);

    expect(services.audio.playedCueIds).toEqual([]);
  });

  test('plays the cue itself when notifications are denied', async () => {
    const { services } = await startFocusRuntime({ settings, configure: denyNotifications });
    services.device.setForeground(false);

    services.audio.advancePlayback(25 * MINUTE_MS);

    expect(services.audio.playedCueIds).toEqual(['chime']);
  });
});

describe('after the end', () => {
  test.each([
    ['granted', undefined],
    ['denied', denyNotifications],
  ])('completes silently on return with notifications %s', async (_, configure) => {
    const { focusStore, services } = await startFocusRuntime({ configure });
    services.device.setForeground(false);
    services.clock.advance(HOUR_MS);

    services.device.setForeground(true);

    expect(isInOvertime(focusStore.getState().session)).toBe(true);
    expect(services.audio.playedCueIds).toEqual([]);
  });

  test('completes silently on launch', async () => {
    const { focusStore, services } = await restartRuntime(
      await startFocusRuntime(),
      25 * MINUTE_MS,
    );

    expect(isInOvertime(focusStore.getState().session)).toBe(true);
    expect(services.audio.playedCueIds).toEqual([]);
  });
});
