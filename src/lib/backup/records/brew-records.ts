import * as v from 'valibot';

import {
  countSchema,
  createTextSchema,
  dayKeySchema,
  idSchema,
  timestampSchema,
} from '@/lib/backup/value-schemas';
import { BREW_METHOD_IDS, TEA_IDS } from '@/lib/brew/catalog';
import { methodSchema } from '@/lib/brew/methods';
import { coffeeRecipeSchema } from '@/lib/brew/recipe';
import { TASTES } from '@/lib/brew/tastes';
import { MAX_BREW_NOTE_LENGTH } from '@/lib/limits';
import { createIntegerSchema } from '@/lib/number/range';

export const beanSchema = v.object({
  id: idSchema,
  name: v.string(),
  roaster: v.nullable(v.string()),
  roastDate: v.nullable(dayKeySchema),
  bagWeightG: v.nullable(v.number()),
  createdAt: timestampSchema,
});

export const customRecipeSchema = v.object({
  id: idSchema,
  methodId: v.picklist(BREW_METHOD_IDS),
  name: v.string(),
  ratio: coffeeRecipeSchema.entries.ratio,
  tempC: v.nullable(v.number()),
  grind: v.string(),
  steps: methodSchema.entries.steps,
  createdAt: timestampSchema,
});

export const customTeaSchema = v.object({
  id: idSchema,
  teaId: v.picklist(TEA_IDS),
  name: v.string(),
  gramsPer100ml: v.number(),
  tempC: v.number(),
  steepSec: countSchema,
  createdAt: timestampSchema,
});

export const brewLogSchema = v.object({
  id: idSchema,
  ...coffeeRecipeSchema.entries,
  rating: v.nullable(createIntegerSchema({ min: 1, max: 5 })),
  taste: v.nullable(v.picklist(TASTES)),
  note: v.nullable(createTextSchema(0, MAX_BREW_NOTE_LENGTH)),
  brewedAt: timestampSchema,
  dayKey: dayKeySchema,
  beanId: v.nullable(idSchema),
  durationSec: v.nullable(countSchema),
  grindSetting: v.nullable(v.string()),
  tempC: v.nullable(v.number()),
});
