import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  saveReadingSession,
  updateActualPage,
  type ReadingSession,
} from '@/db/pacer/reading-sessions';
import { writeSettings } from '@/db/settings/settings';
import { readRunningTimer, writeRunningTimer } from '@/db/timers/running-timers';
import { SECOND_MS } from '@/lib/time/units';
import {
  getPacerProgress,
  pacerSessionSchema,
  type PacerPlan,
  type PacerSession,
} from '@/lib/timer/pacer';
import {
  applyClockRollback,
  getElapsedMs,
  pauseStopwatch,
  resumeStopwatch,
  startStopwatch,
} from '@/lib/timer/stopwatch';
import type { MixerStore } from '@/stores/ambience/mixer-store';
import type { CoreRuntime } from '@/stores/core-runtime';
import type { ClockMonitor } from '@/stores/timers/clock-monitor';
import type { PausedStatus, PlaybackStatus } from '@/stores/timers/playback-status';
import { getTimerCueId } from '@/stores/timers/timer-cue';

/** The most reading time that a killed process can lose. */
const SAVE_INTERVAL_MS = 30 * SECOND_MS;

type PacerState = {
  /** `restored` is a paused session from a process that was killed. */
  status: PlaybackStatus | 'restored';
  session: PacerSession | null;
  /** The cues of `session` that have been handled. */
  cueCount: number;
  /** The saved session, until its summary is dismissed. */
  result: ReadingSession | null;
  startPacer: (plan: PacerPlan) => void;
  pausePacer: (status?: PausedStatus) => void;
  resumePacer: () => void;
  /** Saves the session. When the write fails, the session stays paused. */
  stopPacer: () => void;
  saveActualPage: (actualPage: number) => boolean;
  dismissResult: () => void;
  handleTick: () => void;
};

export type PacerStore = StoreApi<PacerState>;

function pauseSession(session: PacerSession, time: number): PacerSession {
  return { ...session, stopwatch: pauseStopwatch(session.stopwatch, time) };
}

function countDueCues(session: PacerSession, now: number): number {
  return getPacerProgress(session, getElapsedMs(session.stopwatch, now)).cueCount;
}

export function createPacerStore(
  core: CoreRuntime,
  mixerStore: MixerStore,
  { readTime, onRollback }: ClockMonitor,
): PacerStore {
  const { commit, database, services, settingsStore } = core;
  const restoredSession = readRunningTimer(database, 'pacer', pacerSessionSchema);
  let lastTickAt = 0;
  let lastSavedAt = 0;

  /** Saves `session` as paused at `now`, which is the state that a restart returns to. */
  function saveProgress(session: PacerSession, now: number): void {
    lastSavedAt = now;
    commit((transaction) => writeRunningTimer(transaction, 'pacer', pauseSession(session, now)));
  }

  function startAmbience(): void {
    mixerStore
      .getState()
      .setTimerSound('pacer', settingsStore.getState().settings.pacer.ambienceId);
  }

  return createStore<PacerState>((set, get) => {
    function runSession(session: PacerSession, now: number): void {
      lastTickAt = now;
      lastSavedAt = now;
      set({ session, status: 'playing' });
    }

    onRollback((rollback) => {
      const { session, status } = get();
      if (!session || status !== 'playing') return;
      runSession(
        { ...session, stopwatch: applyClockRollback(session.stopwatch, rollback) },
        rollback.currentTime,
      );
    });

    return {
      status: restoredSession ? 'restored' : 'stopped',
      session: restoredSession,
      cueCount: restoredSession ? countDueCues(restoredSession, services.clock.now()) : 0,
      result: null,
      startPacer({ startPage, ...pace }) {
        if (get().session) return;
        const now = readTime();
        const session = { startPage, ...pace, stopwatch: startStopwatch(now) };
        const { settings, reloadSettings } = settingsStore.getState();
        const { isCommitted } = commit((transaction) => {
          writeSettings(transaction, { pacer: { ...settings.pacer, ...pace } });
          writeRunningTimer(transaction, 'pacer', pauseSession(session, now));
        });
        if (!isCommitted) return;
        reloadSettings();
        runSession(session, now);
        startAmbience();
      },
      pausePacer(status = 'paused') {
        const now = readTime();
        const { session } = get();
        if (!session || get().status !== 'playing') return;
        // Suspension can delay a playback event, so an external pause is dated at the last tick.
        const pausedSession = pauseSession(session, status === 'paused' ? now : lastTickAt);
        set({ session: pausedSession, status });
        saveProgress(pausedSession, now);
      },
      resumePacer() {
        const now = readTime();
        const { session, status } = get();
        if (!session || status === 'playing') return;
        runSession({ ...session, stopwatch: resumeStopwatch(session.stopwatch, now) }, now);

        // Ambience that stopped for the same external cause returns with the pacer.
        const mixer = mixerStore.getState();
        if (status === 'restored') startAmbience();
        else if (status !== 'paused' && mixer.status === status) mixer.resumeMixer();
      },
      stopPacer() {
        const now = readTime();
        const { session } = get();
        if (!session) return;
        const pausedSession = pauseSession(session, now);
        const commitResult = commit((transaction) =>
          saveReadingSession(transaction, pausedSession),
        );
        if (!commitResult.isCommitted) {
          set({ session: pausedSession, status: 'paused' });
          return;
        }
        set({ session: null, status: 'stopped', cueCount: 0, result: commitResult.value });
        mixerStore.getState().setTimerSound('pacer', null);
      },
      saveActualPage(actualPage) {
        const { result } = get();
        if (!result) return false;
        const { isCommitted } = commit((transaction) =>
          updateActualPage(transaction, result.id, actualPage),
        );
        if (isCommitted) set({ result: { ...result, actualPage } });
        return isCommitted;
      },
      dismissResult: () => set({ result: null }),
      handleTick() {
        const now = readTime();
        const { session, status } = get();
        if (!session || status !== 'playing') return;
        lastTickAt = now;
        const cueCount = countDueCues(session, now);
        const isCueDue = cueCount > get().cueCount;
        if (isCueDue) {
          services.audio.playCue(getTimerCueId(core, 'pacer'));
          set({ cueCount });
        }
        if (isCueDue || now - lastSavedAt >= SAVE_INTERVAL_MS) saveProgress(session, now);
      },
    };
  });
}
