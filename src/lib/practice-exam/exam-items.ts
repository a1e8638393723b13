import { getPercent } from '@/lib/number/get-percent';
import { hasSameContent } from '@/lib/questions/build-question';
import {
  EMPTY_RESPONSE,
  isResponseEmpty,
  type GeneratedKind,
  type Question,
  type QuestionCard,
  type QuestionResponse,
} from '@/lib/questions/question';

const MIN_PERCENTS = { high: 80, medium: 50 };

export type ExamItem<Card = QuestionCard> = {
  card: Card;
  /** Built when the item is first shown, or else when the exam is submitted. */
  question: Question | null;
  isVisited: boolean;
  response: QuestionResponse;
  /** The total time for which the item was on screen. */
  durationMs: number;
  /** `null` until the item is graded. */
  isCorrect: boolean | null;
};

type ExamScore = { questionCount: number; correctCount: number };

export function createExamItem<Card>(card: Card): ExamItem<Card> {
  return {
    card,
    question: null,
    isVisited: false,
    response: EMPTY_RESPONSE,
    durationMs: 0,
    isCorrect: null,
  };
}

export function updateItem<Card>(
  items: ExamItem<Card>[],
  itemIndex: number,
  changes: Partial<ExamItem<Card>>,
): ExamItem<Card>[] {
  return items.map((item, index) => (index === itemIndex ? { ...item, ...changes } : item));
}

/** Drops the items that are not among `cards`. An edited item keeps only its typed text. */
export function replaceItemCards<Card extends QuestionCard>(
  items: ExamItem<Card>[],
  cards: Card[],
): ExamItem<Card>[] {
  const cardsById = new Map(cards.map((card) => [card.id, card]));
  return items.flatMap((item) => {
    const card = cardsById.get(item.card.id);
    if (!card) return [];
    if (hasSameContent(card, item.card)) return [item];
    return [{ ...item, card, question: null, response: { ...item.response, selectedIndexes: [] } }];
  });
}

/** Clears the grade of each item whose question `replaceItemCards` has discarded. */
export function clearEditedGrades<Card>(items: ExamItem<Card>[]): ExamItem<Card>[] {
  return items.map((item) => (item.question ? item : { ...item, isCorrect: null }));
}

/**
 * Returns `kinds` in the order of preference for `itemIndex`. Each kind leads in one contiguous
 * section of the exam, so the keyboard does not open and close on every question.
 */
export function orderKinds(
  kinds: readonly GeneratedKind[],
  itemIndex: number,
  itemCount: number,
): GeneratedKind[] {
  const sectionIndex = Math.floor((itemIndex * kinds.length) / itemCount);
  return [...kinds.slice(sectionIndex), ...kinds.slice(0, sectionIndex)];
}

export function countUnansweredItems(items: ExamItem[]): number {
  return items.filter(({ response }) => isResponseEmpty(response)).length;
}

export function calculateScore(items: ExamItem[]): ExamScore {
  const correctCount = items.filter(({ isCorrect }) => isCorrect).length;
  return { questionCount: items.length, correctCount };
}

export function getScorePercent({ questionCount, correctCount }: ExamScore): number {
  return getPercent(correctCount, questionCount);
}

export function classifyScore(score: ExamScore): 'perfect' | 'high' | 'medium' | 'low' {
  const percent = getScorePercent(score);
  if (percent === 100) return 'perfect';
  if (percent >= MIN_PERCENTS.high) return 'high';
  return percent >= MIN_PERCENTS.medium ? 'medium' : 'low';
}
