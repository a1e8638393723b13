import type { AdaptiveChunk } from '@/db/adaptive/adaptive-chunks';
import type { Question, QuestionResponse } from '@/lib/questions/question';
import type { AnswerStatus } from '@/lib/study/check-typed-answer';

/** An action whose write fails leaves the state unchanged. */
export type AdaptiveState = AdaptiveChunk & {
  /** `null` once every card of the chunk is known. */
  question: Question | null;
  /** Counts the questions shown, so that it differs when a card is asked twice in a row. */
  questionNumber: number;
  response: QuestionResponse;
  /** Set from submission until the next question. `session` already includes that answer. */
  answerStatus: AnswerStatus | null;
  /** Whether the answer of a self-graded question is shown. */
  isRevealed: boolean;
  setResponse: (response: QuestionResponse) => void;
  /** Grades and records `response`. An empty one is a miss. */
  submitResponse: () => void;
  /** Replaces the submitted answer with the opposite result, and advances. */
  overrideAnswerStatus: () => void;
  /** Builds the question that `showNextQuestion` will show, without changing the state. */
  prefetchQuestion: () => void;
  showNextQuestion: () => void;
  revealCard: () => void;
  /** Grades a revealed card, and advances. */
  markCard: (isCorrect: boolean) => void;
  /** Rereads the cards and options, and removes cards that were deleted, moved or suspended. */
  refreshCards: () => void;
  repeatChunk: () => void;
  /** Starts the next chunk that has a card to learn. */
  startNextChunk: () => void;
};
