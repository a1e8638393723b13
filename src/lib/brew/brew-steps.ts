import { isEspresso } from './recipe';
import { getCumulativeWaterG, scaleWater, type RecipeTemplate } from './recipes/recipe-template';
import { SECOND_MS } from '../time/units';

const BYPASS_DURATION_MS = 15 * SECOND_MS;

/** A weight to read on the scale, which is in grams in every unit system. */
export type ScaleTarget = { action: 'pourTo' | 'stopAt' | 'add'; weightG: number };

type StepText = { label: string; instruction: string };

/** `target` is `null` for a step that adds no water. */
export type BrewStep = StepText & { durationMs: number; target: ScaleTarget | null };

/** Scales `template` to `waterMl`. Bypass water becomes a last step with `bypassText`. */
export function buildBrewSteps(
  template: RecipeTemplate,
  waterMl: number,
  bypassText: StepText,
): BrewStep[] {
  const { steps, bypassG } = scaleWater(template, waterMl);
  const action = isEspresso(template.methodId) ? 'stopAt' : 'pourTo';
  const brewSteps = steps.map<BrewStep>(({ label, instruction, durationSec, waterG }, index) => ({
    label,
    instruction,
    durationMs: durationSec * SECOND_MS,
    target: waterG > 0 ? { action, weightG: getCumulativeWaterG(steps, index) } : null,
  }));
  if (bypassG === 0) return brewSteps;
  const target: ScaleTarget = { action: 'add', weightG: bypassG };
  return [...brewSteps, { ...bypassText, durationMs: BYPASS_DURATION_MS, target }];
}
