import { checkTypedAnswer, type AnswerStatus } from '@/lib/study/check-typed-answer';
import type { AnswerResult } from '@/lib/study/mastery';

import { listCorrectIndexes, type Question, type QuestionResponse } from './question';

/**
 * Grades `response`. `otherAnswers` are those of other cards, which a near match must not spell.
 * Only the user can mark a self-graded question as correct.
 */
export function gradeResponse(
  question: Question,
  { selectedIndexes, typedText }: QuestionResponse,
  otherAnswers: readonly string[] = [],
): AnswerStatus {
  if (question.kind === 'selfGraded') return 'incorrect';
  if (question.kind === 'typed') {
    const isEquivalent = question.equivalentAnswers.some(
      (answer) => checkTypedAnswer(typedText, answer) === 'correct',
    );
    return isEquivalent
      ? 'correct'
      : checkTypedAnswer(typedText, question.expectedText, otherAnswers);
  }
  const correctIndexes = listCorrectIndexes(question);
  const isCorrect =
    selectedIndexes.length === correctIndexes.length &&
    correctIndexes.every((index) => selectedIndexes.includes(index));
  return isCorrect ? 'correct' : 'incorrect';
}

export function getAnswerResult({ kind }: Question, isCorrect: boolean): AnswerResult {
  if (!isCorrect) return 'missed';
  return kind === 'choice' || kind === 'trueFalse' ? 'recognized' : 'recalled';
}
