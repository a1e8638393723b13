import type { Range } from '../number/range';

export const COFFEE_RANGE_G: Range = { min: 1, max: 100 };
export const WATER_RANGE_ML: Range = { min: 10, max: 2000 };
export const YIELD_RANGE_ML: Range = { min: 1, max: WATER_RANGE_ML.max };

/** Contains the ratio range of every method. */
export const RATIO_RANGE: Range = { min: 1.5, max: 20 };
