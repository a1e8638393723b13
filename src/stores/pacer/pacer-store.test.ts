import { findLastPage } from '@/db/pacer/reading-sessions';
import { runningTimers } from '@/db/schema/running-timers';
import { readingSessions } from '@/db/schema/timers';
import { getDayCounts } from '@/db/stats/day-activities';
import { writeRunningTimer } from '@/db/timers/running-timers';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { getElapsedMs } from '@/lib/timer/stopwatch';

import { restartRuntime, startTestRuntime } from '../../../test/support/test-runtime';
import {
  buildTimerSettings,
  PACER_PLAN,
  revokePro,
  startPacerRuntime,
} from '../../../test/support/timer-runtime';

function getPacerElapsedMs({ pacerStore, services }) {
  return getElapsedMs(pacerStore.getState().session.stopwatch, services.clock.now());
}

describe('cues', () => {
  test('plays no cue before the first interval', async () => {
    const { services } = await startPacerRuntime();

    services.audio.advancePlayback(119_500);

    expect(services.audio.playedCueIds).toEqual([]);
  });

  test('plays every cue of an hour', async () => {
    const { services } = await startPacerRuntime();

    services.audio.advancePlayback(HOUR_MS);

    expect(services.audio.playedCueIds).toHaveLength(30);
  });

  test('counts the cues missed during a stall', async () => {
    const { services, pacerStore } = await startPacerRuntime();

    services.clock.advance(7 * MINUTE_MS);
    services.audio.emitEvent('tick');

    expect(pacerStore.getState().cueCount).toBe(3);
  });

  test('plays one sound for the cues missed during a stall', async () => {
    const { services } = await startPacerRuntime();

    services.clock.advance(7 * MINUTE_MS);
    services.audio.emitEvent('tick');

    expect(services.audio.playedCueIds).toEqual(['soft_bell']);
  });

  test('falls back to a free cue when Pro lapses', async () => {
    const runtime = await startPacerRuntime({
      isPro: true,
      settings: buildTimerSettings({ cueId: 'kalimba' }),
    });
    const { audio } = runtime.services;
    audio.advancePlayback(2 * MINUTE_MS);

    revokePro(runtime);
    audio.advancePlayback(2 * MINUTE_MS);

    expect(audio.playedCueIds).toEqual(['kalimba', 'chime']);
  });

  test('keeps its time when the clock is set backwards', async () => {
    const runtime = await startPacerRuntime();
    const { audio, clock } = runtime.services;
    audio.advancePlayback(MINUTE_MS);

    clock.advance(-HOUR_MS);
    audio.emitEvent('tick');
    audio.advancePlayback(MINUTE_MS);

    expect(getPacerElapsedMs(runtime)).toBe(120_000);
  });
});

describe('a clock that is set a day ahead', () => {
  test.each(['handleTick', 'pausePacer', 'stopPacer'])(
    'is not reading when %s follows',
    async (actionName) => {
      const { pacerStore, services } = await startPacerRuntime();
      services.audio.advancePlayback(MINUTE_MS);

      services.clock.advance(24 * HOUR_MS);
      pacerStore.getState()[actionName]();
      pacerStore.getState().stopPacer();

      expect(pacerStore.getState().result).toMatchObject({ durationSec: 60, expectedPage: 10 });
    },
  );
});

describe('pauses', () => {
  test('excludes the time of a call', async () => {
    const runtime = await startPacerRuntime();
    const { audio } = runtime.services;
    audio.advancePlayback(MINUTE_MS);

    audio.emitEvent('paused');
    audio.advancePlayback(10 * MINUTE_MS);
    audio.emitEvent('resumed');
    audio.advancePlayback(MINUTE_MS);

    expect(getPacerElapsedMs(runtime)).toBe(120_000);
  });

  test('dates a delayed pause event at the last tick', async () => {
    const runtime = await startPacerRuntime();
    const { audio, clock } = runtime.services;
    audio.advancePlayback(MINUTE_MS);

    clock.advance(10 * MINUTE_MS);
    audio.emitEvent('paused');

    expect(getPacerElapsedMs(runtime)).toBe(60_000);
  });

  test('pauses on a full disk', async () => {
    const { pacerStore, services } = await startPacerRuntime();
    services.databaseFile.failWrites();

    pacerStore.getState().pausePacer();

    expect(services.audio.playback.isPlaying).toBe(false);
  });
});

describe('starting', () => {
  test('ignores a second start', async () => {
    const runtime = await startPacerRuntime();
    runtime.services.audio.advancePlayback(500);

    runtime.pacerStore.getState().startPacer(PACER_PLAN);

    expect(getPacerElapsedMs(runtime)).toBe(500);
  });

  test('does not start on a full disk', async () => {
    const { pacerStore, services } = await startTestRuntime();
    services.databaseFile.failWrites();

    pacerStore.getState().startPacer(PACER_PLAN);

    expect(pacerStore.getState().session).toBeNull();
  });

  test('remembers the pace', async () => {
    const runtime = await startTestRuntime();
    runtime.pacerStore.getState().startPacer({ startPage: 1, pagesPerCue: 3, minutesPerCue: 4.5 });

    const { settingsStore } = await restartRuntime(runtime);

    expect(settingsStore.getState().settings.pacer).toMatchObject({
      pagesPerCue: 3,
      minutesPerCue: 4.5,
    });
  });
});

describe('stopping', () => {
  test('saves one session on a double stop', async () => {
    const { database, pacerStore, services } = await startPacerRuntime();
    services.audio.advancePlayback(5 * MINUTE_MS);

    pacerStore.getState().stopPacer();
    pacerStore.getState().stopPacer();

    expect(database.select().from(readingSessions).all()).toMatchObject([
      { durationSec: 300, cues: 2, startPage: 10, expectedPage: 12, actualPage: null },
    ]);
  });

  test('offers a valid page after reading past the last one', async () => {
    const { database, pacerStore, services } = await startTestRuntime();
    pacerStore.getState().startPacer({ ...PACER_PLAN, startPage: 99_999 });
    services.audio.advancePlayback(5 * MINUTE_MS);

    pacerStore.getState().stopPacer();

    expect(findLastPage(database)).toBe(99_999);
  });

  test('clears the saved timer', async () => {
    const { database, pacerStore } = await startPacerRuntime();

    pacerStore.getState().stopPacer();

    expect(database.select().from(runningTimers).all()).toHaveLength(0);
  });

  test('splits a session across midnight', async () => {
    const { database, pacerStore, services } = await startPacerRuntime({
      now: new Date(2027, 2, 1, 23, 56).getTime(),
    });
    services.audio.advancePlayback(10 * MINUTE_MS);

    pacerStore.getState().stopPacer();

    expect(getDayCounts(database, '2027-03-01').readingSec).toBe(240);
    expect(getDayCounts(database, '2027-03-02').readingSec).toBe(360);
  });

  test('keeps the session for a retry on a full disk', async () => {
    const { database, pacerStore, services } = await startPacerRuntime();
    services.audio.advancePlayback(5 * MINUTE_MS);
    services.databaseFile.failWrites();
    pacerStore.getState().stopPacer();

    services.clock.advance(HOUR_MS);
    services.databaseFile.allowWrites();
    pacerStore.getState().stopPacer();

    expect(getDayCounts(database, '2027-03-01').readingSec).toBe(300);
  });
});

describe('after a killed process', () => {
  test('returns paused at the last saved progress', async () => {
    const runtime = await startPacerRuntime();
    runtime.services.audio.advancePlayback(160_000);

    const restartedRuntime = await restartRuntime(runtime, HOUR_MS);

    expect(getPacerElapsedMs(restartedRuntime)).toBe(150_000);
  });

  test('requests no playback at start-up', async () => {
    const runtime = await startPacerRuntime({
      settings: buildTimerSettings({ ambienceId: 'rain' }),
    });

    const { services } = await restartRuntime(runtime);

    expect(services.audio.playback).toBeNull();
  });

  test('does not repeat a cue on resume', async () => {
    const runtime = await startPacerRuntime();
    runtime.services.audio.advancePlayback(2 * MINUTE_MS);
    const { pacerStore, services } = await restartRuntime(runtime);

    pacerStore.getState().resumePacer();
    services.audio.advancePlayback(MINUTE_MS);

    expect(services.audio.playedCueIds).toEqual(['soft_bell']);
  });

  test('restarts its ambience on resume', async () => {
    const runtime = await startPacerRuntime({
      settings: buildTimerSettings({ ambienceId: 'rain' }),
    });
    const { pacerStore, services } = await restartRuntime(runtime);

    pacerStore.getState().resumePacer();

    expect(services.audio.playback.mix).toEqual({ rain: 0.5 });
  });

  test('ignores a corrupt saved timer', async () => {
    const { pacerStore } = await startTestRuntime({
      seed: (transaction) => writeRunningTimer(transaction, 'pacer', { minutesPerCue: 0 }),
    });

    expect(pacerStore.getState().session).toBeNull();
  });
});
