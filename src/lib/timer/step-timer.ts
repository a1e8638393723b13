import { getElapsedMs, isStopwatchRunning, resumeStopwatch, type Stopwatch } from './stopwatch';
import { getStepProgress, getTotalMs, listBoundariesMs, type Timeline } from './timeline';

export type StepTimerFields<Plan> = {
  /** What the feature needs to present and record the timer, copied at the start. */
  plan: Plan;
  timeline: Timeline;
  stopwatch: Stopwatch;
  /** The time of skipped steps minus the time of repeated ones. */
  offsetMs: number;
};

/** A focus, coffee or tea timer. `stepIndex` is derived from the other fields and the clock. */
export type StepTimer<Plan = unknown> = StepTimerFields<Plan> & { stepIndex: number };

/** Returns the position on the timeline after `elapsedMs` of unpaused time. */
export function getPositionMs(
  { timeline, offsetMs }: StepTimerFields<unknown>,
  elapsedMs: number,
): number {
  return elapsedMs + offsetMs - timeline.leadInMs;
}

export function getCurrentPositionMs(timer: StepTimerFields<unknown>, now: number): number {
  return getPositionMs(timer, getElapsedMs(timer.stopwatch, now));
}

export function isInOvertime({ stepIndex, timeline }: StepTimer): boolean {
  return stepIndex === timeline.stepDurationsMs.length;
}

/** Returns whether `timer` is running toward the end of a step. */
export function isCountingDown(timer: StepTimer | null): boolean {
  return timer !== null && isStopwatchRunning(timer.stopwatch) && !isInOvertime(timer);
}

/** Adds `stepIndex`. Overtime cannot be paused, so a timer that ends while paused is resumed. */
export function deriveStepTimer<Plan>(fields: StepTimerFields<Plan>, now: number): StepTimer<Plan> {
  const { stepIndex } = getStepProgress(fields.timeline, getCurrentPositionMs(fields, now));
  const timer = { ...fields, stepIndex };
  if (!isInOvertime(timer)) return timer;
  return { ...timer, stopwatch: resumeStopwatch(timer.stopwatch, now) };
}

/** Moves to the start of the step `stepIndex`. The step count addresses the overtime. */
export function seekToStep<Plan>(
  timer: StepTimer<Plan>,
  stepIndex: number,
  now: number,
): StepTimerFields<Plan> {
  const startMs = listBoundariesMs(timer.timeline)[stepIndex];
  if (startMs === undefined) return timer;
  return { ...timer, offsetMs: timer.offsetMs + startMs - getCurrentPositionMs(timer, now) };
}

/** Adds `changeMs` to the current step. Removing more than its remaining time ends it at `now`. */
export function resizeCurrentStep<Plan>(
  timer: StepTimer<Plan>,
  changeMs: number,
  now: number,
): StepTimerFields<Plan> {
  const { timeline, stepIndex } = timer;
  const { remainingMs } = getStepProgress(timeline, getCurrentPositionMs(timer, now));
  const stepDurationsMs = timeline.stepDurationsMs.map((durationMs, index) =>
    index === stepIndex ? durationMs + Math.max(changeMs, -remainingMs) : durationMs,
  );
  return { ...timer, timeline: { ...timeline, stepDurationsMs } };
}

/** Returns when each step and the overtime start or started, if `timer` keeps running. */
export function listTransitions(
  timer: StepTimer,
  now: number,
): { stepIndex: number; startsAt: number }[] {
  const positionMs = getCurrentPositionMs(timer, now);
  return listBoundariesMs(timer.timeline).map((boundaryMs, stepIndex) => ({
    stepIndex,
    startsAt: now + boundaryMs - positionMs,
  }));
}

/** Returns the time since the last step ended, or 0 before that. */
export function getOvertimeMs(timer: StepTimer, now: number): number {
  return Math.max(0, getCurrentPositionMs(timer, now) - getTotalMs(timer.timeline));
}
