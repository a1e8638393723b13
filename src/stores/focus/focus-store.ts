import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Transaction } from '@/db/database';
import { saveFocusSession } from '@/db/focus/focus-sessions';
import { writeSettings } from '@/db/settings/settings';
import { readRunningTimer, writeRunningTimer } from '@/db/timers/running-timers';
import { getEndTime, getRemainingMs, type Countdown } from '@/lib/timer/countdown';
import {
  FOCUS_EXTENSION_MIN,
  isFocusExtendable,
  restoreFocusSession,
  savedFocusSchema,
} from '@/lib/timer/focus';
import {
  applyClockRollback,
  pauseStopwatch,
  resumeStopwatch,
  startStopwatch,
} from '@/lib/timer/stopwatch';
import type { MixerStore } from '@/stores/ambience/mixer-store';
import type { CoreRuntime } from '@/stores/core-runtime';
import type { ClockMonitor } from '@/stores/timers/clock-monitor';

type FocusState = {
  session: Countdown | null;
  /** The length of the completed session, until its completion screen is dismissed. */
  completedMin: number | null;
  startFocus: (plannedMin: number) => void;
  pauseFocus: () => void;
  resumeFocus: () => void;
  extendFocus: () => void;
  /** Saves the session, as completed if no time is left. When the write fails, it stays paused. */
  endFocus: () => void;
  dismissCompletion: () => void;
};

export type FocusStore = StoreApi<FocusState>;

function writeSession(transaction: Transaction, session: Countdown): void {
  writeRunningTimer(transaction, 'focus', { ...session, savedAt: transaction.now });
}

export function createFocusStore(
  core: CoreRuntime,
  mixerStore: MixerStore,
  { readTime, onRollback }: ClockMonitor,
): FocusStore {
  const { commit, database, lifecycle, notificationStore, settingsStore } = core;
  const savedSession = readRunningTimer(database, 'focus', savedFocusSchema);
  const restoredSession = savedSession && restoreFocusSession(savedSession, readTime());

  return createStore<FocusState>((set, get) => {
    /** Applies `getChanges` to a session that has time left, unless the write fails. */
    function updateSession(
      getChanges: (session: Countdown, now: number) => Partial<Countdown>,
    ): void {
      const now = readTime();
      const { session } = get();
      if (!session || getRemainingMs(session, now) <= 0) return;
      const nextSession = { ...session, ...getChanges(session, now) };
      if (saveProgress(nextSession)) set({ session: nextSession });
    }

    function saveProgress(session: Countdown): boolean {
      return commit((transaction) => writeSession(transaction, session)).isCommitted;
    }

    onRollback((rollback) => {
      const { session } = get();
      if (!session) return;
      const nextSession = {
        ...session,
        stopwatch: applyClockRollback(session.stopwatch, rollback),
      };
      set({ session: nextSession });
      saveProgress(nextSession);
    });

    // A recent `savedAt` lets the next process detect a clock that was set back in between.
    lifecycle.onBackground(() => {
      const { session } = get();
      if (session) saveProgress(session);
    });

    return {
      session: restoredSession,
      completedMin: null,
      startFocus(plannedMin) {
        if (get().session) return;
        const session = { plannedMin, stopwatch: startStopwatch(readTime()) };
        const { settings, reloadSettings } = settingsStore.getState();
        const { isCommitted } = commit((transaction) => {
          writeSettings(transaction, { focus: { ...settings.focus, plannedMin } });
          writeSession(transaction, session);
        });
        if (!isCommitted) return;
        reloadSettings();
        set({ session, completedMin: null });
        mixerStore.getState().setTimerSound('focus', settings.focus.ambienceId);
        void notificationStore.getState().requestPermission();
      },
      pauseFocus: () =>
        updateSession(({ stopwatch }, now) => ({ stopwatch: pauseStopwatch(stopwatch, now) })),
      resumeFocus: () =>
        updateSession(({ stopwatch }, now) => ({ stopwatch: resumeStopwatch(stopwatch, now) })),
      extendFocus: () =>
        updateSession((session) =>
          isFocusExtendable(session)
            ? { plannedMin: session.plannedMin + FOCUS_EXTENSION_MIN }
            : {},
        ),
      endFocus() {
        const now = readTime();
        const { session } = get();
        if (!session) return;
        const endedAt = Math.min(now, getEndTime(session, now));
        const endedSession = { ...session, stopwatch: pauseStopwatch(session.stopwatch, endedAt) };
        const commitResult = commit((transaction) => saveFocusSession(transaction, endedSession));
        if (commitResult.isCommitted) {
          set({
            session: null,
            completedMin: commitResult.value.completed ? session.plannedMin : null,
          });
        } else {
          set({ session: endedSession });
        }
        mixerStore.getState().setTimerSound('focus', null);
      },
      dismissCompletion: () => set({ completedMin: null }),
    };
  });
}
