import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useElapsedMs } from '@/hooks/timers/use-elapsed-ms';
import { getPositionMs, type StepTimer } from '@/lib/brew/step-timer';
import { getTotalMs } from '@/lib/brew/timeline';
import { formatElapsed } from '@/lib/time/format-duration';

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
