import type { ReactNode } from 'react';

import { BrewStepList } from '@/components/brew/timer/BrewStepList';
import { CoffeeTimerControls } from '@/components/brew/timer/CoffeeTimerControls';
import { describeCoffeeStep } from '@/components/brew/timer/describe-step';
import { PourRing } from '@/components/brew/timer/PourRing';
import { StepTimerScreen } from '@/components/brew/timer/StepTimerScreen';
import { TotalProgress } from '@/components/brew/timer/TotalProgress';
import { useStepTimerScreen } from '@/hooks/brew/use-step-timer-screen';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useKeepAwake } from '@/hooks/timers/use-keep-awake';
import { getMethodName, joinDetails } from '@/i18n/brew-text';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

/** Has no `ProGuard`, so that a brew can finish after Pro lapses. */
export default function CoffeeTimerRoute(): ReactNode {
  const { coffeeTimerStore } = useRuntime();
  const { timer, guard } = useStepTimerScreen(coffeeTimerStore, '/brew');
  useKeepAwake(timer !== null && isStopwatchRunning(timer.stopwatch));
  if (!timer) return null;

  const { methodId, template, waterMl } = timer.plan;
  const { label, instruction } = describeCoffeeStep(timer);
  return (
    <StepTimerScreen
      title={joinDetails(getMethodName(methodId), template.name)}
      subtitle={<TotalProgress timer={timer} />}
      ring={<PourRing timer={timer} label={label} />}
      instruction={instruction}
      controls={<CoffeeTimerControls timer={timer} guard={guard} />}
      guard={guard}
      onDiscard={coffeeTimerStore.getState().discardTimer}
      stepCount={template.steps.length}
    >
      <BrewStepList template={template} waterMl={waterMl} currentIndex={timer.stepIndex} />
    </StepTimerScreen>
  );
}
