import * as v from 'valibot';
import { createStore } from 'zustand/vanilla';

import type { Transaction } from '@/db/database';
import {
  deleteRunningTimer,
  readRunningTimer,
  writeRunningTimer,
} from '@/db/timers/running-timers';
import {
  createSavedTimerSchema,
  restoreStepTimer,
  type SavedStepTimerSchema,
} from '@/lib/timer/saved-step-timer';
import {
  deriveStepTimer,
  isCountingDown,
  resizeCurrentStep,
  seekToStep,
  type StepTimer,
  type StepTimerFields,
} from '@/lib/timer/step-timer';
import {
  applyClockJump,
  pauseStopwatch,
  resumeStopwatch,
  startStopwatch,
} from '@/lib/timer/stopwatch';
import type { Timeline } from '@/lib/timer/timeline';
import type { CoreRuntime } from '@/stores/core-runtime';

import { createClockMonitor } from './clock-monitor';
import { startStepAlerts, type StepAlertOptions } from './step-alerts';
import type { StepTimerState, StepTimerStore } from './step-timer-state';

type Options<Plan> = StepAlertOptions<Plan> & {
  kind: 'focus' | 'brew' | 'tea';
  planSchema: v.GenericSchema<unknown, Plan>;
  version1Schema: SavedStepTimerSchema<Plan>;
  /** Called once, at the start. The timer is saved with the result. */
  buildTimeline: (plan: Plan) => Timeline;
  /** Runs in every transaction that saves the timer. */
  saveProgress?: (transaction: Transaction, timer: StepTimer<Plan>) => void;
};

type TimerUpdate<Plan> = (timer: StepTimer<Plan>, now: number) => StepTimerFields<Plan>;

/** Restores the saved timer of `kind` and starts its cues and notifications. */
export function createStepTimerStore<Plan>(
  core: CoreRuntime,
  { kind, planSchema, version1Schema, buildTimeline, saveProgress, ...alertOptions }: Options<Plan>,
): StepTimerStore<Plan> {
  const { commit, database, lifecycle, notificationStore, services } = core;
  const { requestPermission, syncNotifications } = notificationStore.getState();
  const { readTime, onRollback } = createClockMonitor(services.clock);
  const schema = v.union([createSavedTimerSchema(planSchema), version1Schema]);
  const savedTimer = readRunningTimer(database, kind, schema);

  function saveTimer(
    { plan, timeline, stopwatch, offsetMs }: StepTimerFields<Plan>,
    write?: (transaction: Transaction) => void,
  ): boolean {
    const fields = { plan, timeline, stopwatch, offsetMs };
    const timer = deriveStepTimer(fields, services.clock.now());
    const { isCommitted } = commit((transaction) => {
      write?.(transaction);
      saveProgress?.(transaction, timer);
      writeRunningTimer(transaction, kind, { ...fields, savedAt: transaction.now });
    });
    if (isCommitted) timerStore.setState({ timer });
    return isCommitted;
  }

  /** Returns the timer at the step that is due now, which the state can trail by one poll. */
  function readTimer(): StepTimer<Plan> | null {
    const now = readTime();
    const { timer } = timerStore.getState();
    return timer && deriveStepTimer(timer, now);
  }

  function updateTimer(update: TimerUpdate<Plan>): void {
    const timer = readTimer();
    if (timer && saveTimer(update(timer, services.clock.now()))) void syncNotifications();
  }

  function updateStep(stepIndex: number, update: TimerUpdate<Plan>): void {
    if (readTimer()?.stepIndex === stepIndex) updateTimer(update);
  }

  const timerStore = createStore<StepTimerState<Plan>>((set, get) => ({
    timer: savedTimer && restoreStepTimer(savedTimer, readTime()),
    startTimer: (plan, write) => get().timer === null && get().replaceTimer(plan, write),
    replaceTimer(plan, write) {
      const stopwatch = startStopwatch(readTime());
      const timeline = buildTimeline(plan);
      const isSaved = saveTimer({ plan, timeline, stopwatch, offsetMs: 0 }, write);
      if (isSaved) void requestPermission();
      return isSaved;
    },
    updatePlan(plan, write) {
      const timer = readTimer();
      return timer !== null && saveTimer({ ...timer, plan }, write);
    },
    pauseTimer: () =>
      updateTimer((timer, now) => ({ ...timer, stopwatch: pauseStopwatch(timer.stopwatch, now) })),
    resumeTimer: () =>
      updateTimer((timer, now) => ({ ...timer, stopwatch: resumeStopwatch(timer.stopwatch, now) })),
    skipStep: (stepIndex) =>
      updateStep(stepIndex, (timer, now) => seekToStep(timer, stepIndex + 1, now)),
    rewindStep: (stepIndex) =>
      updateStep(stepIndex, (timer, now) => seekToStep(timer, stepIndex - 1, now)),
    adjustStep: (stepIndex, changeMs) =>
      updateStep(stepIndex, (timer, now) => resizeCurrentStep(timer, changeMs, now)),
    finishTimer(saveResult) {
      const timer = readTimer();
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
  }));

  onRollback((rollback) => {
    const { timer } = timerStore.getState();
    if (!timer) return;
    const correctedTimer = { ...timer, stopwatch: applyClockJump(timer.stopwatch, rollback) };
    // The correction applies even if it cannot be saved.
    timerStore.setState({ timer: correctedTimer });
    saveTimer(correctedTimer);
    void syncNotifications();
  });
  startStepAlerts(core, timerStore, readTimer, alertOptions);
  // Renews `savedAt` before the process can be killed.
  lifecycle.onBackground(() => {
    const timer = readTimer();
    if (timer && isCountingDown(timer)) saveTimer(timer);
  });
  return timerStore;
}
