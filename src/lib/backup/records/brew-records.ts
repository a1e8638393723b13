import * as v from 'valibot';

import {
  countSchema,
  createTextSchema,
  dayKeySchema,
  idSchema,
  timestampSchema,
} from '@/lib/backup/value-schemas';
import { brewSetupSchema } from '@/lib/brew/coffee-plan';
import { BAG_WEIGHT_RANGE_G, MAX_NAME_LENGTH } from '@/lib/brew/ranges';
import { coffeeRecipeSchema } from '@/lib/brew/recipe';
import { recipeTemplateSchema } from '@/lib/brew/recipes/recipe-template';
import { TASTES } from '@/lib/brew/tastes';
import { teaProfileSchema } from '@/lib/brew/tea-profile';
import { MAX_BREW_NOTE_LENGTH } from '@/lib/limits';
import { createIntegerSchema, createRangeSchema } from '@/lib/number/range';

const nameSchema = createTextSchema(1, MAX_NAME_LENGTH);

export const beanSchema = v.object({
  id: idSchema,
  name: nameSchema,
  roaster: v.nullable(nameSchema),
  roastDate: v.nullable(dayKeySchema),
  bagWeightG: v.nullable(createRangeSchema(BAG_WEIGHT_RANGE_G)),
  createdAt: timestampSchema,
});

export const customRecipeSchema = v.object({
  ...recipeTemplateSchema.entries,
  id: idSchema,
  updatedAt: timestampSchema,
});

export const customTeaSchema = v.object({
  id: idSchema,
  name: nameSchema,
  ...teaProfileSchema.entries,
});

/** `yieldMl` is not checked against `waterMl`, because version 1 accepted a larger one. */
export const brewLogSchema = v.object({
  id: idSchema,
  ...coffeeRecipeSchema.entries,
  rating: v.nullable(createIntegerSchema({ min: 1, max: 5 })),
  taste: v.nullable(v.picklist(TASTES)),
  note: v.nullable(createTextSchema(0, MAX_BREW_NOTE_LENGTH)),
  brewedAt: timestampSchema,
  dayKey: dayKeySchema,
  ...brewSetupSchema.entries,
  beanId: v.nullable(idSchema),
  durationSec: v.nullable(countSchema),
  recipeId: v.nullable(idSchema),
  recipeName: v.nullable(nameSchema),
});
