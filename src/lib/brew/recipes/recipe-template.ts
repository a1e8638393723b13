import * as v from 'valibot';

import { createIntegerSchema, createRangeSchema } from '../../number/range';
import { BREW_METHOD_IDS } from '../catalog';
import {
  COFFEE_RANGE_G,
  MAX_INSTRUCTION_LENGTH,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_STEP_COUNT,
  STEP_DURATION_RANGE_SEC,
  TEMPERATURE_RANGE_C,
  WATER_PART_RANGE_G,
} from '../ranges';
import { roundToTenth } from '../round-to-tenth';

const labelSchema = v.pipe(v.string(), v.maxLength(MAX_LABEL_LENGTH));
const instructionSchema = v.pipe(v.string(), v.maxLength(MAX_INSTRUCTION_LENGTH));
const waterPartSchema = createRangeSchema(WATER_PART_RANGE_G);

const stepSchema = v.object({
  label: labelSchema,
  instruction: instructionSchema,
  durationSec: createIntegerSchema(STEP_DURATION_RANGE_SEC),
  /** The water that this step adds. For espresso, the yield that it adds. */
  waterG: waterPartSchema,
});

export const recipeTemplateSchema = v.object({
  id: v.string(),
  methodId: v.picklist(BREW_METHOD_IDS),
  name: v.pipe(v.string(), v.nonEmpty(), v.maxLength(MAX_NAME_LENGTH)),
  coffeeG: createRangeSchema(COFFEE_RANGE_G),
  tempC: v.nullable(createRangeSchema(TEMPERATURE_RANGE_C)),
  grind: labelSchema,
  iceG: waterPartSchema,
  /** Water that dilutes the brewed coffee without touching the grounds. */
  bypassG: waterPartSchema,
  preparation: instructionSchema,
  steps: v.pipe(
    v.array(stepSchema),
    v.maxLength(MAX_STEP_COUNT),
    v.someItem(({ waterG }) => waterG > 0),
  ),
});

export type RecipeStep = v.InferOutput<typeof stepSchema>;

/** A bundled or custom recipe. Its amounts apply to the dose `coffeeG`. */
export type RecipeTemplate = v.InferOutput<typeof recipeTemplateSchema>;

function listWaterPartsG({ steps, iceG, bypassG }: RecipeTemplate): number[] {
  return [iceG, bypassG, ...steps.map(({ waterG }) => waterG)];
}

/** Returns the sum of the pours, the ice and the bypass water. */
export function getTotalWaterG(template: RecipeTemplate): number {
  return listWaterPartsG(template).reduce((totalG, partG) => totalG + partG, 0);
}

/** Returns the ratio as it is displayed and logged, rounded to 0.1. */
export function getTemplateRatio(template: RecipeTemplate): number {
  return roundToTenth(getTotalWaterG(template) / template.coffeeG);
}

/** Undoes the rounding of the template's own ratio: 30 g at its 1:16.7 is 500 ml, not 501. */
export function getExactRatio(template: RecipeTemplate, ratio: number): number {
  return ratio === getTemplateRatio(template) ? getTotalWaterG(template) / template.coffeeG : ratio;
}

/** Scales the pours, the ice and the bypass water to whole grams that add up to `totalWaterG`. */
export function scaleWater(template: RecipeTemplate, totalWaterG: number): RecipeTemplate {
  const templateWaterG = getTotalWaterG(template);
  const scaledPartsG: number[] = [];
  let cumulativeG = 0;
  let previousTargetG = 0;
  // Rounding the cumulative amount keeps the rounding errors from adding up.
  for (const partG of listWaterPartsG(template)) {
    cumulativeG += partG;
    const share = cumulativeG / templateWaterG;
    const targetG =
      share === 1 ? totalWaterG : Math.min(totalWaterG, Math.round(share * totalWaterG));
    scaledPartsG.push(roundToTenth(targetG - previousTargetG));
    previousTargetG = targetG;
  }
  const [iceG = 0, bypassG = 0, ...poursG] = scaledPartsG;
  const steps = template.steps.map((step, index) => ({ ...step, waterG: poursG[index] ?? 0 }));
  return { ...template, iceG, bypassG, steps };
}

/** Returns the scale reading at the end of the step `stepIndex`. */
export function getCumulativeWaterG(steps: RecipeStep[], stepIndex: number): number {
  return roundToTenth(
    steps.slice(0, stepIndex + 1).reduce((totalG, { waterG }) => totalG + waterG, 0),
  );
}
