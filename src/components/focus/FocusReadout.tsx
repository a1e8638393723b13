import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerRing } from '@/components/timers/TimerRing';
import { colors, moduleColors } from '@/constants/theme';
import { useStepCountdown } from '@/hooks/timers/use-step-countdown';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useLocale } from '@/hooks/ui/use-locale';
import { i18n } from '@/i18n/i18n';
import type { FocusSession } from '@/lib/focus/focus-session';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

function describePhase({ kind, plan, roundNumber }: FocusSession): string {
  if (kind !== 'round') return i18n.t(`focus.phases.${kind}`);
  if (!plan.cycle) return i18n.t('focus.timeLeft');
  return i18n.t('focus.roundProgress', { number: roundNumber, total: plan.cycle.roundCount });
}

type Props = { session: FocusSession; children: ReactNode };

export function FocusReadout({ session, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useLocale();
  const { countdown, endsAt, fraction } = useStepCountdown(session);
  const isPaused = !isStopwatchRunning(session.stopwatch);
  const label = describePhase(session);
  const time = formatDate(endsAt, 'time');
  useAnnouncement(session.plan.cycle ? label : undefined);

  return (
    <TimerRing
      color={session.kind === 'round' ? moduleColors.focus : colors.textSecondary}
      progress={fraction}
      label={label}
      value={countdown}
      caption={isPaused ? t('focus.paused') : t('focus.endsAt', { time })}
      isPaused={isPaused}
    >
      {children}
    </TimerRing>
  );
}
