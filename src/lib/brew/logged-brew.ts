import type { CalculatorInput } from './brew-preferences';
import { getBrewMethod } from './methods';
import { YIELD_RANGE_ML } from './ranges';
import { calculateRecipe, isEspresso, type CoffeeRecipe } from './recipe';
import { getExactRatio, type RecipeTemplate } from './recipes/recipe-template';
import { roundToTenth } from './round-to-tenth';
import { clampNumber } from '../number/clamp-number';
import type { Range } from '../number/range';

/** A shot can overrun its target, but not without limit. */
const MAX_SHOT_RATIO = 6;

export type LoggedAmounts = Omit<CoffeeRecipe, 'methodId'> & { methodId: string };

export function getYieldRange({ methodId, coffeeG, waterMl }: LoggedAmounts): Range {
  return {
    min: YIELD_RANGE_ML.min,
    max: isEspresso(methodId) ? coffeeG * MAX_SHOT_RATIO : waterMl,
  };
}

/** An espresso log keeps its target in `ratio` and `waterMl`, and the shot's weight in `yieldMl`. */
export function getActualRatio({ methodId, coffeeG, yieldMl, ratio }: LoggedAmounts): number {
  return isEspresso(methodId) ? roundToTenth(yieldMl / coffeeG) : ratio;
}

/** Returns the input that reproduces `log`, whose derived quantity was rounded. */
export function inferCalculatorInput(
  template: RecipeTemplate,
  log: LoggedAmounts,
): CalculatorInput {
  const { id: methodId, ratioMin, ratioMax } = getBrewMethod(template.methodId);
  const ratio = clampNumber(getActualRatio(log), ratioMin, ratioMax);
  const coffeeInput: CalculatorInput = { basis: 'coffee', amount: log.coffeeG, ratio };
  if (isEspresso(methodId)) return coffeeInput;

  // Version 1 calculated the water with the rounded ratio.
  const isDerivedFromCoffee = [getExactRatio(template, ratio), ratio].some(
    (candidateRatio) =>
      calculateRecipe(methodId, { ...coffeeInput, ratio: candidateRatio }).waterMl === log.waterMl,
  );
  return isDerivedFromCoffee ? coffeeInput : { basis: 'water', amount: log.waterMl, ratio };
}
