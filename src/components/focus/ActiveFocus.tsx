import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AudioFailureNotice } from '@/components/timers/AudioFailureNotice';
import { TimerScreen } from '@/components/timers/TimerScreen';
import { TimerSoundSection } from '@/components/timers/TimerSoundSection';
import { Button } from '@/components/ui/buttons/Button';
import { Chip } from '@/components/ui/buttons/Chip';
import { NotificationsDeniedNotice } from '@/components/ui/feedback/NotificationsDeniedNotice';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useFocusStore, useMixerStore } from '@/hooks/timers/use-timer-stores';
import { useLocale } from '@/hooks/ui/use-locale';
import {
  FOCUS_EXTENSION_MIN,
  hasUnsavedSteps,
  isFocusExtendable,
  type FocusSession,
} from '@/lib/focus/focus-session';
import { getEndTime } from '@/lib/timer/countdown';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

import { FocusControls } from './FocusControls';
import { FocusReadout } from './FocusReadout';

type Props = { session: FocusSession };

export function ActiveFocus({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const now = useRuntime().services.clock.now();
  const extendFocus = useFocusStore((state) => state.extendFocus);
  const endFocus = useFocusStore((state) => state.endFocus);
  const hasAudioFailed = useMixerStore((state) => state.status === 'failed');
  const resumeMixer = useMixerStore((state) => state.resumeMixer);
  const isPaused = !isStopwatchRunning(session.stopwatch);
  // A session stays at 0:00 only when saving it has failed.
  const isUnsaved = hasUnsavedSteps(session);
  const endTime = formatDate(getEndTime(session, now), 'time');

  return (
    <TimerScreen
      timerKind="focus"
      footer={
        isUnsaved ? (
          <Button label={t('focus.saveSession')} onPress={endFocus} />
        ) : (
          <FocusControls isPaused={isPaused} />
        )
      }
    >
      <FocusReadout
        session={session}
        caption={isPaused ? t('focus.paused') : t('focus.endsAt', { time: endTime })}
      >
        {isFocusExtendable(session) && !isUnsaved && (
          <Chip label={t('focus.extend', { minutes: FOCUS_EXTENSION_MIN })} onPress={extendFocus} />
        )}
      </FocusReadout>
      {hasAudioFailed && <AudioFailureNotice onRetry={resumeMixer} />}
      <NotificationsDeniedNotice message={t('focus.permissionDenied')} />
      <TimerSoundSection timerKind="focus" isTimerActive />
    </TimerScreen>
  );
}
