import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { IconButton } from '@/components/ui/buttons/IconButton';
import { icons } from '@/constants/icons';
import { sizes, spacing } from '@/constants/theme';
import type { LeaveGuard } from '@/hooks/navigation/use-leave-guard';
import { useIsPro } from '@/hooks/pro/use-pro';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { CoffeePlan } from '@/lib/brew/coffee-plan';
import { isEspresso } from '@/lib/brew/recipe';
import { isInOvertime, type StepTimer } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';
import { LEAD_IN_STEP_INDEX } from '@/lib/timer/timeline';
import { finishBrew, skipLeadIn } from '@/stores/brew/coffee-timer';

type Props = { timer: StepTimer<CoffeePlan>; guard: LeaveGuard };

export function CoffeeTimerControls({ timer, guard }: Props): ReactNode {
  const { t } = useTranslation();
  const { coffeeTimerStore, services, showToast } = useRuntime();
  const isPro = useIsPro();
  const { pauseTimer, resumeTimer, rewindStep, skipStep } = coffeeTimerStore.getState();
  const { plan, stepIndex, timeline } = timer;
  const isLeadIn = stepIndex === LEAD_IN_STEP_INDEX;
  const isPaused = !isStopwatchRunning(timer.stopwatch);
  const isShot = isEspresso(plan.methodId);
  const canFinish = isShot ? !isLeadIn : stepIndex >= timeline.stepDurationsMs.length - 1;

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

  function skipCurrentStep(): void {
    if (isLeadIn) skipLeadIn(coffeeTimerStore, services.clock.now());
    else skipStep(stepIndex);
  }

  return (
    <View style={styles.row}>
      <IconButton
        symbol={icons.skipBack}
        label={t('brew.timer.previous')}
        isDisabled={stepIndex <= 0}
        onPress={() => rewindStep(stepIndex)}
        style={styles.iconButton}
      />
      <View style={styles.mainButton}>
        {canFinish ? (
          <Button
            label={t(isShot ? 'brew.timer.stopShot' : 'brew.timer.finish')}
            symbol={isShot ? icons.stop : icons.check}
            onPress={logBrew}
          />
        ) : (
          <Button variant="secondary" label={t('brew.timer.skip')} onPress={skipCurrentStep} />
        )}
      </View>
      <IconButton
        variant={canFinish ? 'secondary' : 'primary'}
        symbol={isPaused ? icons.play : icons.pause}
        label={t(isPaused ? 'common.resume' : 'common.pause')}
        isDisabled={isInOvertime(timer)}
        onPress={isPaused ? resumeTimer : pauseTimer}
        style={styles.iconButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  mainButton: { flex: 1 },
  iconButton: { width: sizes.buttonHeight, height: sizes.buttonHeight },
});
