import { useTranslation } from 'react-i18next';

import { useElapsedMs } from '@/hooks/timers/use-elapsed-ms';
import { formatCountdown, formatElapsed } from '@/lib/time/format-duration';
import { getPositionMs, type StepTimer } from '@/lib/timer/step-timer';
import { getStepProgress, getTotalMs } from '@/lib/timer/timeline';

/** Returns the ticking countdown or overtime of `timer`, and the elapsed share of its step. */
export function useStepReadout(timer: StepTimer): { readout: string; fraction: number } {
  const { t } = useTranslation();
  const positionMs = getPositionMs(timer, useElapsedMs(timer.stopwatch));
  const { remainingMs, fraction } = getStepProgress(timer.timeline, positionMs);
  if (remainingMs > 0) return { readout: formatCountdown(remainingMs), fraction };

  const overtimeMs = positionMs - getTotalMs(timer.timeline);
  return {
    readout: t('brew.timer.overtimeReadout', { elapsed: formatElapsed(overtimeMs) }),
    fraction,
  };
}
