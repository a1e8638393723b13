import type { ReactNode } from 'react';

import { describeCoffeeStep, describeTeaStep } from '@/components/brew/timer/describe-step';
import { RunningStepRow } from '@/components/brew/timer/RunningStepRow';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { useDeferredTimers } from '@/hooks/timers/use-deferred-timers';
import { getMethodName, getTeaName } from '@/i18n/brew-text';

export function RunningBrewRows(): ReactNode {
  const { coffeeTimer, teaTimer } = useDeferredTimers();
  const { coffeeTimerStore, teaTimerStore } = useRuntime();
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
