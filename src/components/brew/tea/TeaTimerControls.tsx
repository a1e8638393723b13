import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PauseButton } from '@/components/timers/PauseButton';
import { Button } from '@/components/ui/buttons/Button';
import { ButtonRow } from '@/components/ui/buttons/ButtonRow';
import { useGoBack } from '@/hooks/navigation/use-go-back';
import type { LeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { getNextInfusion, type TeaPlan } from '@/lib/brew/tea-plan';
import { isInOvertime, type StepTimer } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

type Props = { timer: StepTimer<TeaPlan>; guard: LeaveGuard };

export function TeaTimerControls({ timer, guard }: Props): ReactNode {
  const { t } = useTranslation();
  const { teaTimerStore } = useRuntime();
  const isPro = useIsPro();
  const goBack = useGoBack();
  const { discardTimer, pauseTimer, replaceTimer, resumeTimer, skipStep } =
    teaTimerStore.getState();
  const nextInfusion = isPro ? getNextInfusion(timer.plan) : null;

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
