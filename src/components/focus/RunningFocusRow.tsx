import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RunningRow } from '@/components/timers/RunningRow';
import { useStepCountdown } from '@/hooks/timers/use-step-countdown';
import { useFocusStore } from '@/hooks/timers/use-timer-stores';
import { describePhaseEnd } from '@/i18n/timer-text';
import type { FocusSession } from '@/lib/focus/focus-session';
import { isInOvertime } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

type Props = { session: FocusSession };

function CountdownRow({ session }: Props): ReactNode {
  const { t } = useTranslation();
  const isPaused = !isStopwatchRunning(session.stopwatch);
  const togglePause = useFocusStore((state) => (isPaused ? state.resumeFocus : state.pauseFocus));
  const { countdown } = useStepCountdown(session);

  return (
    <RunningRow
      moduleId="focus"
      title={t(`focus.phases.${session.kind}`)}
      status={t(isPaused ? 'focus.row.paused' : 'focus.row.running', { countdown })}
      isPaused={isPaused}
      href="/focus"
      onTogglePause={togglePause}
    />
  );
}

export function RunningFocusRow({ session }: Props): ReactNode {
  const { t } = useTranslation();
  if (!isInOvertime(session)) return <CountdownRow session={session} />;
  return (
    <RunningRow
      moduleId="focus"
      title={describePhaseEnd(session.plan, session)}
      status={t(session.kind === 'round' ? 'focus.row.roundEnded' : 'focus.row.breakEnded')}
      isPaused={false}
      href="/focus"
    />
  );
}
