import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerRing } from '@/components/timers/TimerRing';
import { MetricPanel } from '@/components/ui/content/MetricPanel';
import { moduleColors } from '@/constants/theme';
import { usePacerProgress } from '@/hooks/pacer/use-pacer-progress';
import { getGoalFraction, type PacerSession } from '@/lib/pacer/pacer-session';
import { formatCountdown, formatElapsed } from '@/lib/time/format-duration';
import { getCueIntervalMs, getMsPerPage } from '@/lib/timer/pacer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

import { GoalPanel } from './GoalPanel';

type Props = { session: PacerSession; children: ReactNode };

export function PacerReadout({ session, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { cueCount, elapsedMs, expectedPage, sinceLastCueMs } = usePacerProgress(session);
  const intervalMs = getCueIntervalMs(session);
  const countdown = formatCountdown(intervalMs - sinceLastCueMs);
  const isPaused = !isStopwatchRunning(session.stopwatch);

  return (
    <>
      <TimerRing
        color={moduleColors.pacer}
        progress={sinceLastCueMs / intervalMs}
        label={t('pacer.expectedPage')}
        value={String(expectedPage)}
        caption={isPaused ? t('pacer.paused') : t('pacer.nextCue', { countdown })}
        isPaused={isPaused}
      >
        {children}
      </TimerRing>
      {session.goal && (
        <GoalPanel goal={session.goal} fraction={getGoalFraction(session, elapsedMs)} />
      )}
      <MetricPanel
        metrics={[
          { label: t('pacer.elapsed'), value: formatElapsed(elapsedMs) },
          { label: t('pacer.cuesPlayed'), value: String(cueCount) },
          { label: t('pacer.perPage'), value: formatElapsed(getMsPerPage(session)) },
        ]}
      />
    </>
  );
}
