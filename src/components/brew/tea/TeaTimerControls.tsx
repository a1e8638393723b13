import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PauseButton } from '@/components/timers/PauseButton';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useGoBack } from '@/hooks/use-go-back';
import type { LeaveGuard } from '@/hooks/use-leave-guard';
import { useRuntime } from '@/hooks/use-runtime';
import { isInOvertime, type StepTimer } from '@/lib/brew/step-timer';
import { getNextInfusion, type TeaRecipe } from '@/lib/brew/tea';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

type Props = { timer: StepTimer<TeaRecipe>; guard: LeaveGuard };

export function TeaTimerControls({ timer, guard }: Props): ReactNode {
  const { t } = useTranslation();
  const { teaTimerStore } = useRuntime();
  const goBack = useGoBack();
  const { discardTimer, pauseTimer, replaceTimer, resumeTimer, skipStep } =
    teaTimerStore.getState();
  const nextInfusion = getNextInfusion(timer.recipe);

  function finishTea(): void {
    if (!discardTimer()) return;
    guard.allowLeave();
    goBack();
  }

  if (!isInOvertime(timer)) {
    return (
      <ButtonRow>
        <Button
          variant="secondary"
          label={t('brew.tea.skip')}
          onPress={() => skipStep(timer.stepIndex)}
        />
        <PauseButton
          isPaused={!isStopwatchRunning(timer.stopwatch)}
          onPause={pauseTimer}
          onResume={resumeTimer}
        />
      </ButtonRow>
    );
  }
  return (
    <ButtonRow>
      <Button
        variant={nextInfusion ? 'secondary' : 'primary'}
        label={t('common.done')}
        onPress={finishTea}
      />
      {nextInfusion && (
        <Button label={t('brew.tea.nextInfusion')} onPress={() => replaceTimer(nextInfusion)} />
      )}
    </ButtonRow>
  );
}
