import * as v from 'valibot';

export const stopwatchSchema = v.object({
  startedAt: v.number(),
  /** Completed periods of unpaused time, oldest first. */
  intervals: v.array(v.object({ startedAt: v.number(), endedAt: v.number() })),
  /** Start of the current period of unpaused time, or `null` while paused. */
  resumedAt: v.nullable(v.number()),
});

/** The timestamps from which every timer derives its elapsed time. */
export type Stopwatch = v.InferOutput<typeof stopwatchSchema>;

export type Interval = Stopwatch['intervals'][number];

export function startStopwatch(now: number): Stopwatch {
  return { startedAt: now, intervals: [], resumedAt: now };
}

export function isStopwatchRunning(stopwatch: Stopwatch): boolean {
  return stopwatch.resumedAt !== null;
}

/** Closes the current interval. Its length is 0 if the clock was set back past `resumedAt`. */
export function pauseStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  const { resumedAt, intervals } = stopwatch;
  if (resumedAt === null) return stopwatch;
  const interval = { startedAt: resumedAt, endedAt: Math.max(resumedAt, now) };
  return { ...stopwatch, intervals: [...intervals, interval], resumedAt: null };
}

export function resumeStopwatch(stopwatch: Stopwatch, now: number): Stopwatch {
  return isStopwatchRunning(stopwatch) ? stopwatch : { ...stopwatch, resumedAt: now };
}

export function getElapsedMs(stopwatch: Stopwatch, now: number): number {
  const { intervals } = pauseStopwatch(stopwatch, now);
  return intervals.reduce((totalMs, { startedAt, endedAt }) => totalMs + endedAt - startedAt, 0);
}

/** Returns the periods during which the elapsed time was between `startMs` and `endMs`. */
export function sliceIntervals(intervals: Interval[], startMs: number, endMs: number): Interval[] {
  const slices: Interval[] = [];
  let elapsedMs = 0;
  for (const interval of intervals) {
    const startedAt = interval.startedAt + Math.max(0, startMs - elapsedMs);
    const endedAt = Math.min(interval.endedAt, interval.startedAt + endMs - elapsedMs);
    if (startedAt < endedAt) slices.push({ startedAt, endedAt });
    elapsedMs += interval.endedAt - interval.startedAt;
  }
  return slices;
}

/** Two consecutive readings of the system clock, between which it was changed. */
export type ClockJump = { previousTime: number; currentTime: number };

/** Keeps the time measured up to `previousTime` and continues from `currentTime`. */
export function applyClockJump(
  stopwatch: Stopwatch,
  { previousTime, currentTime }: ClockJump,
): Stopwatch {
  if (!isStopwatchRunning(stopwatch)) return stopwatch;
  return resumeStopwatch(pauseStopwatch(stopwatch, previousTime), currentTime);
}
