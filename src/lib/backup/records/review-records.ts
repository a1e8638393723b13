import * as v from 'valibot';

import { countSchema, idSchema, timestampSchema } from '@/lib/backup/value-schemas';
import { createRangeSchema } from '@/lib/number/range';
import { DIFFICULTY_RANGE, EASE_RANGE, INTERVAL_RANGE_DAYS } from '@/lib/srs/ranges';
import { GRADES, SRS_PHASES } from '@/lib/srs/types';

export const srsStateSchema = v.object({
  cardId: idSchema,
  ease: createRangeSchema(EASE_RANGE),
  intervalDays: createRangeSchema(INTERVAL_RANGE_DAYS),
  reps: countSchema,
  lapses: countSchema,
  dueAt: timestampSchema,
  lastGrade: v.nullable(v.picklist(GRADES)),
  state: v.picklist(SRS_PHASES),
  lastReviewedAt: v.nullable(timestampSchema),
  stability: v.nullable(createRangeSchema(INTERVAL_RANGE_DAYS)),
  difficulty: v.nullable(createRangeSchema(DIFFICULTY_RANGE)),
});
