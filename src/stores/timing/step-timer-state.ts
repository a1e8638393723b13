import type { StoreApi } from 'zustand/vanilla';

import type { Transaction } from '@/db/database';
import type { StepTimer } from '@/lib/timer/step-timer';

/** Runs in the transaction that saves the timer. */
type Write = (transaction: Transaction) => void;

/**
 * A failed write leaves `timer` unchanged; actions with a result then return `false` or `null`.
 * An action that takes a `stepIndex` does nothing unless that step is still the current one.
 */
export type StepTimerState<Plan> = {
  /** Changes on each action and each new step, not on each tick. */
  timer: StepTimer<Plan> | null;
  /** Returns `false` while another timer exists. */
  startTimer: (plan: Plan, write?: Write) => boolean;
  /** Starts a timer in place of the existing one. */
  replaceTimer: (plan: Plan, write?: Write) => boolean;
  /** Keeps the timeline and the scheduled notifications. */
  updatePlan: (plan: Plan, write?: Write) => boolean;
  pauseTimer: () => void;
  resumeTimer: () => void;
  /** Moves to the start of the next step, or of the overtime. */
  skipStep: (stepIndex: number) => void;
  /** Moves to the start of the previous step, if there is one. */
  rewindStep: (stepIndex: number) => void;
  /** Adds `changeMs`, which may be negative, to the step's duration. */
  adjustStep: (stepIndex: number, changeMs: number) => void;
  /** Removes the timer and runs `saveResult` in one transaction, then returns its value. */
  finishTimer: <Value>(
    saveResult: (transaction: Transaction, timer: StepTimer<Plan>) => Value,
  ) => Value | null;
  discardTimer: () => boolean;
};

export type StepTimerStore<Plan> = StoreApi<StepTimerState<Plan>>;
