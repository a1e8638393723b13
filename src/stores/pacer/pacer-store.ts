import { createStore } from 'zustand/vanilla';

import {
  correctReadingSession,
  findReadingSession,
  saveReadingSession,
} from '@/db/pacer/reading-sessions';
import { writeSettings } from '@/db/settings/settings';
import {
  deleteRunningTimer,
  readRunningTimer,
  writeRunningTimer,
} from '@/db/timers/running-timers';
import {
  correctSessionPage,
  getGoalFraction,
  getSessionProgress,
  pacerSessionSchema,
  stepCueInterval,
  type PacerSession,
} from '@/lib/pacer/pacer-session';
import { HOUR_MS, SECOND_MS } from '@/lib/time/units';
import {
  applyClockJump,
  getElapsedMs,
  pauseStopwatch,
  resumeStopwatch,
  startStopwatch,
  type ClockJump,
} from '@/lib/timer/stopwatch';
import type { CoreRuntime } from '@/stores/core-runtime';
import type { ClockMonitor } from '@/stores/timing/clock-monitor';
import { getGoalCueId, getTimerCueId } from '@/stores/timing/timer-cue';

import type { PacerState, PacerStore } from './pacer-state';

/** The most reading time that a killed process can lose. */
const SAVE_INTERVAL_MS = 30 * SECOND_MS;
/** Ticks arrive twice a second, so a longer gap is a clock that was set forward, not reading. */
const MAX_TICK_GAP_MS = HOUR_MS;

function pauseSession(session: PacerSession, time: number): PacerSession {
  return { ...session, stopwatch: pauseStopwatch(session.stopwatch, time) };
}

function countDueCues(session: PacerSession, now: number): number {
  return getSessionProgress(session, getElapsedMs(session.stopwatch, now)).cueCount;
}

/**
 * Saves `session` as paused, which is the state that a restart returns to, and counts its time in
 * Stats. The pace of a session without a book is remembered in the settings.
 */
function saveProgress({ commit, settingsStore }: CoreRuntime, session: PacerSession): boolean {
  const { settings, reloadSettings } = settingsStore.getState();
  const { bookId, pagesPerCue, minutesPerCue } = session;
  const hasNewDefaultPace =
    bookId === null &&
    (pagesPerCue !== settings.pacer.pagesPerCue || minutesPerCue !== settings.pacer.minutesPerCue);
  const { isCommitted } = commit((transaction) => {
    const pausedSession = pauseSession(session, transaction.now);
    writeRunningTimer(transaction, 'pacer', pausedSession);
    saveReadingSession(transaction, pausedSession);
    if (hasNewDefaultPace)
      writeSettings(transaction, { pacer: { ...settings.pacer, pagesPerCue, minutesPerCue } });
  });
  if (isCommitted && hasNewDefaultPace) reloadSettings();
  return isCommitted;
}

export function createPacerStore(core: CoreRuntime, clockMonitor: ClockMonitor): PacerStore {
  const { commit, database, services } = core;
  const restoredSession = readRunningTimer(database, 'pacer', pacerSessionSchema);
  // Format version 1 counted a session only when it stopped.
  if (restoredSession && !findReadingSession(database, restoredSession.id))
    saveProgress(core, restoredSession);
  let lastTickAt = 0;
  let lastSavedAt = 0;

  return createStore<PacerState>((set, get) => {
    function runSession(session: PacerSession, now: number): void {
      lastTickAt = now;
      lastSavedAt = now;
      set({ session, status: 'playing' });
    }

    function skipClockJump(jump: ClockJump): void {
      const { session, status } = get();
      if (!session || status !== 'playing') return;
      runSession(
        { ...session, stopwatch: applyClockJump(session.stopwatch, jump) },
        jump.currentTime,
      );
    }

    /** Returns the time. Call it before reading `session`, which a clock jump replaces. */
    function readTime(): number {
      const now = clockMonitor.readTime();
      if (now - lastTickAt > MAX_TICK_GAP_MS)
        skipClockJump({ previousTime: lastTickAt, currentTime: now });
      return now;
    }

    function updateSession(
      update: (session: PacerSession, elapsedMs: number) => PacerSession,
    ): boolean {
      const now = readTime();
      const { session } = get();
      if (!session) return false;
      const nextSession = update(session, getElapsedMs(session.stopwatch, now));
      const isSaved = saveProgress(core, nextSession);
      if (isSaved) set({ session: nextSession });
      return isSaved;
    }

    clockMonitor.onRollback(skipClockJump);

    return {
      status: restoredSession ? 'restored' : 'stopped',
      session: restoredSession,
      cueCount: restoredSession ? countDueCues(restoredSession, services.clock.now()) : 0,
      result: null,
      startPacer({ bookId = null, ...plan }) {
        if (get().session) return;
        const now = readTime();
        const session = {
          ...plan,
          id: services.generateId(),
          bookId,
          hasReachedGoal: false,
          stopwatch: startStopwatch(now),
        };
        if (saveProgress(core, session)) runSession(session, now);
      },
      pausePacer(status = 'paused') {
        const now = readTime();
        const { session } = get();
        if (!session || get().status !== 'playing') return;
        // Suspension can delay a playback event, so an external pause is dated at the last tick.
        const pausedSession = pauseSession(session, status === 'paused' ? now : lastTickAt);
        set({ session: pausedSession, status });
        saveProgress(core, pausedSession);
      },
      resumePacer() {
        const now = readTime();
        const { session, status } = get();
        if (!session || status === 'playing') return;
        runSession({ ...session, stopwatch: resumeStopwatch(session.stopwatch, now) }, now);
      },
      correctPage: (page) =>
        updateSession((session, elapsedMs) => correctSessionPage(session, page, elapsedMs)),
      adjustCueInterval: (direction) =>
        updateSession((session, elapsedMs) => stepCueInterval(session, direction, elapsedMs)),
      stopPacer() {
        const now = readTime();
        const { session } = get();
        if (!session) return;
        const pausedSession = pauseSession(session, now);
        const result = commit((transaction) => {
          deleteRunningTimer(transaction, 'pacer');
          return saveReadingSession(transaction, pausedSession);
        });
        if (result.isCommitted)
          set({ session: null, status: 'stopped', cueCount: 0, result: result.value });
        else set({ session: pausedSession, status: 'paused' });
      },
      saveActualPage(actualPage) {
        const { result } = get();
        if (!result) return false;
        const correctedResult = { ...result, actualPage };
        const { isCommitted } = commit((transaction) =>
          correctReadingSession(transaction, result, correctedResult),
        );
        if (isCommitted) set({ result: correctedResult });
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
        const isGoalDue =
          !session.hasReachedGoal &&
          getGoalFraction(session, getElapsedMs(session.stopwatch, now)) === 1;
        if (!isCueDue && !isGoalDue && now - lastSavedAt < SAVE_INTERVAL_MS) return;

        if (isGoalDue) services.audio.playCue(getGoalCueId(core));
        else if (isCueDue) services.audio.playCue(getTimerCueId(core, 'pacer'));
        const nextSession = isGoalDue ? { ...session, hasReachedGoal: true } : session;
        set({ session: nextSession, cueCount });
        // Saving now would make a long write finish without a pause, so a later tick saves.
        if (core.getOpenCommit()) return;
        lastSavedAt = now;
        saveProgress(core, nextSession);
      },
    };
  });
}
