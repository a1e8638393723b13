import { removeFurigana } from '@/lib/cards/text-runs';

import { listAcceptedForms, splitAlternatives } from './typed-answer/accepted-forms';
import { isNearMatch } from './typed-answer/near-match';
import {
  normalizeAnswer,
  removeWhitespace,
  removeWordHyphens,
} from './typed-answer/normalize-answer';

export type AnswerStatus = 'correct' | 'nearMatch' | 'incorrect';

function listNormalizedForms(text: string): string[] {
  const normalizedText = normalizeAnswer(text);
  return [...new Set([normalizedText, removeWordHyphens(normalizedText)])];
}

function isExactMatch(typedForm: string, expectedForm: string): boolean {
  return removeWhitespace(typedForm) === removeWhitespace(expectedForm);
}

function checkWholeText(
  typedText: string,
  expectedText: string,
  otherAnswers: readonly string[],
): AnswerStatus {
  const typedForms = listNormalizedForms(removeFurigana(typedText));
  const hasMatch = (answer: string, isMatch: typeof isExactMatch): boolean =>
    listAcceptedForms(answer)
      .flatMap(listNormalizedForms)
      .some((form) => typedForms.some((typedForm) => isMatch(typedForm, form)));

  if (hasMatch(expectedText, isExactMatch)) return 'correct';
  if (!hasMatch(expectedText, isNearMatch)) return 'incorrect';
  return otherAnswers.some((answer) => hasMatch(answer, isExactMatch)) ? 'incorrect' : 'nearMatch';
}

/**
 * Grades `typedText`, ignoring case, spacing and sentence punctuation. Digits and signs must be
 * exact. A near match that spells one of `otherAnswers`, those of other cards, is incorrect.
 */
export function checkTypedAnswer(
  typedText: string,
  expectedText: string,
  otherAnswers: readonly string[] = [],
): AnswerStatus {
  if (typedText.trim() === '') return 'incorrect';
  const answerStatus = checkWholeText(typedText, expectedText, otherAnswers);
  if (answerStatus !== 'incorrect' || splitAlternatives(expectedText).length < 2)
    return answerStatus;

  // Several alternatives may be typed in any order, and then each of them must be right.
  const answerStatuses = splitAlternatives(typedText.replaceAll(', ', ';')).map((alternative) =>
    checkWholeText(alternative, expectedText, otherAnswers),
  );
  if (answerStatuses.length === 0 || answerStatuses.includes('incorrect')) return 'incorrect';
  return answerStatuses.includes('nearMatch') ? 'nearMatch' : 'correct';
}
