import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerIntro } from '@/components/timers/TimerIntro';
import { TimerScreen } from '@/components/timers/TimerScreen';
import { TimerSoundSection } from '@/components/timers/TimerSoundSection';
import { Button } from '@/components/ui/buttons/Button';
import { NotificationsDeniedNotice } from '@/components/ui/feedback/NotificationsDeniedNotice';
import { NumberStepper } from '@/components/ui/inputs/NumberStepper';
import { icons } from '@/constants/icons';
import { useNow } from '@/hooks/runtime/use-query';
import { useSetting } from '@/hooks/settings/use-settings';
import { useFocusStore } from '@/hooks/timers/use-timer-stores';
import { useLocale } from '@/hooks/ui/use-locale';
import { MINUTE_MS } from '@/lib/time/units';
import { parseTimerInput } from '@/lib/timer/timer-input';
import { FOCUS_MINUTES_RANGE } from '@/lib/timer/timer-preferences';

import { DurationPresets } from './DurationPresets';

export function FocusSetup(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const now = useNow();
  const preferences = useSetting('focus');
  const startFocus = useFocusStore((state) => state.startFocus);
  const [minutesText, setMinutesText] = useState(String(preferences.plannedMin));
  const plannedMin = parseTimerInput('plannedMin', minutesText);

  return (
    <TimerScreen
      timerKind="focus"
      footer={
        <Button
          label={t('common.start')}
          symbol={icons.play}
          isDisabled={!plannedMin}
          onPress={() => plannedMin && startFocus(plannedMin)}
        />
      }
    >
      <TimerIntro
        timerKind="focus"
        title={
          plannedMin
            ? t('focus.endsAt', { time: formatDate(now + plannedMin * MINUTE_MS, 'time') })
            : t('focus.setup.title')
        }
        message={t('focus.setup.message')}
      />
      <NumberStepper
        label={t('focus.setup.duration')}
        caption={t('focus.setup.durationCaption', { count: plannedMin ?? 0 })}
        text={minutesText}
        onChangeText={setMinutesText}
        range={FOCUS_MINUTES_RANGE}
        error={plannedMin ? undefined : t('focus.setup.durationError', FOCUS_MINUTES_RANGE)}
      >
        <DurationPresets
          selectedMin={plannedMin}
          onSelect={(minutes) => setMinutesText(String(minutes))}
        />
      </NumberStepper>
      <TimerSoundSection timerKind="focus" hasCuePreview />
      <NotificationsDeniedNotice message={t('focus.permissionDenied')} />
    </TimerScreen>
  );
}
