import type { ReactNode } from 'react';

import { RunningAmbienceRow } from '@/components/ambience/RunningAmbienceRow';
import { RunningFocusRow } from '@/components/focus/RunningFocusRow';
import { RunningPacerRow } from '@/components/pacer/RunningPacerRow';
import { useDeferredTimers } from '@/hooks/timers/use-deferred-timers';
import { useMixerStore } from '@/hooks/timers/use-timer-stores';

export function RunningTimerRows(): ReactNode {
  const { pacerSession, focusSession } = useDeferredTimers();
  const hasOwnMix = useMixerStore((state) => state.channels.user.status !== 'stopped');

  return (
    <>
      {pacerSession && <RunningPacerRow session={pacerSession} />}
      {focusSession && <RunningFocusRow session={focusSession} />}
      {hasOwnMix && <RunningAmbienceRow />}
    </>
  );
}
