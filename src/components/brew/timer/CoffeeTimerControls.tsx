import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { icons } from '@/constants/icons';
import type { LeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { CoffeeRecipe } from '@/lib/brew/recipe';
import { isInOvertime, type StepTimer } from '@/lib/timer/step-timer';
import { finishBrew } from '@/stores/brew/coffee-timer';

import { StepControls } from './StepControls';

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
    <StepControls
      timerStore={coffeeTimerStore}
      timer={timer}
      skipLabel={t(isLastStep ? 'brew.timer.finish' : 'brew.timer.skip')}
      onSkip={isLastStep ? logBrew : undefined}
    />
  );
}
