export const LEAD_IN_STEP_INDEX = -1;

/** Consecutive steps. Position 0 is the start of the first one, and the lead-in precedes it. */
export type Timeline = { leadInMs: number; stepDurationsMs: number[] };

type StepProgress = {
  /** `LEAD_IN_STEP_INDEX` before the first step, and the step count after the last one. */
  stepIndex: number;
  /** The time left in the step, or 0 after the last one. */
  remainingMs: number;
  /** The elapsed share of the step, from 0 to 1. */
  fraction: number;
};

/** Returns the position at which each step starts, followed by the end of the last step. */
export function listBoundariesMs({ stepDurationsMs }: Timeline): number[] {
  const boundariesMs = [0];
  let endMs = 0;
  for (const durationMs of stepDurationsMs) {
    endMs += durationMs;
    boundariesMs.push(endMs);
  }
  return boundariesMs;
}

export function getTotalMs({ stepDurationsMs }: Timeline): number {
  return stepDurationsMs.reduce((totalMs, durationMs) => totalMs + durationMs, 0);
}

export function getStepProgress(timeline: Timeline, positionMs: number): StepProgress {
  let startMs = -timeline.leadInMs;
  for (const [nextStepIndex, endMs] of listBoundariesMs(timeline).entries()) {
    if (positionMs < endMs) {
      return {
        stepIndex: nextStepIndex - 1,
        remainingMs: endMs - positionMs,
        fraction: (positionMs - startMs) / (endMs - startMs),
      };
    }
    startMs = endMs;
  }
  return { stepIndex: timeline.stepDurationsMs.length, remainingMs: 0, fraction: 1 };
}
