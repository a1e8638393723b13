import { router, useNavigation, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/buttons/Button';
import { icons } from '@/constants/icons';
import { deferRender } from '@/hooks/runtime/defer-render';
import { isInOvertime } from '@/lib/timer/step-timer';
import type { StepTimerStore } from '@/stores/timing/step-timer-state';

import { TimerChoiceDialog } from './TimerChoiceDialog';

type Props<Plan> = {
  timerStore: StepTimerStore<Plan>;
  /** `undefined` disables the button. */
  plan: Plan | undefined;
  timerHref: Href;
  getPlanName: (plan: Plan) => string;
  /** Replaces a timer in overtime without asking, for a timer that has nothing to save. */
  shouldReplaceEndedTimer?: boolean;
};

/** Starts a timer for `plan`, and asks first when that would discard an unfinished one. */
export function StartTimerButton<Plan>({
  timerStore,
  plan,
  timerHref,
  getPlanName,
  shouldReplaceEndedTimer = false,
}: Props<Plan>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timer: existingTimer, replaceTimer } = useStore(timerStore);
  const [isPrompting, setIsPrompting] = useState(false);

  function openTimer(): void {
    setIsPrompting(false);
    Keyboard.dismiss();
    router.navigate(timerHref);
  }

  function startNewTimer(): void {
    // The commit reruns the queries of this screen, which the timer is about to cover.
    if (plan && deferRender(replaceTimer)(plan)) openTimer();
  }

  function requestStart(): void {
    // The second tap of a double tap arrives while the timer screen is already opening.
    if (!navigation.isFocused()) return;
    const canStart = !existingTimer || (shouldReplaceEndedTimer && isInOvertime(existingTimer));
    if (canStart) startNewTimer();
    else setIsPrompting(true);
  }

  return (
    <>
      <Button
        label={t('common.start')}
        symbol={icons.play}
        isDisabled={!plan}
        onPress={requestStart}
      />
      {isPrompting && existingTimer && (
        <TimerChoiceDialog
          title={t('brew.timer.conflict.title')}
          message={t('brew.timer.conflict.message', { name: getPlanName(existingTimer.plan) })}
          keepAction={{ label: t('brew.timer.conflict.open'), onPress: openTimer }}
          discardAction={{ label: t('brew.timer.conflict.replace'), onPress: startNewTimer }}
          cancelAction={{ label: t('common.cancel'), onPress: () => setIsPrompting(false) }}
        />
      )}
    </>
  );
}
