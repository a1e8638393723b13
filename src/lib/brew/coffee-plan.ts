import * as v from 'valibot';

import { MAX_LABEL_LENGTH } from './ranges';
import { coffeeRecipeSchema, type CoffeeRecipe } from './recipe';
import { getDefaultRecipe } from './recipes/bundled-recipes';
import { recipeTemplateSchema, type RecipeTemplate } from './recipes/recipe-template';
import { MINUTE_MS, SECOND_MS } from '../time/units';
import { getOvertimeMs, type StepTimer } from '../timer/step-timer';
import { getElapsedMs } from '../timer/stopwatch';

const LEAD_IN_MS = 3 * SECOND_MS;
/** A timer with more overtime was left running, so its elapsed time is not the brew time. */
const MAX_RECORDED_OVERTIME_MS = 15 * MINUTE_MS;

export const brewSetupSchema = v.object({
  beanId: v.nullable(v.string()),
  /** Free text, because every grinder has its own scale. */
  grindSetting: v.nullable(v.pipe(v.string(), v.maxLength(MAX_LABEL_LENGTH))),
  tempC: recipeTemplateSchema.entries.tempC,
});

export type BrewSetup = v.InferOutput<typeof brewSetupSchema>;

export const coffeePlanSchema = v.object({
  ...coffeeRecipeSchema.entries,
  ...brewSetupSchema.entries,
  /** A copy, so that editing or deleting the recipe does not affect a running timer. */
  template: recipeTemplateSchema,
  /** The elapsed time before the first step. Skipping the lead-in shortens it. */
  leadInMs: v.number(),
});

export type CoffeePlan = v.InferOutput<typeof coffeePlanSchema>;

export function buildCoffeePlan(
  recipe: CoffeeRecipe,
  template: RecipeTemplate,
  setup: BrewSetup,
): CoffeePlan {
  return { ...recipe, ...setup, template, leadInMs: LEAD_IN_MS };
}

/** A version 1 timer stored only amounts, and ran the default recipe of its method. */
export const version1CoffeePlanSchema = v.pipe(
  coffeeRecipeSchema,
  v.transform((recipe) =>
    buildCoffeePlan(recipe, getDefaultRecipe(recipe.methodId), {
      beanId: null,
      grindSetting: null,
      tempC: null,
    }),
  ),
);

/** Returns the unpaused time since the lead-in, whichever steps were skipped or repeated. */
export function getBrewDurationSec(timer: StepTimer<CoffeePlan>, now: number): number | null {
  if (getOvertimeMs(timer, now) > MAX_RECORDED_OVERTIME_MS) return null;
  const durationMs = getElapsedMs(timer.stopwatch, now) - timer.plan.leadInMs;
  return Math.max(0, Math.floor(durationMs / SECOND_MS));
}
