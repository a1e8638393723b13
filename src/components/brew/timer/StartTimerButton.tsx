import { router, useNavigation, type Href } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/buttons/Button';
import { icons } from '@/constants/icons';
import type { StepTimerStore } from '@/stores/timers/step-timer-state';

import { TimerChoiceDialog } from './TimerChoiceDialog';

type Props<Recipe> = {
  timerStore: StepTimerStore<Recipe>;
  /** `undefined` disables the button. */
  recipe: Recipe | undefined;
  timerHref: Href;
  getRecipeName: (recipe: Recipe) => string;
};

/** Starts a timer for `recipe`, and asks first when that would discard an unfinished one. */
export function StartTimerButton<Recipe>({
  timerStore,
  recipe,
  timerHref,
  getRecipeName,
}: Props<Recipe>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timer: existingTimer, startTimer, replaceTimer } = useStore(timerStore);
  const [isPrompting, setIsPrompting] = useState(false);

  function openTimer(): void {
    setIsPrompting(false);
    Keyboard.dismiss();
    router.navigate(timerHref);
  }

  function requestStart(): void {
    // The second tap of a double tap arrives while the timer screen is already opening.
    if (!recipe || !navigation.isFocused()) return;
    if (existingTimer) setIsPrompting(true);
    else if (startTimer(recipe)) openTimer();
  }

  function replaceExistingTimer(): void {
    if (recipe && replaceTimer(recipe)) openTimer();
  }

  return (
    <>
      <Button
        label={t('common.start')}
        symbol={icons.play}
        isDisabled={!recipe}
        onPress={requestStart}
      />
      {isPrompting && existingTimer && (
        <TimerChoiceDialog
          title={t('brew.timer.conflict.title')}
          message={t('brew.timer.conflict.message', { name: getRecipeName(existingTimer.plan) })}
          keepAction={{ label: t('brew.timer.conflict.open'), onPress: openTimer }}
          discardAction={{ label: t('brew.timer.conflict.replace'), onPress: replaceExistingTimer }}
          cancelAction={{ label: t('common.cancel'), onPress: () => setIsPrompting(false) }}
        />
      )}
    </>
  );
}
