import * as v from 'valibot';

import { WATER_RANGE_ML } from './ranges';
import { getDefaultTeaProfile, listInfusions, type Infusion } from './tea';
import { teaProfileSchema } from './tea-profile';
import { createRangeSchema } from '../number/range';
import { HOUR_MS, SECOND_MS } from '../time/units';
import { getOvertimeMs, type StepTimer } from '../timer/step-timer';
import type { Timeline } from '../timer/timeline';

/** Allows a long break between infusions, and is shorter than a night. */
const FINISHED_TEA_TIMEOUT_MS = 4 * HOUR_MS;

const planFieldsSchema = v.object({
  ...teaProfileSchema.entries,
  customName: v.nullable(v.string()),
  volumeMl: createRangeSchema(WATER_RANGE_ML),
  /** An index into `listInfusions`, which includes the rinse. */
  infusionIndex: v.number(),
});

export type TeaPlan = v.InferOutput<typeof planFieldsSchema>;

function hasInfusion(plan: TeaPlan): boolean {
  return listInfusions(plan)[plan.infusionIndex] !== undefined;
}

export const teaPlanSchema = v.pipe(planFieldsSchema, v.check(hasInfusion));

/** A version 1 timer always ran the Western defaults of its type. */
export const version1TeaPlanSchema = v.pipe(
  v.pick(planFieldsSchema, ['teaId', 'volumeMl', 'infusionIndex']),
  v.transform((recipe): TeaPlan => ({
    ...recipe,
    ...getDefaultTeaProfile(recipe.teaId, 'western'),
    customName: null,
  })),
  v.check(hasInfusion),
);

export function getCurrentInfusion(plan: TeaPlan): Infusion {
  const infusion = listInfusions(plan)[plan.infusionIndex];
  if (!infusion) {
    throw new RangeError(`teaId "${plan.teaId}" has no infusionIndex ${plan.infusionIndex}`);
  }
  return infusion;
}

/** Each infusion is a timer with one step. */
export function buildTeaTimeline(plan: TeaPlan): Timeline {
  return { leadInMs: 0, stepDurationsMs: [getCurrentInfusion(plan).durationSec * SECOND_MS] };
}

/** Returns `undefined` after the last infusion. */
export function getNextInfusion(plan: TeaPlan): TeaPlan | undefined {
  const nextPlan = { ...plan, infusionIndex: plan.infusionIndex + 1 };
  return hasInfusion(nextPlan) ? nextPlan : undefined;
}

export function isTeaExpired(timer: StepTimer | null, now: number): boolean {
  return timer !== null && getOvertimeMs(timer, now) > FINISHED_TEA_TIMEOUT_MS;
}
