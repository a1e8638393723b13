import type { FocusPhase } from '@/lib/timer/focus-cycle';

import { getRoundId, listPlanPhases, type FocusPlan } from './focus-plan';
import { MINUTE_MS } from '../time/units';
import { isInOvertime, type StepTimer } from '../timer/step-timer';
import { pauseStopwatch, sliceIntervals, type Interval } from '../timer/stopwatch';
import { listBoundariesMs } from '../timer/timeline';
import { FOCUS_MINUTES_RANGE } from '../timer/timer-preferences';

export const FOCUS_EXTENSION_MIN = 5;

export type FocusTimer = StepTimer<FocusPlan>;

/** A focus timer with its current phase, which in overtime is the phase that has just ended. */
export type FocusSession = FocusTimer & FocusPhase & { phaseIndex: number; nextPhase?: FocusPhase };

/** The time spent in one round. */
export type FocusRound = {
  id: string;
  label: string | null;
  plannedMin: number;
  isCompleted: boolean;
  intervals: Interval[];
};

/** Returns the phase of the step `stepIndex`, with its extensions included in `plannedMin`. */
function getStepPhase({ plan, timeline }: FocusTimer, stepIndex: number): FocusPhase | null {
  const phase = listPlanPhases(plan)[stepIndex];
  const durationMs = timeline.stepDurationsMs[stepIndex];
  return phase && durationMs ? { ...phase, plannedMin: durationMs / MINUTE_MS } : null;
}

export function deriveFocusSession(timer: FocusTimer | null): FocusSession | null {
  if (!timer) return null;
  const stepIndex = isInOvertime(timer) ? timer.stepIndex - 1 : timer.stepIndex;
  const phase = getStepPhase(timer, stepIndex);
  if (!phase) return null;
  return {
    ...timer,
    ...phase,
    phaseIndex: timer.plan.firstPhaseIndex + stepIndex,
    nextPhase: listPlanPhases(timer.plan)[stepIndex + 1],
  };
}

/** Returns the started rounds of `timer` that are not saved yet. Breaks are left out. */
export function listUnsavedRounds(timer: FocusTimer, now: number): FocusRound[] {
  const { plan, stopwatch, timeline } = timer;
  return listBoundariesMs(timeline).flatMap((startMs, stepIndex) => {
    const phase = getStepPhase(timer, stepIndex);
    const isUnsaved = stepIndex >= plan.savedStepCount && stepIndex <= timer.stepIndex;
    if (phase?.kind !== 'round' || !isUnsaved) return [];
    const endMs = startMs + phase.plannedMin * MINUTE_MS;
    return {
      id: getRoundId(plan, phase.roundNumber),
      label: plan.label,
      plannedMin: phase.plannedMin,
      isCompleted: stepIndex < timer.stepIndex,
      intervals: sliceIntervals(pauseStopwatch(stopwatch, now).intervals, startMs, endMs),
    };
  });
}

/** Returns whether a step has ended since the last successful save. */
export function hasUnsavedSteps({ plan, stepIndex }: FocusTimer): boolean {
  return plan.savedStepCount < stepIndex;
}

export function isFocusExtendable(session: FocusSession): boolean {
  return (
    !isInOvertime(session) && session.plannedMin + FOCUS_EXTENSION_MIN <= FOCUS_MINUTES_RANGE.max
  );
}

export function hasRoundsLeft({ plan, roundNumber }: FocusSession): boolean {
  return plan.cycle !== null && roundNumber < plan.cycle.roundCount;
}
