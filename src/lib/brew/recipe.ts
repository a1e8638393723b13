import * as v from 'valibot';

import type { CalculatorInput } from './brew-preferences';
import { BREW_METHOD_IDS, type BrewMethodId } from './catalog';
import { COFFEE_RANGE_G, RATIO_RANGE, WATER_RANGE_ML, YIELD_RANGE_ML } from './ranges';
import { roundToTenth } from './round-to-tenth';
import { getVolumeUnit, type Unit, type UnitSystem } from './units';
import { createRangeSchema, type Range } from '../number/range';

const RETAINED_ML_PER_GRAM = 2;

export const coffeeRecipeSchema = v.object({
  methodId: v.picklist(BREW_METHOD_IDS),
  coffeeG: createRangeSchema(COFFEE_RANGE_G),
  waterMl: createRangeSchema(WATER_RANGE_ML),
  yieldMl: createRangeSchema(YIELD_RANGE_ML),
  ratio: createRangeSchema(RATIO_RANGE),
});

/** The amounts of one brew. `waterMl` includes any ice and bypass water. */
export type CoffeeRecipe = v.InferOutput<typeof coffeeRecipeSchema>;

/** The ratio of espresso relates the dose to the yield, not to the water. */
export function isEspresso(methodId: string): boolean {
  return methodId === 'espresso';
}

/** Returns the unit of the water and the yield. Espresso is weighed in either `unitSystem`. */
export function getLiquidUnit(methodId: string, unitSystem: UnitSystem): Unit {
  return isEspresso(methodId) ? 'g' : getVolumeUnit(unitSystem);
}

/** Returns the metric amounts of `basis` that keep both coffee and water in range at `ratio`. */
export function getAmountRange(basis: CalculatorInput['basis'], ratio: number): Range {
  if (basis === 'coffee') {
    return {
      min: Math.max(COFFEE_RANGE_G.min, WATER_RANGE_ML.min / ratio),
      max: Math.min(COFFEE_RANGE_G.max, WATER_RANGE_ML.max / ratio),
    };
  }
  return {
    min: Math.max(WATER_RANGE_ML.min, COFFEE_RANGE_G.min * ratio),
    max: Math.min(WATER_RANGE_ML.max, COFFEE_RANGE_G.max * ratio),
  };
}

/** `amount` must lie within `getAmountRange(basis, ratio)`. */
export function calculateRecipe(
  methodId: BrewMethodId,
  { basis, amount, ratio }: CalculatorInput,
): CoffeeRecipe {
  const coffeeG = roundToTenth(basis === 'coffee' ? amount : amount / ratio);
  const liquidMl = roundToTenth(basis === 'water' ? amount : amount * ratio);
  if (isEspresso(methodId))
    return { methodId, coffeeG, waterMl: liquidMl, yieldMl: liquidMl, ratio };

  const waterMl = Math.round(liquidMl);
  const yieldMl = Math.round(waterMl - coffeeG * RETAINED_ML_PER_GRAM);
  return { methodId, coffeeG, waterMl, yieldMl, ratio };
}
