import { eq } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { srsStates } from '@/db/schema/library';
import { studySessions } from '@/db/schema/study';
import { incrementDayCounts } from '@/db/stats/day-activities';
import { saveStudySession, type StudySessionTotals } from '@/db/study/study-sessions';
import { getDayIncrements, type GradeRecord } from '@/lib/srs/grade-history';
import { scheduleReview } from '@/lib/srs/schedule-review';
import type { SrsState } from '@/lib/srs/types';

/** Does not write `setId`, because the card may have moved since `srsState` was read. */
function updateSrsState({ database }: Transaction, srsState: SrsState): void {
  const { cardId, ease, intervalDays, reps, lapses, dueAt, lastGrade, state } = srsState;
  database
    .update(srsStates)
    .set({ ease, intervalDays, reps, lapses, dueAt, lastGrade, state })
    .where(eq(srsStates.cardId, cardId))
    .run();
}

/** Reschedules the card and counts the grade. `sessionTotals` include `record`. */
export function saveGrade(
  transaction: Transaction,
  record: GradeRecord,
  sessionTotals: StudySessionTotals,
): void {
  updateSrsState(transaction, scheduleReview(record.previousState, record.grade, record.gradedAt));
  incrementDayCounts(transaction, record.dayKey, getDayIncrements(record));
  saveStudySession(transaction, sessionTotals);
}

/** Reverts `saveGrade`. `sessionTotals` exclude `record`. */
export function revertGrade(
  transaction: Transaction,
  record: GradeRecord,
  sessionTotals: StudySessionTotals,
): void {
  const { cardsStudied, newCardCount } = getDayIncrements(record);
  updateSrsState(transaction, record.previousState);
  incrementDayCounts(transaction, record.dayKey, {
    cardsStudied: -cardsStudied,
    newCardCount: -newCardCount,
  });

  if (sessionTotals.answerCount > 0) saveStudySession(transaction, sessionTotals);
  else
    transaction.database.delete(studySessions).where(eq(studySessions.id, sessionTotals.id)).run();
}
