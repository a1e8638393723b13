import type { Card } from '@/db/schema/library';
import type { ExamItem } from '@/lib/practice-exam/exam-items';
import type { QuestionResponse } from '@/lib/questions/question';

export type ExamState = {
  examId: string;
  /** In `selfGrading` the user marks the written answers that the app cannot check. */
  phase: 'answering' | 'selfGrading' | 'finished';
  items: ExamItem<Card>[];
  itemIndex: number;
  startedAt: number;
  /** `Infinity` without a time limit. */
  endsAt: number;
  /** The time from the start until submission. */
  durationMs: number;
  /** Nothing is written before the phase is `finished`. */
  saveStatus: 'unsaved' | 'saving' | 'saved' | 'failed';
  /** Does nothing unless `itemIndex` is current, so that late input cannot answer another item. */
  setResponse: (itemIndex: number, response: QuestionResponse) => void;
  /** Builds the question of the next item, without changing the state. */
  prefetchQuestion: () => void;
  showItem: (itemIndex: number) => void;
  submitExam: () => void;
  /** Grades the current item during `selfGrading`. */
  markItem: (isCorrect: boolean) => void;
  /** Counts the answer for `cardId` as correct once the results are saved. */
  acceptAnswer: (cardId: string) => void;
  retrySave: () => void;
  /** Rereads the cards, and removes those that were deleted or suspended. */
  refreshCards: () => void;
};
