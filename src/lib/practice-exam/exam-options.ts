import * as v from 'valibot';

import { GENERATED_KINDS } from '@/lib/questions/question';

export const MAX_QUESTION_COUNT = 100;
const QUESTION_COUNTS = [5, 10, 20, 50, MAX_QUESTION_COUNT];
export const TIME_LIMITS_MIN = [2, 5, 10, 15, 20, 30, 45, 60, 90, 120];

export const examOptionsSchema = v.object({
  /** A scope with fewer cards gives one question per card. */
  questionCount: v.optional(v.picklist(QUESTION_COUNTS), 20),
  kinds: v.optional(v.pipe(v.array(v.picklist(GENERATED_KINDS)), v.minLength(1)), [
    ...GENERATED_KINDS,
  ]),
  timeLimitMin: v.optional(v.nullable(v.picklist(TIME_LIMITS_MIN)), null),
});

export type ExamOptions = v.InferOutput<typeof examOptionsSchema>;

/** Returns the values of `questionCount` up to the first one that covers `cardCount`. */
export function listQuestionCounts(cardCount: number): number[] {
  const smallerCounts = QUESTION_COUNTS.filter((questionCount) => questionCount < cardCount);
  return QUESTION_COUNTS.slice(0, smallerCounts.length + 1);
}
