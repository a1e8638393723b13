import { isCarriedOver } from './new-cards';
import type { Grade, SrsState } from './types';
import { getDayKey } from '../time/day-key';

/** One grade of a review session, with the data that undoing it requires. */
export type GradeRecord = {
  grade: Grade;
  gradedAt: number;
  /** Fixed at grading, so that an undo after a time zone change reverts the same day. */
  dayKey: string;
  previousState: SrsState;
  /** `false` when the card has rejoined the session after an earlier grade. */
  isFirstInSession: boolean;
  isCarriedOver: boolean;
};

type GradeTotals = { cardsSeen: number; answerCount: number; correct: number };

export function buildGradeRecord(
  history: readonly GradeRecord[],
  previousState: SrsState,
  grade: Grade,
  gradedAt: number,
): GradeRecord {
  const isFirstInSession = history.every(
    (record) => record.previousState.cardId !== previousState.cardId,
  );
  const dayKey = getDayKey(gradedAt);
  return {
    grade,
    gradedAt,
    dayKey,
    previousState,
    isFirstInSession,
    isCarriedOver: isCarriedOver(previousState, dayKey),
  };
}

export function calculateGradeTotals(history: readonly GradeRecord[]): GradeTotals {
  return {
    cardsSeen: history.filter((record) => record.isFirstInSession).length,
    answerCount: history.length,
    correct: history.filter((record) => record.grade !== 'again').length,
  };
}

/**
 * Returns what `record` adds to the counts of its day. A carried-over card joins `newCardCount`,
 * so that it still counts toward the daily limit once it is graded.
 */
export function getDayIncrements(record: GradeRecord): {
  cardsStudied: number;
  newCardCount: number;
} {
  return {
    cardsStudied: record.isFirstInSession ? 1 : 0,
    newCardCount: record.isCarriedOver ? 1 : 0,
  };
}
