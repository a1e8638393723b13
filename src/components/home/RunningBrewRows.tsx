import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { describeCoffeeStep, describeTeaStep } from '@/components/brew/timer/describe-step';
import { RunningStepRow } from '@/components/brew/timer/RunningStepRow';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { getMethodName, getTeaName } from '@/i18n/brew-text';

export function RunningBrewRows(): ReactNode {
  const { coffeeTimerStore, teaTimerStore } = useRuntime();
  const coffeeTimer = useStore(coffeeTimerStore, (state) => state.timer);
  const teaTimer = useStore(teaTimerStore, (state) => state.timer);
  const unitSystem = useSetting('units');

  return (
    <>
      {coffeeTimer && (
        <RunningStepRow
          timerStore={coffeeTimerStore}
          timer={coffeeTimer}
          title={getMethodName(coffeeTimer.plan.methodId)}
          stepLabel={describeCoffeeStep(coffeeTimer).label}
          timerHref="/brew/timer"
        />
      )}
      {teaTimer && (
        <RunningStepRow
          timerStore={teaTimerStore}
          timer={teaTimer}
          title={getTeaName(teaTimer.plan)}
          stepLabel={describeTeaStep(teaTimer, unitSystem).label}
          timerHref="/brew/tea/timer"
        />
      )}
    </>
  );
}
