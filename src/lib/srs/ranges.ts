import type { Range } from '@/lib/number/range';

export const EASE_RANGE: Range = { min: 1.3, max: 3 };
/** Also the range of FSRS stability. */
export const INTERVAL_RANGE_DAYS: Range = { min: 0, max: 36_500 };
export const DIFFICULTY_RANGE: Range = { min: 1, max: 10 };
