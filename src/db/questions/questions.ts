import type { Database } from '@/db/database';
import { findSet } from '@/db/library/sets';
import type { Card } from '@/db/schema/library';
import { renderCard } from '@/lib/cards/render-card';
import { isUsableAsOption } from '@/lib/questions/answer-traits';
import {
  buildQuestion,
  renderOtherCards,
  type QuestionRequest,
} from '@/lib/questions/build-question';
import { gradeResponse } from '@/lib/questions/grade-response';
import type { Question, QuestionResponse } from '@/lib/questions/question';
import type { AnswerStatus } from '@/lib/study/check-typed-answer';

import { listCardsWithAnswer, listRelatedCards } from './related-cards';

/** Builds the question for `card` from the other cards and the Swap toggle of its set. */
export function readQuestion(database: Database, card: Card, request: QuestionRequest): Question {
  const shouldSwapSides = findSet(database, card.setId)?.shouldSwapSides ?? false;
  const { prompt } = renderCard(card, shouldSwapSides);
  const otherCards = request.kinds.length > 0 ? listRelatedCards(database, card, prompt.text) : [];
  return buildQuestion(card, otherCards, { ...request, shouldSwapSides });
}

/** Grades `response`. For a near match it searches the set for a card with the typed answer. */
export function checkResponse(
  database: Database,
  question: Question,
  response: QuestionResponse,
): AnswerStatus {
  const answerStatus = gradeResponse(question, response);
  if (answerStatus !== 'nearMatch') return answerStatus;

  const matchingCards = listCardsWithAnswer(database, question, response.typedText);
  const otherAnswers = renderOtherCards(question, matchingCards)
    .filter(isUsableAsOption)
    .map(({ expectedText }) => expectedText);
  return gradeResponse(question, response, otherAnswers);
}
