import { formatCountdown } from '@/lib/time/format-duration';
import { getPositionMs, type StepTimer } from '@/lib/timer/step-timer';
import { getElapsedMs } from '@/lib/timer/stopwatch';
import { getStepProgress } from '@/lib/timer/timeline';

import { useTickingTime } from './use-elapsed-ms';

/** Returns the ticking time left in the current step of `timer`, and the step's elapsed share. */
export function useStepCountdown(timer: StepTimer): {
  countdown: string;
  endsAt: number;
  fraction: number;
} {
  const now = useTickingTime(timer.stopwatch);
  const positionMs = getPositionMs(timer, getElapsedMs(timer.stopwatch, now));
  const { remainingMs, fraction } = getStepProgress(timer.timeline, positionMs);
  return { countdown: formatCountdown(remainingMs), endsAt: now + remainingMs, fraction };
}
