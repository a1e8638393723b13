import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/buttons/IconButton';
import { ChoiceSheet } from '@/components/ui/overlays/ChoiceSheet';
import { icons } from '@/constants/icons';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSelectedSounds, useSleepTimerStore } from '@/hooks/timers/use-timer-stores';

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
        symbol={icons.moon}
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
