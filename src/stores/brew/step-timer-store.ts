import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Transaction } from '@/db/database';
import {
  deleteRunningTimer,
  readRunningTimer,
  writeRunningTimer,
} from '@/db/timers/running-timers';
import {
  deriveStepTimer,
  getPositionMs,
  type SavedStepTimer,
  type StepTimer,
} from '@/lib/brew/step-timer';
import { getStepProgress, type Timeline } from '@/lib/brew/timeline';
import {
  applyClockRollback,
  getElapsedMs,
  pauseStopwatch,
  resumeStopwatch,
  startStopwatch,
  stopwatchSchema,
  type Stopwatch,
} from '@/lib/timer/stopwatch';

import type { CoreRuntime } from '../core-runtime';
import { createClockMonitor } from '../timers/clock-monitor';

/** A failed write leaves `timer` unchanged. Actions with a result then return `false` or `null`. */
type StepTimerState<Recipe> = {
  /** Changes on each action and each new step, not on each tick. */
  timer: StepTimer<Recipe> | null;
  /** Returns `false` while another timer exists. */
  startTimer: (recipe: Recipe) => boolean;
  /** Starts a timer in place of the existing one. */
  replaceTimer: (recipe: Recipe) => boolean;
  pauseTimer: () => void;
  resumeTimer: () => void;
  /** Ends the step `stepIndex` if it is still the current one. */
  skipStep: (stepIndex: number) => void;
  /** Removes the timer and runs `saveResult` in one transaction, then returns its value. */
  finishTimer: <Value>(
    saveResult: (transaction: Transaction, timer: StepTimer<Recipe>) => Value,
  ) => Value | null;
  discardTimer: () => boolean;
  /** Updates `stepIndex` from the clock and returns whether it increased. */
  refreshStep: () => boolean;
};

export type StepTimerStore<Recipe> = StoreApi<StepTimerState<Recipe>>;

type Options<Recipe> = {
  kind: 'brew' | 'tea';
  recipeSchema: v.GenericSchema<Recipe>;
  buildTimeline: (recipe: Recipe) => Timeline;
};

const savedTimerSchema = v.object({
  recipe: v.unknown(),
  stopwatch: stopwatchSchema,
  skippedMs: v.pipe(v.number(), v.minValue(0)),
});

export function createStepTimerStore<Recipe>(
  { services: { clock }, database, commit, notificationStore }: CoreRuntime,
  { kind, recipeSchema, buildTimeline }: Options<Recipe>,
): StepTimerStore<Recipe> {
  const { requestPermission, syncNotifications } = notificationStore.getState();
  const { readTime, onRollback } = createClockMonitor(clock);

  function deriveTimer(savedTimer: SavedStepTimer<Recipe>): StepTimer<Recipe> {
    return deriveStepTimer(savedTimer, buildTimeline(savedTimer.recipe), clock.now());
  }

  function restoreTimer(): StepTimer<Recipe> | null {
    const savedTimer = readRunningTimer(database, kind, savedTimerSchema);
    if (!savedTimer || !v.is(recipeSchema, savedTimer.recipe)) return null;
    // The clock may have been set back while the app was not running.
    const now = clock.now();
    const stopwatch = applyClockRollback(savedTimer.stopwatch, {
      previousTime: now,
      currentTime: now,
    });
    return deriveTimer({ ...savedTimer, recipe: savedTimer.recipe, stopwatch });
  }

  return createStore<StepTimerState<Recipe>>((set, get) => {
    function saveTimer({ recipe, stopwatch, skippedMs }: SavedStepTimer<Recipe>): boolean {
      const savedTimer = { recipe, stopwatch, skippedMs };
      const { isCommitted } = commit((transaction) =>
        writeRunningTimer(transaction, kind, savedTimer),
      );
      if (!isCommitted) return false;
      set({ timer: deriveTimer(savedTimer) });
      void syncNotifications();
      return true;
    }

    function updateStopwatch(update: (stopwatch: Stopwatch, now: number) => Stopwatch): void {
      const now = readTime();
      const { timer } = get();
      if (timer) saveTimer({ ...timer, stopwatch: update(timer.stopwatch, now) });
    }

    onRollback((rollback) =>
      updateStopwatch((stopwatch) => applyClockRollback(stopwatch, rollback)),
    );

    return {
      timer: restoreTimer(),
      startTimer: (recipe) => get().timer === null && get().replaceTimer(recipe),
      replaceTimer(recipe) {
        const isSaved = saveTimer({ recipe, stopwatch: startStopwatch(readTime()), skippedMs: 0 });
        if (isSaved) void requestPermission();
        return isSaved;
      },
      pauseTimer: () => updateStopwatch(pauseStopwatch),
      resumeTimer: () => updateStopwatch(resumeStopwatch),
      skipStep(stepIndex) {
        const now = readTime();
        const { timer } = get();
        if (!timer) return;
        const positionMs = getPositionMs(timer, getElapsedMs(timer.stopwatch, now));
        const progress = getStepProgress(timer.timeline, positionMs);
        if (progress.stepIndex === stepIndex) {
          saveTimer({ ...timer, skippedMs: timer.skippedMs + progress.remainingMs });
        }
      },
      finishTimer(saveResult) {
        const { timer } = get();
        if (!timer) return null;
        const result = commit((transaction) => {
          deleteRunningTimer(transaction, kind);
          return saveResult(transaction, timer);
        });
        if (!result.isCommitted) return null;
        set({ timer: null });
        void syncNotifications();
        return result.value;
      },
      discardTimer: () => get().finishTimer(() => true) ?? false,
      refreshStep() {
        const now = readTime();
        const previousTimer = get().timer;
        if (!previousTimer) return false;
        const timer = deriveStepTimer(previousTimer, previousTimer.timeline, now);
        if (timer.stepIndex !== previousTimer.stepIndex) set({ timer });
        return timer.stepIndex > previousTimer.stepIndex;
      },
    };
  });
}
