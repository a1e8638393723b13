import { createStore, type StoreApi } from 'zustand/vanilla';

import { saveFocusRounds } from '@/db/focus/focus-sessions';
import { writeSettings } from '@/db/settings/settings';
import { buildFocusTimeline, focusPlanSchema, version1FocusSchema } from '@/lib/focus/focus-plan';
import {
  deriveFocusSession,
  FOCUS_EXTENSION_MIN,
  hasUnsavedSteps,
  isFocusExtendable,
  listUnsavedRounds,
  type FocusSession,
} from '@/lib/focus/focus-session';
import { MINUTE_MS } from '@/lib/time/units';
import { isInOvertime } from '@/lib/timer/step-timer';
import type { MixerStore } from '@/stores/ambience/mixer-store';
import type { CoreRuntime } from '@/stores/core-runtime';
import { createStepTimerStore } from '@/stores/timers/step-timer-store';
import { getTimerCueId } from '@/stores/timers/timer-cue';

import { buildFocusMessage } from './focus-message';

/** A failed write leaves `session` unchanged. */
type FocusState = {
  /** Stays, in overtime, from the end of a phase until the next one starts or `endFocus` runs. */
  session: FocusSession | null;
  startFocus: (roundMin: number) => void;
  pauseFocus: () => void;
  resumeFocus: () => void;
  extendFocus: () => void;
  /** Saves the time spent in an unfinished round and removes the session. */
  endFocus: () => void;
};

export type FocusStore = StoreApi<FocusState>;

export function createFocusStore(core: CoreRuntime, mixerStore: MixerStore): FocusStore {
  const timerStore = createStepTimerStore(core, {
    kind: 'focus',
    planSchema: focusPlanSchema,
    version1Schema: version1FocusSchema,
    buildTimeline: buildFocusTimeline,
    buildMessage: buildFocusMessage,
    getCueId: () => getTimerCueId(core, 'focus'),
  });
  const { startTimer, updatePlan, pauseTimer, resumeTimer, adjustStep, finishTimer } =
    timerStore.getState();

  const focusStore = createStore<FocusState>((_, get) => ({
    session: null,
    startFocus(roundMin) {
      const { settings, reloadSettings } = core.settingsStore.getState();
      const plan = { roundMin, label: null, cycle: null, firstPhaseIndex: 0, savedStepCount: 0 };
      const isStarted = startTimer(plan, (transaction) =>
        writeSettings(transaction, { focus: { ...settings.focus, plannedMin: roundMin } }),
      );
      if (!isStarted) return;
      reloadSettings();
      mixerStore.getState().setTimerSound('focus', settings.focus.ambienceId);
    },
    pauseFocus: pauseTimer,
    resumeFocus: resumeTimer,
    extendFocus() {
      const { session } = get();
      if (session && isFocusExtendable(session)) {
        adjustStep(session.stepIndex, FOCUS_EXTENSION_MIN * MINUTE_MS);
      }
    },
    endFocus() {
      finishTimer((transaction, timer) =>
        saveFocusRounds(transaction, listUnsavedRounds(timer, transaction.now)),
      );
    },
  }));

  function handleTimerChange(): void {
    const { timer } = timerStore.getState();
    focusStore.setState({ session: deriveFocusSession(timer) });
    if (!timer || isInOvertime(timer)) mixerStore.getState().setTimerSound('focus', null);
    if (!timer || !hasUnsavedSteps(timer)) return;
    updatePlan({ ...timer.plan, savedStepCount: timer.stepIndex }, (transaction) => {
      const rounds = listUnsavedRounds(timer, transaction.now);
      saveFocusRounds(
        transaction,
        rounds.filter(({ isCompleted }) => isCompleted),
      );
    });
  }

  timerStore.subscribe(handleTimerChange);
  handleTimerChange();
  return focusStore;
}
