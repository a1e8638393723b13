import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { icons } from '@/constants/icons';
import type { LeaveGuard } from '@/hooks/use-leave-guard';
import { useIsPro } from '@/hooks/use-pro';
import { useRuntime } from '@/hooks/use-runtime';
import type { CoffeeRecipe } from '@/lib/brew/recipe';
import { isInOvertime, type StepTimer } from '@/lib/brew/step-timer';
import { finishBrew } from '@/stores/brew/coffee-timer';

import { PauseButton } from './PauseButton';

type Props = { timer: StepTimer<CoffeeRecipe>; guard: LeaveGuard };

export function CoffeeTimerControls({ timer, guard }: Props): ReactNode {
  const { t } = useTranslation();
  const { coffeeTimerStore, showToast } = useRuntime();
  const isPro = useIsPro();
  const isLastStep = timer.stepIndex === timer.timeline.stepDurationsMs.length - 1;

  function logBrew(): void {
    const logId = finishBrew(coffeeTimerStore);
    if (logId === null) return;
    guard.allowLeave();
    if (isPro) {
      router.replace({ pathname: '/brew/finished/[logId]', params: { logId } });
    } else {
      showToast({ message: t('brew.feedback.logged'), tone: 'success' });
      router.dismissTo('/');
    }
  }

  if (isInOvertime(timer))
    return <Button label={t('brew.timer.finish')} symbol={icons.check} onPress={logBrew} />;
  return (
    <ButtonRow>
      {isLastStep ? (
        <Button
          variant="secondary"
          label={t('brew.timer.finish')}
          symbol={icons.check}
          onPress={logBrew}
        />
      ) : (
        <Button
          variant="secondary"
          label={t('brew.timer.skip')}
          onPress={() => coffeeTimerStore.getState().skipStep(timer.stepIndex)}
        />
      )}
      <PauseButton timerStore={coffeeTimerStore} timer={timer} />
    </ButtonRow>
  );
}
