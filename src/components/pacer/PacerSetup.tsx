import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerIntro } from '@/components/timers/TimerIntro';
import { TimerScreen } from '@/components/timers/TimerScreen';
import { TimerSoundSection } from '@/components/timers/TimerSoundSection';
import { Button } from '@/components/ui/buttons/Button';
import { NumberStepper } from '@/components/ui/inputs/NumberStepper';
import { icons } from '@/constants/icons';
import { findLastPage } from '@/db/pacer/reading-sessions';
import { useQuery } from '@/hooks/runtime/use-query';
import { useSetting } from '@/hooks/settings/use-settings';
import { usePacerStore } from '@/hooks/timers/use-timer-stores';
import { FIRST_PAGE, getPagesPerHour } from '@/lib/timer/pacer';
import { parseTimerInput } from '@/lib/timer/timer-input';
import { MINUTES_PER_CUE_RANGE, PAGES_PER_CUE_RANGE } from '@/lib/timer/timer-preferences';

import { StartPageField } from './StartPageField';

export function PacerSetup(): ReactNode {
  const { t } = useTranslation();
  const preferences = useSetting('pacer');
  const startPacer = usePacerStore((state) => state.startPacer);
  const defaultPage = useQuery(findLastPage) ?? FIRST_PAGE;
  const [pagesText, setPagesText] = useState(String(preferences.pagesPerCue));
  const [minutesText, setMinutesText] = useState(String(preferences.minutesPerCue));
  const [startPageText, setStartPageText] = useState('');

  const pagesPerCue = parseTimerInput('pagesPerCue', pagesText);
  const minutesPerCue = parseTimerInput('minutesPerCue', minutesText);
  const startPage = parseTimerInput('page', startPageText.trim() || String(defaultPage));
  const pace = pagesPerCue && minutesPerCue ? { pagesPerCue, minutesPerCue } : null;
  const plan = pace && startPage ? { ...pace, startPage } : null;

  return (
    <TimerScreen
      timerKind="pacer"
      footer={
        <Button
          label={t('common.start')}
          symbol={icons.play}
          isDisabled={!plan}
          onPress={() => plan && startPacer(plan)}
        />
      }
    >
      <TimerIntro
        timerKind="pacer"
        title={
          pace
            ? t('pacer.setup.pagesPerHour', { pageCount: getPagesPerHour(pace) })
            : t('pacer.setup.title')
        }
        message={t('pacer.setup.message')}
      />
      <NumberStepper
        label={t('pacer.setup.pages')}
        caption={t('pacer.setup.pagesCaption', { count: pagesPerCue ?? 0 })}
        text={pagesText}
        onChangeText={setPagesText}
        range={PAGES_PER_CUE_RANGE}
        error={pagesPerCue ? undefined : t('pacer.setup.pagesError', PAGES_PER_CUE_RANGE)}
      />
      <NumberStepper
        label={t('pacer.setup.minutes')}
        caption={t('pacer.setup.minutesCaption', { count: minutesPerCue ?? 0 })}
        text={minutesText}
        onChangeText={setMinutesText}
        range={MINUTES_PER_CUE_RANGE}
        error={minutesPerCue ? undefined : t('pacer.setup.minutesError', MINUTES_PER_CUE_RANGE)}
      />
      <StartPageField
        text={startPageText}
        onChangeText={setStartPageText}
        defaultPage={defaultPage}
        isValid={startPage !== null}
      />
      <TimerSoundSection timerKind="pacer" hasCuePreview />
    </TimerScreen>
  );
}
