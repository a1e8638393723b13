import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';

import { startTestRuntime } from '../../../test/support/test-runtime';

/** Starts a 15-minute sleep timer on one sound and locks the screen. */
async function startSleepTimer() {
  const runtime = await startTestRuntime();
  runtime.mixerStore.getState().enableSound('rain');
  runtime.sleepTimerStore.getState().startSleepTimer(15);
  runtime.services.device.setForeground(false);
  return runtime;
}

test.each([
  [14.5, 0.5],
  [14.75, 0.125],
])('after %d minutes plays at volume %d', async (elapsedMin, expectedVolume) => {
  const { services } = await startSleepTimer();

  services.audio.advancePlayback(elapsedMin * MINUTE_MS);

  expect(services.audio.playback.mix).toEqual({ rain: expectedVolume });
});

test('ends playback at the end of the fade', async () => {
  const { services } = await startSleepTimer();

  services.audio.advancePlayback(15 * MINUTE_MS);

  expect(services.audio.playback).toBeNull();
});

test('resumes the same sounds at full volume after it has ended', async () => {
  const { mixerStore, services } = await startSleepTimer();
  services.audio.advancePlayback(15 * MINUTE_MS);

  mixerStore.getState().resumeMixer();
  services.audio.advancePlayback(MINUTE_MS);

  expect(services.audio.playback.mix).toEqual({ rain: 0.5 });
});

test('restores the volume when cancelled during the fade', async () => {
  const { services, sleepTimerStore } = await startSleepTimer();
  services.audio.advancePlayback(14.75 * MINUTE_MS);

  sleepTimerStore.getState().cancelSleepTimer();

  expect(services.audio.playback.mix).toEqual({ rain: 0.5 });
});

test('excludes paused time', async () => {
  const { audio, clock } = (await startSleepTimer()).services;

  audio.emitEvent('paused');
  clock.advance(HOUR_MS);
  audio.emitEvent('resumed');
  audio.advancePlayback(14 * MINUTE_MS);

  expect(audio.playback.mix).toEqual({ rain: 0.5 });
});

test('ends on time when the clock is set backwards', async () => {
  const { audio, clock } = (await startSleepTimer()).services;
  audio.advancePlayback(10 * MINUTE_MS);

  clock.advance(-HOUR_MS);
  audio.emitEvent('tick');
  audio.advancePlayback(5 * MINUTE_MS);

  expect(audio.playback).toBeNull();
});
