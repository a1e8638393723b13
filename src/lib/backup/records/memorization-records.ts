import * as v from 'valibot';

import { countSchema, idSchema, timestampSchema } from '@/lib/backup/value-schemas';
import { createRangeSchema } from '@/lib/number/range';

export const passageProgressSchema = v.object({
  firstCardId: idSchema,
  lastCardId: idSchema,
  bestAccuracy: v.nullable(createRangeSchema({ min: 0, max: 1 })),
  resumeWordIndex: countSchema,
  updatedAt: timestampSchema,
});
