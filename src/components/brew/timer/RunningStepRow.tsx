import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RunningRow } from '@/components/timers/RunningRow';
import { useStepReadout } from '@/hooks/brew/use-step-readout';
import { joinDetails } from '@/i18n/brew-text';
import { isInOvertime, type StepTimer } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';
import type { StepTimerStore } from '@/stores/timing/step-timer-state';

type Props<Plan> = {
  timerStore: StepTimerStore<Plan>;
  timer: StepTimer<Plan>;
  title: string;
  stepLabel: string;
  timerHref: Href;
};

export function RunningStepRow<Plan>({
  timerStore,
  timer,
  title,
  stepLabel,
  timerHref,
}: Props<Plan>): ReactNode {
  const { t } = useTranslation();
  const { readout } = useStepReadout(timer);
  const { pauseTimer, resumeTimer } = timerStore.getState();
  const isPaused = !isStopwatchRunning(timer.stopwatch);
  const togglePause = isPaused ? resumeTimer : pauseTimer;

  return (
    <RunningRow
      moduleId="brew"
      title={title}
      status={joinDetails(isPaused ? t('brew.timer.paused') : stepLabel, readout)}
      isPaused={isPaused}
      href={timerHref}
      onTogglePause={isInOvertime(timer) ? undefined : togglePause}
    />
  );
}
