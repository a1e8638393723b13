import * as v from 'valibot';

import { focusCycleSchema, listFocusPhases, type FocusPhase } from '@/lib/timer/focus-cycle';

import { MINUTE_MS } from '../time/units';
import type { SavedStepTimerSchema } from '../timer/saved-step-timer';
import { stopwatchSchema } from '../timer/stopwatch';
import type { Timeline } from '../timer/timeline';
import { focusLabelSchema, focusMinutesSchema } from '../timer/timer-preferences';

const indexSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export const focusPlanSchema = v.object({
  id: v.string(),
  roundMin: focusMinutesSchema,
  label: focusLabelSchema,
  cycle: v.nullable(focusCycleSchema),
  /** The phase of the cycle that is step 0 of the timer. */
  firstPhaseIndex: indexSchema,
  /** The number of leading steps whose rounds are already saved as sessions. */
  savedStepCount: indexSchema,
});

/** One timer runs a phase and the automatic phases after it. A manual start replaces the timer. */
export type FocusPlan = v.InferOutput<typeof focusPlanSchema>;

/** Returns the identifier of the saved session, and of the bird, of the round `roundNumber`. */
export function getRoundId({ id }: FocusPlan, roundNumber: number): string {
  return `${id}-${roundNumber}`;
}

/** Returns the phases from step 0 of the timer to the end of the cycle. */
export function listPlanPhases({ roundMin, cycle, firstPhaseIndex }: FocusPlan): FocusPhase[] {
  return listFocusPhases(roundMin, cycle).slice(firstPhaseIndex);
}

export function buildFocusTimeline(plan: FocusPlan): Timeline {
  const phases = listPlanPhases(plan);
  const manualIndex = phases.findIndex(({ isAutomatic }, index) => index > 0 && !isAutomatic);
  const steps = manualIndex === -1 ? phases : phases.slice(0, manualIndex);
  return { leadInMs: 0, stepDurationsMs: steps.map(({ plannedMin }) => plannedMin * MINUTE_MS) };
}

export const version1FocusSchema: SavedStepTimerSchema<FocusPlan> = v.pipe(
  v.object({ plannedMin: focusMinutesSchema, stopwatch: stopwatchSchema, savedAt: v.number() }),
  v.transform(({ plannedMin, stopwatch, savedAt }) => {
    const plan = {
      id: 'version-1-focus',
      roundMin: plannedMin,
      label: null,
      cycle: null,
      firstPhaseIndex: 0,
      savedStepCount: 0,
    };
    return { plan, timeline: buildFocusTimeline(plan), stopwatch, offsetMs: 0, savedAt };
  }),
);
