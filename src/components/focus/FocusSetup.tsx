import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerScreen } from '@/components/timers/TimerScreen';
import { TimerSoundSection } from '@/components/timers/TimerSoundSection';
import { Button } from '@/components/ui/buttons/Button';
import { NotificationsDeniedNotice } from '@/components/ui/feedback/NotificationsDeniedNotice';
import { NumberStepper } from '@/components/ui/inputs/NumberStepper';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import { countFocusSessions } from '@/db/focus/focus-sessions';
import { useNow, useQuery } from '@/hooks/runtime/use-query';
import { useSetting } from '@/hooks/settings/use-settings';
import { useFocusStore } from '@/hooks/timers/use-timer-stores';
import { useLocale } from '@/hooks/ui/use-locale';
import { MINUTE_MS } from '@/lib/time/units';
import { parseTimerInput } from '@/lib/timer/timer-input';
import { FOCUS_MINUTES_RANGE } from '@/lib/timer/timer-preferences';

import { BranchPanel } from './birds/BranchPanel';
import { DurationPresets } from './DurationPresets';
import { FocusOptionsButton } from './FocusOptionsButton';
import { LabelRow } from './LabelRow';
import { TodayPanel } from './TodayPanel';

export function FocusSetup(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const now = useNow();
  const { cycle, dailyGoalMin, isCycleEnabled, plannedMin } = useSetting('focus');
  const sessionCount = useQuery(countFocusSessions);
  const startFocus = useFocusStore((state) => state.startFocus);
  const [minutesText, setMinutesText] = useState(String(plannedMin));
  const roundMin = parseTimerInput('plannedMin', minutesText);

  return (
    <TimerScreen
      timerKind="focus"
      headerAction={<FocusOptionsButton />}
      footer={
        <Button
          label={t('common.start')}
          symbol={icons.play}
          isDisabled={!roundMin}
          onPress={() => roundMin && startFocus(roundMin)}
        />
      }
    >
      <NumberStepper
        label={t('focus.setup.duration')}
        caption={
          roundMin && !isCycleEnabled
            ? t('focus.setup.durationCaption', {
                time: formatDate(now + roundMin * MINUTE_MS, 'time'),
              })
            : t('focus.setup.roundCaption', { count: roundMin ?? 0 })
        }
        text={minutesText}
        onChangeText={setMinutesText}
        range={FOCUS_MINUTES_RANGE}
        error={roundMin ? undefined : t('timers.minutesError', FOCUS_MINUTES_RANGE)}
      >
        <DurationPresets
          selectedMin={roundMin}
          onSelect={(minutes) => setMinutesText(String(minutes))}
        />
      </NumberStepper>
      <BranchPanel />
      {dailyGoalMin !== null && <TodayPanel />}
      <DeferredContent>
        <ListSection>
          <LabelRow />
          <ListRow
            title={t('focus.options.rounds')}
            symbol={icons.repeat}
            value={isCycleEnabled ? t('focus.options.summary', cycle) : t('timers.off')}
            onPress={() => router.navigate('/focus-options')}
          />
          <ListRow
            title={t('timers.history.title')}
            symbol={icons.history}
            value={t('common.number', { value: sessionCount })}
            onPress={() => router.navigate('/sessions/focus')}
          />
        </ListSection>
        <TimerSoundSection timerKind="focus" hasCuePreview />
        <NotificationsDeniedNotice message={t('focus.permissionDenied')} />
      </DeferredContent>
    </TimerScreen>
  );
}
