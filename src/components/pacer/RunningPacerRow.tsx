import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RunningRow } from '@/components/timers/RunningRow';
import { usePacerProgress } from '@/hooks/pacer/use-pacer-progress';
import { usePacerStore } from '@/hooks/timers/use-timer-stores';
import type { PacerSession } from '@/lib/pacer/pacer-session';
import { formatElapsed } from '@/lib/time/format-duration';

type Props = { session: PacerSession };

export function RunningPacerRow({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const status = usePacerStore((state) => state.status);
  const pausePacer = usePacerStore((state) => state.pausePacer);
  const resumePacer = usePacerStore((state) => state.resumePacer);
  const { elapsedMs, expectedPage: page } = usePacerProgress(session);
  const isPaused = status !== 'playing';
  const progress = isPaused
    ? t('pacer.row.paused', { page })
    : t(session.hasReachedGoal ? 'pacer.row.goalReached' : 'pacer.row.running', {
        page,
        elapsed: formatElapsed(elapsedMs),
      });

  return (
    <RunningRow
      moduleId="pacer"
      title={t('common.modules.pacer')}
      status={status === 'failed' ? t('sounds.failure.title') : progress}
      isPaused={isPaused}
      href="/pacer"
      onTogglePause={isPaused ? resumePacer : pausePacer}
    />
  );
}
