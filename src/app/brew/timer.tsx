import type { ReactNode } from 'react';

import { BrewStepList } from '@/components/brew/timer/BrewStepList';
import { CoffeeTimerControls } from '@/components/brew/timer/CoffeeTimerControls';
import { CountdownRing } from '@/components/brew/timer/CountdownRing';
import { describeCoffeeStep } from '@/components/brew/timer/describe-step';
import { StepTimerScreen } from '@/components/brew/timer/StepTimerScreen';
import { TotalProgress } from '@/components/brew/timer/TotalProgress';
import { moduleColors } from '@/constants/theme';
import { useStepTimerScreen } from '@/hooks/brew/use-step-timer-screen';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { useKeepAwake } from '@/hooks/timers/use-keep-awake';
import { getMethodName } from '@/i18n/brew-text';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

/** Has no `ProGuard`, so that a brew can finish after Pro lapses. */
export default function CoffeeTimerRoute(): ReactNode {
  const { coffeeTimerStore } = useRuntime();
  const unitSystem = useSetting('units');
  const { timer, guard } = useStepTimerScreen(coffeeTimerStore, '/brew');
  useKeepAwake(timer !== null && isStopwatchRunning(timer.stopwatch));
  if (!timer) return null;

  const { label, detail, instruction } = describeCoffeeStep(timer, unitSystem);
  return (
    <StepTimerScreen
      title={getMethodName(timer.plan.methodId)}
      subtitle={<TotalProgress timer={timer} />}
      ring={<CountdownRing timer={timer} label={label} detail={detail} color={moduleColors.brew} />}
      instruction={instruction}
      controls={<CoffeeTimerControls timer={timer} guard={guard} />}
      guard={guard}
      onDiscard={coffeeTimerStore.getState().discardTimer}
    >
      <BrewStepList recipe={timer.plan} currentIndex={timer.stepIndex} />
    </StepTimerScreen>
  );
}
