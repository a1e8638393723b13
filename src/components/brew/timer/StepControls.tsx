import type { ReactNode } from 'react';

import { PauseButton } from '@/components/timers/PauseButton';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import type { StepTimer } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';
import type { StepTimerStore } from '@/stores/timers/step-timer-state';

type Props<Recipe> = {
  timerStore: StepTimerStore<Recipe>;
  timer: StepTimer<Recipe>;
  skipLabel: string;
  /** Defaults to ending the current step. */
  onSkip?: () => void;
};

export function StepControls<Recipe>({
  timerStore,
  timer,
  skipLabel,
  onSkip,
}: Props<Recipe>): ReactNode {
  const { pauseTimer, resumeTimer, skipStep } = timerStore.getState();
  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={skipLabel}
        onPress={onSkip ?? (() => skipStep(timer.stepIndex))}
      />
      <PauseButton
        isPaused={!isStopwatchRunning(timer.stopwatch)}
        onPause={pauseTimer}
        onResume={resumeTimer}
      />
    </ButtonRow>
  );
}
