import { useElapsedMs } from '@/hooks/timers/use-elapsed-ms';
import { formatCountdown } from '@/lib/time/format-duration';
import { getPositionMs, type StepTimer } from '@/lib/timer/step-timer';
import { getStepProgress } from '@/lib/timer/timeline';

/** Returns the ticking time left in the current step of `timer`, and the step's elapsed share. */
export function useStepCountdown(timer: StepTimer): {
  countdown: string;
  remainingMs: number;
  fraction: number;
} {
  const positionMs = getPositionMs(timer, useElapsedMs(timer.stopwatch));
  const { remainingMs, fraction } = getStepProgress(timer.timeline, positionMs);
  return { countdown: formatCountdown(remainingMs), remainingMs, fraction };
}
