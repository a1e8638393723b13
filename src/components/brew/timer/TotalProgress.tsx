import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useElapsedMs } from '@/hooks/timers/use-elapsed-ms';
import { formatElapsed } from '@/lib/time/format-duration';
import { getPositionMs, type StepTimer } from '@/lib/timer/step-timer';
import { getTotalMs } from '@/lib/timer/timeline';

type Props = { timer: StepTimer };

/** Renders "1:18 of 3:00" inside a `Text`, so that the header around it does not tick. */
export function TotalProgress({ timer }: Props): ReactNode {
  const { t } = useTranslation();
  const positionMs = getPositionMs(timer, useElapsedMs(timer.stopwatch));
  return t('brew.timer.progress', {
    elapsed: formatElapsed(positionMs),
    total: formatElapsed(getTotalMs(timer.timeline)),
  });
}
