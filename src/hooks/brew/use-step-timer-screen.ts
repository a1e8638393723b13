import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, useState } from 'react';
import { useStore } from 'zustand';

import { useLeaveGuard, type LeaveGuard } from '@/hooks/navigation/use-leave-guard';
import type { StepTimer } from '@/lib/timer/step-timer';
import type { StepTimerStore } from '@/stores/timing/step-timer-state';

/**
 * Returns the timer to display and the guard that asks before leaving it. A timer that has just
 * ended stays visible during the exit transition. A screen that gains focus without a timer, as
 * from an old notification, leaves for `fallbackHref`.
 */
export function useStepTimerScreen<Plan>(
  timerStore: StepTimerStore<Plan>,
  fallbackHref: Href,
): { timer: StepTimer<Plan> | null; guard: LeaveGuard } {
  const activeTimer = useStore(timerStore, (state) => state.timer);
  const guard = useLeaveGuard(activeTimer !== null);
  const [displayedTimer, setDisplayedTimer] = useState(activeTimer);
  if (activeTimer && activeTimer !== displayedTimer) setDisplayedTimer(activeTimer);

  useFocusEffect(
    useCallback(() => {
      if (!timerStore.getState().timer) router.dismissTo(fallbackHref);
    }, [timerStore, fallbackHref]),
  );

  return { timer: displayedTimer, guard };
}
