import * as v from 'valibot';

import { BREW_METHOD_IDS, TEA_IDS } from './catalog';
import { COFFEE_RANGE_G, RATIO_RANGE, WATER_RANGE_ML } from './ranges';
import { createRangeSchema } from '../number/range';

const calculatorInputSchema = v.object({
  /** The quantity that the user enters. For espresso, `water` is the yield. */
  basis: v.picklist(['coffee', 'water']),
  /** Grams of coffee or milliliters of water, according to `basis`. */
  amount: createRangeSchema({ min: COFFEE_RANGE_G.min, max: WATER_RANGE_ML.max }),
  ratio: createRangeSchema(RATIO_RANGE),
});

export type CalculatorInput = v.InferOutput<typeof calculatorInputSchema>;

export const brewPreferencesSchema = v.object({
  isCueEnabled: v.optional(v.boolean(), true),
  lastInputs: v.optional(v.record(v.picklist(BREW_METHOD_IDS), calculatorInputSchema), {}),
  teaId: v.optional(v.picklist(TEA_IDS), 'green'),
  teaVolumeMl: v.optional(createRangeSchema(WATER_RANGE_ML), 250),
});

export type BrewPreferences = v.InferOutput<typeof brewPreferencesSchema>;
