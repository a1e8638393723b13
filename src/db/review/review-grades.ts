import { eq, sql } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { srsStates } from '@/db/schema/library';
import { readSetting } from '@/db/settings/settings';
import { createPlaceholders } from '@/db/sql/create-placeholders';
import { prepareOnce } from '@/db/sql/prepare-once';
import { incrementDayCounts } from '@/db/stats/day-activities';
import { recordAnswer, revertAnswer, type AnswerRecord } from '@/db/study/record-answer';
import { applyGrade } from '@/lib/srs/apply-grade';
import type { GradeEntry } from '@/lib/srs/grade-history';
import { isCarriedOver } from '@/lib/srs/new-cards';
import type { ReviewState } from '@/lib/srs/types';

/** What `saveGrade` changed, which `revertGrade` requires. */
export type GradeRecord = GradeEntry & {
  previousState: ReviewState;
  answerRecord: AnswerRecord;
  newCardCount: number;
};

/** Omits `setId` and `isSuspended`, which may have changed since a `ReviewState` was read. */
const SCHEDULE_KEYS = [
  'ease',
  'intervalDays',
  'reps',
  'lapses',
  'dueAt',
  'lastGrade',
  'state',
  'lastReviewedAt',
  'stability',
  'difficulty',
] as const;

const getUpdateStatement = prepareOnce((database) =>
  database
    .update(srsStates)
    .set(createPlaceholders(srsStates, SCHEDULE_KEYS))
    .where(eq(srsStates.cardId, sql.placeholder('cardId')))
    .prepare(),
);

function updateReviewState({ database }: Transaction, reviewState: ReviewState): void {
  getUpdateStatement(database).run(reviewState);
}

/**
 * Reschedules the card and records the answer in the session over `setId`, or over all sets.
 * Returns `null` when the card has been deleted.
 */
export function saveGrade(
  transaction: Transaction,
  previousState: ReviewState,
  { grade, durationMs }: Pick<GradeEntry, 'grade' | 'durationMs'>,
  setId: string | null = null,
): GradeRecord | null {
  const { database, now } = transaction;
  const { cardId } = previousState;
  const answerRecord = recordAnswer(transaction, { kind: 'srs', setId }, cardId, {
    mode: 'review',
    result: grade === 'again' ? 'missed' : 'recalled',
    grade,
    durationMs,
  });
  if (!answerRecord) return null;

  const preferences = readSetting(database, 'review');
  updateReviewState(transaction, applyGrade(previousState, grade, now, preferences));

  const { sessionId, dayKey } = answerRecord;
  // A carried-over card must still count toward the daily limit once it is graded.
  const newCardCount = Number(isCarriedOver(previousState, dayKey));
  if (newCardCount > 0) incrementDayCounts(transaction, dayKey, { newCardCount });
  return { cardId, sessionId, grade, durationMs, previousState, answerRecord, newCardCount };
}

/** Reverts `saveGrade`. Returns `false`, changing nothing, for a deleted card. */
export function revertGrade(transaction: Transaction, record: GradeRecord): boolean {
  const { answerRecord, previousState, newCardCount } = record;
  if (!revertAnswer(transaction, answerRecord)) return false;

  updateReviewState(transaction, previousState);
  incrementDayCounts(transaction, answerRecord.dayKey, { newCardCount: -newCardCount });
  return true;
}
