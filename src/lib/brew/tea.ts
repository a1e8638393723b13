import * as v from 'valibot';

import type { Timeline } from '@/lib/timer/timeline';

import { TEA_IDS, type TeaId } from './catalog';
import { WATER_RANGE_ML } from './ranges';
import { roundToTenth } from './round-to-tenth';
import teasJson from '../../content/teas.json';
import { createRangeSchema } from '../number/range';
import { SECOND_MS } from '../time/units';

const teaTypeSchema = v.object({
  id: v.picklist(TEA_IDS),
  name: v.string(),
  flavor: v.string(),
  tip: v.string(),
  /** The color of the brewed tea. */
  color: v.pipe(v.string(), v.hexColor()),
  gramsPer100ml: v.number(),
  tempC: v.pipe(v.number(), v.integer()),
  steepSec: v.pipe(v.number(), v.integer()),
  laterInfusionsSec: v.array(v.pipe(v.number(), v.integer())),
});

export type TeaType = v.InferOutput<typeof teaTypeSchema>;

export const TEA_TYPES = v.parse(v.array(teaTypeSchema), teasJson);

export function getTeaType(teaId: TeaId): TeaType {
  const teaType = TEA_TYPES.find(({ id }) => id === teaId);
  if (!teaType) throw new Error(`teas.json has no entry for teaId "${teaId}"`);
  return teaType;
}

export function listInfusionDurationsMs(teaId: TeaId): number[] {
  const { steepSec, laterInfusionsSec } = getTeaType(teaId);
  return [steepSec, ...laterInfusionsSec].map((durationSec) => durationSec * SECOND_MS);
}

/** Returns the grams of leaf for `volumeMl`, rounded half up to 0.1 g. */
export function calculateTeaGrams(volumeMl: number, gramsPer100ml: number): number {
  return roundToTenth((volumeMl * gramsPer100ml) / 100);
}

export const teaRecipeSchema = v.pipe(
  v.object({
    teaId: v.picklist(TEA_IDS),
    volumeMl: createRangeSchema(WATER_RANGE_ML),
    infusionIndex: v.number(),
  }),
  v.check(
    ({ teaId, infusionIndex }) => listInfusionDurationsMs(teaId)[infusionIndex] !== undefined,
  ),
);

export type TeaRecipe = v.InferOutput<typeof teaRecipeSchema>;

/** Each infusion is a timer with one step. */
export function buildTeaTimeline({ teaId, infusionIndex }: TeaRecipe): Timeline {
  return {
    leadInMs: 0,
    stepDurationsMs: listInfusionDurationsMs(teaId).slice(infusionIndex, infusionIndex + 1),
  };
}

/** Returns `undefined` after the last infusion. */
export function getNextInfusion(recipe: TeaRecipe): TeaRecipe | undefined {
  const infusionIndex = recipe.infusionIndex + 1;
  return infusionIndex < listInfusionDurationsMs(recipe.teaId).length
    ? { ...recipe, infusionIndex }
    : undefined;
}
