import type { Range } from '../number/range';

export const COFFEE_RANGE_G: Range = { min: 1, max: 100 };
export const WATER_RANGE_ML: Range = { min: 10, max: 2000 };
export const YIELD_RANGE_ML: Range = { min: 1, max: WATER_RANGE_ML.max };

/** Contains the ratio range of every method. */
export const RATIO_RANGE: Range = { min: 1.5, max: 20 };

/** One pour, the ice or the bypass water of a recipe. */
export const WATER_PART_RANGE_G: Range = { min: 0, max: WATER_RANGE_ML.max };
export const TEMPERATURE_RANGE_C: Range = { min: 0, max: 100 };
export const STEP_DURATION_RANGE_SEC: Range = { min: 1, max: 3600 };
export const BAG_WEIGHT_RANGE_G: Range = { min: 1, max: 10_000 };

export const LEAF_RANGE_G_PER_100ML: Range = { min: 0.5, max: 10 };
export const TEA_TEMPERATURE_RANGE_C: Range = { min: 50, max: 100 };
export const STEEP_RANGE_SEC: Range = { min: 5, max: 600 };

/** Each step schedules a notification, and iOS keeps 64 of them. */
export const MAX_STEP_COUNT = 20;
/** The name of a recipe, a bean, a roaster or a tea. */
export const MAX_NAME_LENGTH = 60;
/** A step label, a grind description or a grind setting. */
export const MAX_LABEL_LENGTH = 24;
export const MAX_INSTRUCTION_LENGTH = 200;
