import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RunningRow } from '@/components/timers/RunningRow';
import { useElapsedMs } from '@/hooks/timers/use-elapsed-ms';
import { useFocusStore } from '@/hooks/timers/use-timer-stores';
import { formatCountdown } from '@/lib/time/format-duration';
import { MINUTE_MS } from '@/lib/time/units';
import type { Countdown } from '@/lib/timer/countdown';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

type Props = { session: Countdown };

export function RunningFocusRow({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const isPaused = !isStopwatchRunning(session.stopwatch);
  const togglePause = useFocusStore((state) => (isPaused ? state.resumeFocus : state.pauseFocus));
  const remainingMs = session.plannedMin * MINUTE_MS - useElapsedMs(session.stopwatch);

  return (
    <RunningRow
      moduleId="focus"
      title={t('common.modules.focus')}
      status={t(isPaused ? 'focus.row.paused' : 'focus.row.running', {
        countdown: formatCountdown(remainingMs),
      })}
      isPaused={isPaused}
      onOpen={() => router.navigate('/focus')}
      onTogglePause={remainingMs > 0 ? togglePause : undefined}
    />
  );
}
