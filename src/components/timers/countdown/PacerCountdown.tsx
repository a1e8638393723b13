import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { usePacerProgress } from '@/hooks/pacer/use-pacer-progress';
import type { PacerSession } from '@/lib/pacer/pacer-session';
import { formatCountdown } from '@/lib/time/format-duration';
import { getCueIntervalMs } from '@/lib/timer/pacer';

import { CountdownChip } from './CountdownChip';

type Props = { session: PacerSession };

/** Shows the expected page and the time to the next cue, until the goal is reached. */
export function PacerCountdown({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const { expectedPage, sinceLastCueMs } = usePacerProgress(session);
  const runningLabel = t('timers.countdown.running', {
    name: t('pacer.page', { page: expectedPage }),
    countdown: formatCountdown(getCueIntervalMs(session) - sinceLastCueMs),
  });
  const label = session.hasReachedGoal ? t('pacer.goal.reached') : runningLabel;
  return (
    <CountdownChip moduleId="pacer" label={label} hasEnded={session.hasReachedGoal} href="/pacer" />
  );
}
