import * as v from 'valibot';

import { getCueIntervalMs, getPacerProgress, pageSchema } from '@/lib/timer/pacer';

import { stepNumber } from '../number/step-number';
import { MINUTE_MS } from '../time/units';
import { stopwatchSchema } from '../timer/stopwatch';
import {
  MINUTES_PER_CUE_RANGE,
  minutesPerCueSchema,
  pagesPerCueSchema,
} from '../timer/timer-preferences';

const PACE_ADJUSTMENT_RANGE = { ...MINUTES_PER_CUE_RANGE, step: 0.25 };

export const GOAL_UNITS = ['page', 'minutes'] as const;

const goalSchema = v.object({ unit: v.picklist(GOAL_UNITS), value: v.number() });

/** The defaults open a pacer that format version 1 saved. */
export const pacerSessionSchema = v.object({
  id: v.optional(v.string(), 'version-1-pacer'),
  bookId: v.optional(v.nullable(v.string()), null),
  startPage: pageSchema,
  pagesPerCue: pagesPerCueSchema,
  minutesPerCue: minutesPerCueSchema,
  stopwatch: stopwatchSchema,
  goal: v.optional(goalSchema),
  hasReachedGoal: v.optional(v.boolean(), false),
  /** The progress from which cues are counted since the last correction of the page or the pace. */
  baseline: v.optional(v.object({ page: v.number(), cueCount: v.number(), elapsedMs: v.number() })),
});

export type PacerSession = v.InferOutput<typeof pacerSessionSchema>;
export type ReadingGoal = v.InferOutput<typeof goalSchema>;

type SessionProgress = { cueCount: number; expectedPage: number; sinceLastCueMs: number };

/** Equals `getPacerProgress` until the page or the pace is corrected. */
export function getSessionProgress(session: PacerSession, elapsedMs: number): SessionProgress {
  const baseline = session.baseline ?? { page: session.startPage, cueCount: 0, elapsedMs: 0 };
  const sinceBaselineMs = Math.max(0, elapsedMs - baseline.elapsedMs);
  const { cueCount, expectedPage } = getPacerProgress(
    { ...session, startPage: baseline.page },
    sinceBaselineMs,
  );
  return {
    cueCount: baseline.cueCount + cueCount,
    expectedPage,
    sinceLastCueMs: sinceBaselineMs % getCueIntervalMs(session),
  };
}

/** Keeps the time of the next cue. Before the first cue, or below it, the start page moves too. */
export function correctSessionPage(
  session: PacerSession,
  page: number,
  elapsedMs: number,
): PacerSession {
  const { cueCount, sinceLastCueMs } = getSessionProgress(session, elapsedMs);
  const isBeforeGoal = session.goal?.unit === 'page' && page < session.goal.value;
  return {
    ...session,
    hasReachedGoal: session.hasReachedGoal && !isBeforeGoal,
    startPage: cueCount === 0 ? page : Math.min(session.startPage, page),
    baseline: { page, cueCount, elapsedMs: elapsedMs - sinceLastCueMs },
  };
}

/** Lengthens (1) or shortens (-1) the cue interval and keeps its elapsed share, so no cue falls due. */
export function stepCueInterval(
  session: PacerSession,
  direction: 1 | -1,
  elapsedMs: number,
): PacerSession {
  const { cueCount, expectedPage, sinceLastCueMs } = getSessionProgress(session, elapsedMs);
  const minutesPerCue = stepNumber(session.minutesPerCue, direction, PACE_ADJUSTMENT_RANGE);
  const scaledMs = Math.floor((sinceLastCueMs * minutesPerCue) / session.minutesPerCue);
  return {
    ...session,
    minutesPerCue,
    baseline: { page: expectedPage, cueCount, elapsedMs: elapsedMs - scaledMs },
  };
}

/** Returns the achieved share of the goal, from 0 to 1. It is 0 without a goal. */
export function getGoalFraction(session: PacerSession, elapsedMs: number): number {
  const { goal, startPage } = session;
  if (!goal) return 0;
  if (goal.unit === 'minutes') return Math.min(1, elapsedMs / (goal.value * MINUTE_MS));
  const { expectedPage } = getSessionProgress(session, elapsedMs);
  return expectedPage >= goal.value ? 1 : (expectedPage - startPage) / (goal.value - startPage);
}
