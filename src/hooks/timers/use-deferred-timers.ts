import { useDeferredValue } from 'react';
import { useStore } from 'zustand';

import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { CoffeePlan } from '@/lib/brew/coffee-plan';
import type { TeaPlan } from '@/lib/brew/tea-plan';
import type { FocusSession } from '@/lib/focus/focus-session';
import type { PacerSession } from '@/lib/pacer/pacer-session';
import type { StepTimer } from '@/lib/timer/step-timer';

import { useFocusStore, usePacerStore } from './use-timer-stores';

type Timers = {
  pacerSession: PacerSession | null;
  focusSession: FocusSession | null;
  coffeeTimer: StepTimer<CoffeePlan> | null;
  teaTimer: StepTimer<TeaPlan> | null;
};

/**
 * Returns the timers for the rows and chips that every mounted screen has. They update in a later
 * render, so that starting a timer renders its own screen first.
 */
export function useDeferredTimers(): Timers {
  const { coffeeTimerStore, teaTimerStore } = useRuntime();
  return {
    pacerSession: useDeferredValue(usePacerStore((state) => state.session)),
    focusSession: useDeferredValue(useFocusStore((state) => state.session)),
    coffeeTimer: useDeferredValue(useStore(coffeeTimerStore, (state) => state.timer)),
    teaTimer: useDeferredValue(useStore(teaTimerStore, (state) => state.timer)),
  };
}
