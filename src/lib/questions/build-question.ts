import type { CardContent } from '@/lib/cards/card-content';
import { renderCard, type RenderedCard } from '@/lib/cards/render-card';
import { shuffleItems } from '@/lib/collection/shuffle-items';
import { formatOptions } from '@/lib/import/blocks/choice-key';

import { isTypeable } from './answer-traits';
import { parseQuiz, type Quiz } from './parse-quiz';
import type {
  GeneratedKind,
  Question,
  QuestionCard,
  QuestionContent,
  QuestionFormat,
} from './question';
import { selectDistractors } from './select-distractors';

/** An explanation restates the prompt, so an option that included it would reveal the answer. */
const EXPLAINED_ANSWER = /^([^]+?)\n(?:explanation|rationale|examples?|notes?):([^]*)$/i;

export type QuestionRequest = {
  /** In order of preference. A card that fits none of them is self-graded. */
  kinds: readonly GeneratedKind[];
  /** The same integer gives the same options in the same order. */
  seed: number;
};

function renderContent(card: QuestionCard, shouldSwapSides: boolean): QuestionContent {
  const renderedCard = renderCard(card, shouldSwapSides);
  const [, answerText = renderedCard.expectedText, explanation = ''] =
    EXPLAINED_ANSWER.exec(renderedCard.expectedText) ?? [];
  return {
    ...renderedCard,
    card,
    expectedText: answerText.trim(),
    explanation: explanation.trim(),
  };
}

function buildQuizQuestion(card: QuestionCard, quiz: Quiz): Question {
  const { stem, options, correctIndexes, explanation } = quiz;
  if (correctIndexes.length === 0) return { ...renderContent(card, false), kind: 'selfGraded' };
  const back = formatOptions(options, correctIndexes);
  return {
    ...renderCard({ ...card, kind: 'basic', front: stem, back }),
    card,
    kind: 'quiz',
    explanation,
    options: options.map((text, index) => ({
      text,
      isCorrect: correctIndexes.includes(index),
      sourceLabel: '',
    })),
  };
}

/** Returns the answers of the `candidates` that the user cannot tell from `card` by its prompt. */
function listEquivalentAnswers(card: RenderedCard, candidates: RenderedCard[]): string[] {
  return candidates
    .filter(({ topic, prompt }) => topic === card.topic && prompt.text === card.prompt.text)
    .filter(({ prompt }) => prompt.media.join() === card.prompt.media.join())
    .filter(isTypeable)
    .map(({ expectedText }) => expectedText);
}

function buildFormat(
  kind: GeneratedKind,
  card: RenderedCard,
  candidates: RenderedCard[],
  seed: number,
): QuestionFormat | null {
  if (kind === 'typed') {
    if (!isTypeable(card)) return null;
    return { kind, equivalentAnswers: listEquivalentAnswers(card, candidates) };
  }
  const distractors = selectDistractors(card, candidates, seed);
  if (distractors.length === 0) return null;
  const answer = { text: card.expectedText, isCorrect: true, sourceLabel: '' };
  if (kind === 'choice') return { kind, options: shuffleItems([answer, ...distractors], seed) };
  const [proposal = answer] = shuffleItems([answer, distractors[0]], seed);
  return { kind, proposal };
}

/** Renders `otherCards` in the direction of `askedCard`, without its siblings and quiz cards. */
export function renderOtherCards(
  askedCard: QuestionContent,
  otherCards: readonly QuestionCard[],
): RenderedCard[] {
  const { id, noteId } = askedCard.card;
  const isReversed = askedCard.prompt.source === 'back';
  return otherCards
    .filter((card) => card.id !== id && (noteId === null || card.noteId !== noteId))
    .filter((card) => parseQuiz(card) === null)
    .map((card) => renderContent(card, isReversed !== (card.kind === 'reverse')));
}

/** Builds the question for `card`. A quiz card keeps its own options and ignores Swap. */
export function buildQuestion(
  card: QuestionCard,
  otherCards: readonly QuestionCard[],
  { kinds, seed, shouldSwapSides }: QuestionRequest & { shouldSwapSides: boolean },
): Question {
  const quiz = parseQuiz(card);
  if (quiz) return buildQuizQuestion(card, quiz);

  const askedCard = renderContent(card, shouldSwapSides);
  const candidates = renderOtherCards(askedCard, otherCards);
  for (const kind of kinds) {
    const format = buildFormat(kind, askedCard, candidates, seed);
    if (format) return { ...askedCard, ...format };
  }
  return { ...askedCard, kind: 'selfGraded' };
}

/** Returns `false` when an edit has made a question on `card` out of date. */
export function hasSameContent(card: CardContent, otherCard: CardContent): boolean {
  return JSON.stringify(renderCard(card)) === JSON.stringify(renderCard(otherCard));
}
