import { removeFurigana } from '@/lib/cards/text-runs';
import { listAcceptedForms, splitAlternatives } from '@/lib/questions/typed-answer/accepted-forms';
import { isNearMatch } from '@/lib/questions/typed-answer/near-match';
import {
  normalizeAnswer,
  removeWhitespace,
  removeWordHyphens,
} from '@/lib/questions/typed-answer/normalize-answer';

export type Verdict = 'correct' | 'nearMatch' | 'incorrect';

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
): Verdict {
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
): Verdict {
  if (typedText.trim() === '') return 'incorrect';
  const verdict = checkWholeText(typedText, expectedText, otherAnswers);
  if (verdict !== 'incorrect' || splitAlternatives(expectedText).length < 2) return verdict;

  // Several alternatives may be typed in any order, and then each of them must be right.
  const verdicts = splitAlternatives(typedText.replaceAll(', ', ';')).map((alternative) =>
    checkWholeText(alternative, expectedText, otherAnswers),
  );
  if (verdicts.length === 0 || verdicts.includes('incorrect')) return 'incorrect';
  return verdicts.includes('nearMatch') ? 'nearMatch' : 'correct';
}
