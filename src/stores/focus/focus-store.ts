import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Transaction } from '@/db/database';
import { saveFocusRounds } from '@/db/focus/focus-sessions';
import { writeSettings } from '@/db/settings/settings';
import { buildFocusTimeline, focusPlanSchema, version1FocusSchema } from '@/lib/focus/focus-plan';
import {
  deriveFocusSession,
  FOCUS_EXTENSION_MIN,
  hasRoundsLeft,
  hasUnsavedSteps,
  isFocusExtendable,
  listUnsavedRounds,
  type FocusSession,
  type FocusTimer,
} from '@/lib/focus/focus-session';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/units';
import { getOvertimeMs, isCountingDown, isInOvertime } from '@/lib/timer/step-timer';
import type { CoreRuntime } from '@/stores/core-runtime';
import { createStepTimerStore } from '@/stores/timing/step-timer-store';
import { getTimerCueId } from '@/stores/timing/timer-cue';

import { buildFocusMessage } from './focus-message';

/** How long a session waits for its next phase before it is removed. */
const IDLE_TIMEOUT_MS = 12 * HOUR_MS;

/** A failed write leaves `session` unchanged. */
type FocusState = {
  /** Stays, in overtime, from the end of a phase until the next one starts or `endFocus` runs. */
  session: FocusSession | null;
  /** Takes the label and the cycle from the settings. */
  startFocus: (roundMin: number) => void;
  /** Starts the break that a finished round offers. */
  startBreak: () => void;
  /** Starts the next round, in place of a break that is offered or running. */
  startNextRound: () => void;
  pauseFocus: () => void;
  resumeFocus: () => void;
  extendFocus: () => void;
  /** Saves the finished rounds and the time spent in the current one. */
  saveRounds: () => void;
  /** Saves the rounds and removes the session. */
  endFocus: () => void;
  /** Removes a finished session that has no round left. */
  dismissCompletion: () => void;
};

export type FocusStore = StoreApi<FocusState>;

function writeRounds(transaction: Transaction, timer: FocusTimer): void {
  saveFocusRounds(transaction, listUnsavedRounds(timer, transaction.now));
}

export function createFocusStore(core: CoreRuntime): FocusStore {
  const { lifecycle, services, settingsStore } = core;
  const timerStore = createStepTimerStore(core, {
    kind: 'focus',
    planSchema: focusPlanSchema,
    version1Schema: version1FocusSchema,
    buildTimeline: buildFocusTimeline,
    buildMessage: buildFocusMessage,
    getCueId: () => getTimerCueId(core, 'focus'),
    saveProgress: writeRounds,
  });
  const timerActions = timerStore.getState();

  function saveRounds(): void {
    const { timer } = timerStore.getState();
    if (!timer) return;
    timerActions.updatePlan({ ...timer.plan, savedStepCount: timer.stepIndex }, (transaction) =>
      writeRounds(transaction, timer),
    );
  }

  function startPhase(session: FocusSession, phaseIndex: number): void {
    const plan = { ...session.plan, firstPhaseIndex: phaseIndex, savedStepCount: 0 };
    timerActions.replaceTimer(plan, (transaction) => writeRounds(transaction, session));
  }

  function endFocus(): void {
    timerActions.finishTimer(writeRounds);
  }

  const focusStore = createStore<FocusState>((_, get) => ({
    session: deriveFocusSession(timerActions.timer),
    startFocus(roundMin) {
      const { settings, reloadSettings } = settingsStore.getState();
      const { label, cycle, isCycleEnabled } = settings.focus;
      const plan = {
        id: services.generateId(),
        roundMin,
        label,
        cycle: isCycleEnabled ? cycle : null,
        firstPhaseIndex: 0,
        savedStepCount: 0,
      };
      const isStarted = timerActions.startTimer(plan, (transaction) =>
        writeSettings(transaction, { focus: { ...settings.focus, plannedMin: roundMin } }),
      );
      if (isStarted) reloadSettings();
    },
    startBreak() {
      const { session } = get();
      if (session?.kind === 'round' && isInOvertime(session))
        startPhase(session, session.phaseIndex + 1);
    },
    startNextRound() {
      const { session } = get();
      if (!session || !hasRoundsLeft(session)) return;
      if (session.kind !== 'round') startPhase(session, session.phaseIndex + 1);
      else if (isInOvertime(session)) startPhase(session, session.phaseIndex + 2);
    },
    pauseFocus: timerActions.pauseTimer,
    resumeFocus: timerActions.resumeTimer,
    extendFocus() {
      const { session } = get();
      if (session && isFocusExtendable(session)) {
        timerActions.adjustStep(session.stepIndex, FOCUS_EXTENSION_MIN * MINUTE_MS);
      }
    },
    saveRounds,
    endFocus,
    dismissCompletion() {
      const { session } = get();
      if (session && isInOvertime(session) && !hasRoundsLeft(session)) endFocus();
    },
  }));

  function removeIdleSession(): void {
    const { timer } = timerStore.getState();
    if (timer && getOvertimeMs(timer, services.clock.now()) > IDLE_TIMEOUT_MS) endFocus();
  }

  timerStore.subscribe(({ timer }) => {
    focusStore.setState({ session: deriveFocusSession(timer) });
    if (timer && hasUnsavedSteps(timer)) saveRounds();
  });
  // The current round counts toward Stats and the streak minute by minute.
  lifecycle.onTimeChange(() => {
    if (isCountingDown(timerStore.getState().timer)) saveRounds();
  });
  lifecycle.onTimeChange(removeIdleSession);
  saveRounds();
  removeIdleSession();
  return focusStore;
}
