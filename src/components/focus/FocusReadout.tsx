import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerRing } from '@/components/timers/TimerRing';
import { moduleColors } from '@/constants/theme';
import { useElapsedMs } from '@/hooks/timers/use-elapsed-ms';
import { formatCountdown } from '@/lib/time/format-duration';
import { MINUTE_MS } from '@/lib/time/units';
import type { Countdown } from '@/lib/timer/countdown';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

type Props = { session: Countdown; caption: string; children: ReactNode };

export function FocusReadout({ session, caption, children }: Props): ReactNode {
  const { t } = useTranslation();
  const elapsedMs = useElapsedMs(session.stopwatch);
  const plannedMs = session.plannedMin * MINUTE_MS;

  return (
    <TimerRing
      color={moduleColors.focus}
      progress={elapsedMs / plannedMs}
      label={t('focus.timeLeft')}
      value={formatCountdown(plannedMs - elapsedMs)}
      caption={caption}
      isPaused={!isStopwatchRunning(session.stopwatch)}
    >
      {children}
    </TimerRing>
  );
}
