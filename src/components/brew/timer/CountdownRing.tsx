import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TimerRing } from '@/components/timers/TimerRing';
import { useStepReadout } from '@/hooks/brew/use-step-readout';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { joinDetails } from '@/i18n/brew-text';
import type { StepTimer } from '@/lib/timer/step-timer';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';

type Props = { timer: StepTimer; label: string; detail: string; color: string };

export function CountdownRing({ timer, label, detail, color }: Props): ReactNode {
  const { t } = useTranslation();
  const { readout, fraction } = useStepReadout(timer);
  const isPaused = !isStopwatchRunning(timer.stopwatch);
  useAnnouncement(joinDetails(label, detail));

  return (
    <TimerRing
      color={color}
      progress={fraction}
      label={isPaused ? t('brew.timer.paused') : label}
      value={readout}
      caption={detail}
      isPaused={isPaused}
      hasLargeLabels
    />
  );
}
