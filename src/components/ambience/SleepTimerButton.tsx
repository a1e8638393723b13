import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceSheet } from '@/components/ui/ChoiceSheet';
import { IconButton } from '@/components/ui/IconButton';
import { useRuntime } from '@/hooks/use-runtime';
import { useSelectedSounds, useSleepTimerStore } from '@/hooks/use-timer-stores';

import { ambienceIcons } from './ambience-icons';

const DURATIONS_MIN = [15, 30, 45, 60, 90];
const OFF_CHOICE_ID = 'off';

export function SleepTimerButton(): ReactNode {
  const { t } = useTranslation();
  const { showToast } = useRuntime();
  const hasSounds = useSelectedSounds().length > 0;
  const plannedMin = useSleepTimerStore((state) => state.countdown?.plannedMin);
  const startSleepTimer = useSleepTimerStore((state) => state.startSleepTimer);
  const cancelSleepTimer = useSleepTimerStore((state) => state.cancelSleepTimer);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function openSheet(): void {
    if (hasSounds) setIsSheetOpen(true);
    else showToast({ message: t('ambience.soundRequired') });
  }

  function selectChoice(choiceId: string): void {
    setIsSheetOpen(false);
    if (choiceId === OFF_CHOICE_ID) cancelSleepTimer();
    else startSleepTimer(Number(choiceId));
  }

  return (
    <>
      <IconButton
        symbol={ambienceIcons.sleepTimer}
        label={t('ambience.sleepTimer.title')}
        variant={plannedMin ? 'primary' : 'secondary'}
        onPress={openSheet}
      />
      {isSheetOpen && (
        <ChoiceSheet
          title={t('ambience.sleepTimer.title')}
          choices={[
            { id: OFF_CHOICE_ID, title: t('ambience.sleepTimer.off') },
            ...DURATIONS_MIN.map((minutes) => ({
              id: String(minutes),
              title: t('ambience.sleepTimer.duration', { minutes }),
            })),
          ]}
          selectedId={plannedMin ? String(plannedMin) : OFF_CHOICE_ID}
          onSelect={selectChoice}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
