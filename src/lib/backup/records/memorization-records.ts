import * as v from 'valibot';

import { countSchema, dayKeySchema, idSchema, timestampSchema } from '@/lib/backup/value-schemas';
import { HIDDEN_PERCENTS } from '@/lib/memorization/fade';
import { MAX_MISS_COUNT } from '@/lib/memorization/progress';
import { STAGES } from '@/lib/memorization/stages';
import { createIntegerSchema } from '@/lib/number/range';

export const passageProgressSchema = v.object({
  firstCardId: idSchema,
  lastCardId: idSchema,
  checksum: createIntegerSchema({ min: 0, max: 0xffffffff }),
  stage: v.picklist(STAGES),
  hiddenPercent: v.picklist(HIDDEN_PERCENTS),
  resumeWordIndex: countSchema,
  missedIndexes: v.array(countSchema),
  bestAccuracyPercent: v.nullable(createIntegerSchema({ min: 0, max: 100 })),
  isPassed: v.boolean(),
  missCounts: v.array(createIntegerSchema({ min: 0, max: MAX_MISS_COUNT })),
  recitedDate: v.nullable(dayKeySchema),
  updatedAt: timestampSchema,
});
