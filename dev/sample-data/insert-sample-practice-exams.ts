import { isNotNull } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { saveExamScore } from '@/db/practice-exam/exam-scores';
import { sets } from '@/db/schema/library';
import { DAY_MS } from '@/lib/time/units';

const QUESTION_COUNT = 20;
/** One score per day, ending yesterday. */
const CORRECT_COUNTS = [8, 11, 10, 14];

/** Inserts earlier scores for each set that has an exam date. */
export function insertSamplePracticeExams(transaction: Transaction): void {
  const { database, now, generateId } = transaction;
  for (const set of database.select().from(sets).where(isNotNull(sets.examDate)).all()) {
    CORRECT_COUNTS.forEach((correctCount, index) =>
      saveExamScore(transaction, {
        id: generateId(),
        scopeId: set.id,
        questionCount: QUESTION_COUNT,
        correctCount,
        durationSec: 420 - 35 * index,
        finishedAt: now - (CORRECT_COUNTS.length - index) * DAY_MS,
      }),
    );
  }
}
