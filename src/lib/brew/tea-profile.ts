import * as v from 'valibot';

import { TEA_IDS, TEA_STYLES } from './catalog';
import { LEAF_RANGE_G_PER_100ML, STEEP_RANGE_SEC, TEA_TEMPERATURE_RANGE_C } from './ranges';
import { createIntegerSchema, createRangeSchema } from '../number/range';

export const teaParametersSchema = v.object({
  gramsPer100ml: createRangeSchema(LEAF_RANGE_G_PER_100ML),
  tempC: createRangeSchema(TEA_TEMPERATURE_RANGE_C),
  /** The duration of the first infusion, from which the later ones are derived. */
  steepSec: createIntegerSchema(STEEP_RANGE_SEC),
});

/** The values that the user can adjust. */
export type TeaParameters = v.InferOutput<typeof teaParametersSchema>;

export const teaProfileSchema = v.object({
  teaId: v.picklist(TEA_IDS),
  style: v.picklist(TEA_STYLES),
  ...teaParametersSchema.entries,
});

/** How to brew one tea, in a vessel of any size. */
export type TeaProfile = v.InferOutput<typeof teaProfileSchema>;
