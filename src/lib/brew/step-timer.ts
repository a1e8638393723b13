import { getStepProgress, listBoundariesMs, type Timeline } from './timeline';
import { getElapsedMs, isStopwatchRunning, type Stopwatch } from '../timer/stopwatch';

export type SavedStepTimer<Recipe> = { recipe: Recipe; stopwatch: Stopwatch; skippedMs: number };

/** A coffee or tea timer. `timeline` and `stepIndex` are derived from the saved fields. */
export type StepTimer<Recipe = unknown> = SavedStepTimer<Recipe> & {
  timeline: Timeline;
  stepIndex: number;
};

/** Returns the position on the timeline after `elapsedMs` of unpaused time. */
export function getPositionMs(
  { timeline, skippedMs }: Pick<StepTimer, 'timeline' | 'skippedMs'>,
  elapsedMs: number,
): number {
  return elapsedMs + skippedMs - timeline.leadInMs;
}

export function deriveStepTimer<Recipe>(
  savedTimer: SavedStepTimer<Recipe>,
  timeline: Timeline,
  now: number,
): StepTimer<Recipe> {
  const timer = { ...savedTimer, timeline };
  const positionMs = getPositionMs(timer, getElapsedMs(timer.stopwatch, now));
  return { ...timer, stepIndex: getStepProgress(timeline, positionMs).stepIndex };
}

export function isInOvertime({ stepIndex, timeline }: StepTimer): boolean {
  return stepIndex === timeline.stepDurationsMs.length;
}

/** Returns when each later step and the overtime start. A paused timer has no transitions. */
export function listUpcomingTransitions(
  timer: StepTimer,
  now: number,
): { stepIndex: number; startsAt: number }[] {
  if (!isStopwatchRunning(timer.stopwatch)) return [];
  const positionMs = getPositionMs(timer, getElapsedMs(timer.stopwatch, now));
  return listBoundariesMs(timer.timeline)
    .map((boundaryMs, stepIndex) => ({ stepIndex, startsAt: now + boundaryMs - positionMs }))
    .filter(({ startsAt }) => startsAt > now);
}
