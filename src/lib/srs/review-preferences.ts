import * as v from 'valibot';

import { createIntegerSchema } from '../number/range';
import type { NumberRange } from '../number/step-number';

export const SCHEDULER_IDS = ['sm2', 'fsrs'] as const;
export type SchedulerId = (typeof SCHEDULER_IDS)[number];

export const NEW_CARD_LIMIT_RANGE: NumberRange = { min: 1, max: 500, step: 5 };
export const TARGET_RECALL_RANGE_PERCENT: NumberRange = { min: 70, max: 97, step: 1 };

export const newCardLimitSchema = createIntegerSchema(NEW_CARD_LIMIT_RANGE);

export const reviewPreferencesSchema = v.object({
  /** The number of cards that enter review per local day, over all sets. */
  newCardLimit: v.optional(newCardLimitSchema, 20),
  schedulerId: v.optional(v.picklist(SCHEDULER_IDS), 'sm2'),
  /** Used by FSRS only. */
  targetRecallPercent: v.optional(createIntegerSchema(TARGET_RECALL_RANGE_PERCENT), 90),
});

export type ReviewPreferences = v.InferOutput<typeof reviewPreferencesSchema>;
