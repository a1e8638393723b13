import * as v from 'valibot';

import { countSchema, idSchema, timestampSchema } from '@/lib/backup/value-schemas';

export const practiceExamSchema = v.object({
  id: idSchema,
  scopeId: idSchema,
  questionCount: countSchema,
  correctCount: countSchema,
  durationSec: countSchema,
  finishedAt: timestampSchema,
});
