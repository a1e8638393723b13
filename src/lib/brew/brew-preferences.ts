import * as v from 'valibot';

import { BREW_METHOD_IDS, TEA_IDS, TEA_STYLES } from './catalog';
import { COFFEE_RANGE_G, RATIO_RANGE, WATER_RANGE_ML } from './ranges';
import { teaParametersSchema } from './tea-profile';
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
  recipeIds: v.optional(v.record(v.picklist(BREW_METHOD_IDS), v.string()), {}),
  teaId: v.optional(v.picklist(TEA_IDS), 'green'),
  teaStyle: v.optional(v.picklist(TEA_STYLES), 'western'),
  /** Takes precedence over `teaId` and `teaStyle` while that tea exists. */
  customTeaId: v.optional(v.nullable(v.string()), null),
  teaAdjustments: v.optional(v.nullable(teaParametersSchema), null),
  gongfuVolumeMl: v.optional(createRangeSchema(WATER_RANGE_ML), 100),
  teaVolumeMl: v.optional(createRangeSchema(WATER_RANGE_ML), 250),
});

export type BrewPreferences = v.InferOutput<typeof brewPreferencesSchema>;
