import * as v from 'valibot';

import { countSchema, idSchema, timestampSchema } from '@/lib/backup/value-schemas';
import { GRADES } from '@/lib/srs/types';
import { ANSWER_MODES, ANSWER_RESULTS } from '@/lib/study/mastery';

export const studySessionSchema = v.object({
  id: idSchema,
  setId: v.nullable(idSchema),
  kind: v.picklist(['study', 'srs']),
  startedAt: timestampSchema,
  endedAt: timestampSchema,
  cardsSeen: countSchema,
  answerCount: countSchema,
  correct: countSchema,
});

export const answerLogSchema = v.object({
  id: countSchema,
  cardId: idSchema,
  answeredAt: timestampSchema,
  mode: v.picklist(ANSWER_MODES),
  result: v.picklist(ANSWER_RESULTS),
  grade: v.nullable(v.picklist(GRADES)),
  durationMs: countSchema,
});
