import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerRing } from '@/components/timers/TimerRing';
import { MetricPanel } from '@/components/ui/content/MetricPanel';
import { moduleColors } from '@/constants/theme';
import { useElapsedMs } from '@/hooks/timers/use-elapsed-ms';
import { formatCountdown, formatElapsed } from '@/lib/time/format-duration';
import {
  getCueIntervalMs,
  getMsPerPage,
  getPacerProgress,
  type PacerSession,
} from '@/lib/timer/pacer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

type Props = { session: PacerSession };

export function PacerReadout({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const elapsedMs = useElapsedMs(session.stopwatch);
  const { cueCount, expectedPage } = getPacerProgress(session, elapsedMs);
  const intervalMs = getCueIntervalMs(session);
  const sinceLastCueMs = elapsedMs % intervalMs;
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
      />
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
