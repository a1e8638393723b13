import type { RenderedCard } from '@/lib/cards/render-card';
import { listAcceptedForms, splitAlternatives } from '@/lib/study/typed-answer/accepted-forms';
import {
  normalizeAnswer,
  removeWhitespace,
  removeWordHyphens,
} from '@/lib/study/typed-answer/normalize-answer';

import { classifyAnswer, isUsableAsOption } from './answer-traits';
import type { ChoiceOption } from './question';
import { rankBySimilarity } from './rank-by-similarity';

const DISTRACTOR_COUNT = 3;
/** A prompt under this many topics, such as "Class", asks for an attribute of its topic. */
const MIN_ATTRIBUTE_TOPIC_COUNT = 3;
/** The separators in a longer text join clauses, not synonyms. */
const MAX_SYNONYM_LIST_LENGTH = 80;
const ARTICLE_OR_PLURAL = /^(?:the|an?|to) |(?<=[a-z]{4})s$/g;
const FINAL_PUNCTUATION = /[\s.:?!]+$/;

function listPromptKeys({ prompt }: RenderedCard): string[] {
  const text = prompt.text.toLowerCase();
  const synonyms = text.length <= MAX_SYNONYM_LIST_LENGTH ? splitAlternatives(text) : [];
  return [text, ...synonyms].map((key) => key.replace(FINAL_PUNCTUATION, '') + prompt.media.join());
}

/** Two answers that share a key mean the same, such as "big, large" and "Large". */
function listAnswerKeys({ expectedText }: RenderedCard): string[] {
  const synonyms = expectedText.length <= MAX_SYNONYM_LIST_LENGTH ? expectedText.split(', ') : [];
  return [...new Set([...listAcceptedForms(expectedText), ...synonyms])].map((form) =>
    removeWhitespace(removeWordHyphens(normalizeAnswer(form)).replace(ARTICLE_OR_PLURAL, '')),
  );
}

/** A yes or a true is offered only against its opposite. */
function areShapesCompatible(card: RenderedCard, candidate: RenderedCard): boolean {
  const shapes = [card, candidate].map(({ expectedText }) => classifyAnswer(expectedText));
  return shapes[0] === shapes[1] || !(shapes.includes('yesNo') || shapes.includes('trueFalse'));
}

function getSourceLabel(card: RenderedCard, source: RenderedCard): string {
  if (source.isAnswerInline || source.prompt.media.length > 0) return '';
  if (source.prompt.text === card.prompt.text) return source.topic;
  const topic = source.topic === card.topic ? '' : source.topic;
  return [topic, source.prompt.text].filter(Boolean).join(' · ');
}

/**
 * Returns up to three wrong options for `card` from the answers of `candidates`. None means the
 * same as another, as the answer, or as the answer of another card with the same prompt.
 */
export function selectDistractors(
  card: RenderedCard,
  candidates: readonly RenderedCard[],
  seed: number,
): ChoiceOption[] {
  if (!isUsableAsOption(card)) return [];
  const usableCards = candidates.filter(isUsableAsOption);
  const promptKeys = listPromptKeys(card);
  const samePromptCards = [card, ...usableCards].filter((candidate) =>
    listPromptKeys(candidate).some((key) => promptKeys.includes(key)),
  );
  const topicCount = new Set(samePromptCards.map(({ topic }) => topic)).size;
  const correctCards = samePromptCards.filter(
    ({ topic }) => topic === card.topic || topicCount < MIN_ATTRIBUTE_TOPIC_COUNT,
  );

  const usedKeys = new Set(correctCards.flatMap(listAnswerKeys));
  const checkedTexts = new Set([card.expectedText]);
  const distractors: ChoiceOption[] = [];
  for (const candidate of rankBySimilarity(card, usableCards, seed)) {
    if (distractors.length === DISTRACTOR_COUNT) break;
    if (checkedTexts.has(candidate.expectedText)) continue;
    checkedTexts.add(candidate.expectedText);
    if (!areShapesCompatible(card, candidate)) continue;
    const keys = listAnswerKeys(candidate);
    if (keys.some((key) => usedKeys.has(key))) continue;
    keys.forEach((key) => usedKeys.add(key));
    const sourceLabel = getSourceLabel(card, candidate);
    distractors.push({ text: candidate.expectedText, isCorrect: false, sourceLabel });
  }
  return distractors;
}
