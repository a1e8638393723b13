import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { icons } from '@/constants/icons';
import type { StepTimer } from '@/lib/brew/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';
import type { StepTimerStore } from '@/stores/brew/step-timer-store';

type Props<Recipe> = { timerStore: StepTimerStore<Recipe>; timer: StepTimer<Recipe> };

export function PauseButton<Recipe>({ timerStore, timer }: Props<Recipe>): ReactNode {
  const { t } = useTranslation();
  const { pauseTimer, resumeTimer } = timerStore.getState();
  return isStopwatchRunning(timer.stopwatch) ? (
    <Button label={t('common.pause')} symbol={icons.pause} onPress={pauseTimer} />
  ) : (
    <Button label={t('common.resume')} symbol={icons.play} onPress={resumeTimer} />
  );
}
