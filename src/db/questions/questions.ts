import { and, asc, between, desc, eq, gt, like, lt, or, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { findSet } from '@/db/library/sets';
import { cards, matchShortSide, type Card } from '@/db/schema/library';
import { renderCard } from '@/lib/cards/render-card';
import { isUsableAsOption } from '@/lib/questions/answer-traits';
import {
  buildQuestion,
  renderOtherCards,
  type QuestionRequest,
} from '@/lib/questions/build-question';
import { gradeResponse } from '@/lib/questions/grade-response';
import type { Question, QuestionCard, QuestionResponse } from '@/lib/questions/question';
import { normalizeSearchText } from '@/lib/search/normalize-search-text';
import type { AnswerStatus } from '@/lib/study/check-typed-answer';

/** Bounds each query, so that no question loads its whole set. */
const MAX_ROW_COUNT = 30;
/** Bounds a scan of `searchText` to this many positions on either side of a card. */
const MAX_SCAN_DISTANCE = 500;
const NON_WORD_RUN = /[^\p{L}\p{M}\d]+/gu;

function listSetCards(
  database: Database,
  setId: string,
  condition: SQL | undefined,
  order: SQL,
): QuestionCard[] {
  return database
    .select({
      id: cards.id,
      setId: cards.setId,
      noteId: cards.noteId,
      kind: cards.kind,
      variant: cards.variant,
      topic: cards.topic,
      front: cards.front,
      back: cards.back,
      frontMedia: cards.frontMedia,
      backMedia: cards.backMedia,
      occlusionBoxes: cards.occlusionBoxes,
    })
    .from(cards)
    .where(and(eq(cards.setId, setId), condition))
    .orderBy(order)
    .limit(MAX_ROW_COUNT)
    .all();
}

/** Returns the cards on either side of `card`, and those of its set that repeat `promptText`. */
function listRelatedCards(database: Database, card: Card, promptText: string): QuestionCard[] {
  const { setId, position, topic } = card;
  const hasPromptText = or(
    sql`${cards.front} = ${promptText} collate nocase`,
    sql`${cards.back} = ${promptText} collate nocase`,
  );
  return [
    ...listSetCards(database, setId, lt(cards.position, position), desc(cards.position)),
    ...listSetCards(database, setId, gt(cards.position, position), asc(cards.position)),
    ...listSetCards(database, setId, hasPromptText, desc(eq(cards.topic, topic))),
  ];
}

/** Builds the question for `card` from the other cards and the Swap toggle of its set. */
export function readQuestion(database: Database, card: Card, request: QuestionRequest): Question {
  const shouldSwapSides = findSet(database, card.setId)?.shouldSwapSides ?? false;
  const { prompt } = renderCard(card, shouldSwapSides);
  const otherCards = request.kinds.length > 0 ? listRelatedCards(database, card, prompt.text) : [];
  return buildQuestion(card, otherCards, { ...request, shouldSwapSides });
}

/**
 * Returns the cards that `typedText` may answer: those of the whole set whose side equals it, and
 * the nearby ones that contain it, for example as an alternative or a deletion.
 */
function listCardsWithAnswer(
  database: Database,
  { card, answer }: Question,
  typedText: string,
): QuestionCard[] {
  const side = cards[answer.source];
  const hasEqualSide = and(matchShortSide(side), sql`lower(${side}) = lower(${typedText.trim()})`);

  const position = sql`(select position from ${cards} where id = ${card.id})`;
  const pattern = ` ${normalizeSearchText(typedText)} `.replace(NON_WORD_RUN, '%');
  const isNearbyMatch = and(
    between(
      cards.position,
      sql`${position} - ${MAX_SCAN_DISTANCE}`,
      sql`${position} + ${MAX_SCAN_DISTANCE}`,
    ),
    like(cards.searchText, pattern),
  );
  return [hasEqualSide, isNearbyMatch].flatMap((condition) =>
    listSetCards(database, card.setId, condition, sql`length(${cards.searchText})`),
  );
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
