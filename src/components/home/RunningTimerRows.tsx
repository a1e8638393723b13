import type { ReactNode } from 'react';

import { RunningAmbienceRow } from '@/components/ambience/RunningAmbienceRow';
import { CompletedFocusRow } from '@/components/focus/CompletedFocusRow';
import { RunningFocusRow } from '@/components/focus/RunningFocusRow';
import { RunningPacerRow } from '@/components/pacer/RunningPacerRow';
import { useFocusStore, useMixerStore, usePacerStore } from '@/hooks/timers/use-timer-stores';
import { isInOvertime } from '@/lib/timer/step-timer';

export function RunningTimerRows(): ReactNode {
  const pacerSession = usePacerStore((state) => state.session);
  const focusSession = useFocusStore((state) => state.session);
  const hasFocusCompleted = focusSession !== null && isInOvertime(focusSession);
  const isMixerActive = useMixerStore((state) => state.status !== 'stopped');

  return (
    <>
      {pacerSession && <RunningPacerRow session={pacerSession} />}
      {focusSession && !hasFocusCompleted && <RunningFocusRow session={focusSession} />}
      {hasFocusCompleted && <CompletedFocusRow />}
      {isMixerActive && <RunningAmbienceRow />}
    </>
  );
}
