import * as v from 'valibot';

import { deriveStepTimer, type StepTimer, type StepTimerFields } from './step-timer';
import { applyClockJump, stopwatchSchema } from './stopwatch';
import type { Timeline } from './timeline';

/** `savedAt` lets the next process detect a clock that was set back in between. */
type SavedStepTimer<Plan> = StepTimerFields<Plan> & { savedAt: number };

export type SavedStepTimerSchema<Plan> = v.GenericSchema<unknown, SavedStepTimer<Plan>>;

const durationSchema = v.pipe(v.number(), v.minValue(0));

export function createSavedTimerSchema<Plan>(
  planSchema: v.GenericSchema<unknown, Plan>,
): SavedStepTimerSchema<Plan> {
  return v.object({
    plan: planSchema,
    timeline: v.object({ leadInMs: durationSchema, stepDurationsMs: v.array(durationSchema) }),
    stopwatch: stopwatchSchema,
    offsetMs: v.number(),
    savedAt: v.number(),
  });
}

/** Reads a coffee or tea timer of format version 1. `recipeSchema` turns its recipe into a plan. */
export function createVersion1BrewSchema<Plan>(
  recipeSchema: v.GenericSchema<unknown, Plan>,
  buildTimeline: (plan: Plan) => Timeline,
): SavedStepTimerSchema<Plan> {
  return v.pipe(
    v.object({ recipe: recipeSchema, stopwatch: stopwatchSchema, skippedMs: durationSchema }),
    v.transform(({ recipe, stopwatch, skippedMs }) => ({
      plan: recipe,
      timeline: buildTimeline(recipe),
      stopwatch,
      offsetMs: skippedMs,
      savedAt: stopwatch.resumedAt ?? stopwatch.startedAt,
    })),
  );
}

export function restoreStepTimer<Plan>(
  { savedAt, ...fields }: SavedStepTimer<Plan>,
  now: number,
): StepTimer<Plan> {
  const stopwatch =
    now < savedAt
      ? applyClockJump(fields.stopwatch, { previousTime: savedAt, currentTime: now })
      : fields.stopwatch;
  return deriveStepTimer({ ...fields, stopwatch }, now);
}
