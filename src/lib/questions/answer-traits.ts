import type { RenderedCard } from '@/lib/cards/render-card';
import { findFormulas, hasFormula, removeFurigana } from '@/lib/cards/text-runs';
import { isImageFile } from '@/lib/media/media-file-name';
import { removeOptionalParts, splitAlternatives } from '@/lib/study/typed-answer/accepted-forms';

const MAX_OPTION_LENGTH = 220;
const MAX_OPTION_LINE_COUNT = 4;
const MAX_TYPED_ANSWER_LENGTH = 36;
const MAX_TYPED_WORD_COUNT = 4;

type AnswerShape = 'yesNo' | 'trueFalse' | 'year' | 'number' | 'formula' | 'lines' | 'text';

/** The first matching pattern applies. */
const SHAPE_PATTERNS: [AnswerShape, RegExp][] = [
  ['yesNo', /^(?:yes|no)\.?$/i],
  ['trueFalse', /^(?:true|false)\.?$/i],
  ['formula', /\\[([]/],
  ['year', /^[12]\d{3}\.?$/],
  ['number', /^[-−+~≈<>≤≥$€£ ]*\d(?!\d*[.)] )/],
  ['lines', /\n/],
];

export function classifyAnswer(text: string): AnswerShape {
  return SHAPE_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0] ?? 'text';
}

/** A deletion inside a formula is a fragment of TeX, which cannot be shown or typed alone. */
function hasDeletionInFormula({ answer, isAnswerInline }: RenderedCard): boolean {
  if (!isAnswerInline) return false;
  const formulas = findFormulas(answer.text);
  let offset = 0;
  for (const { kind, text } of answer.segments) {
    const isInFormula = formulas.some(({ start, end }) => start < offset && offset < end);
    if (kind === 'highlight' && isInFormula) return true;
    offset += text.length;
  }
  return false;
}

/** Returns whether `expectedText` states the answer without the rest of its side. */
export function hasStandaloneAnswer(card: RenderedCard): boolean {
  return card.expectedText.trim() !== '' && !hasDeletionInFormula(card);
}

export function isUsableAsOption(card: RenderedCard): boolean {
  const { expectedText } = card;
  return (
    expectedText.length <= MAX_OPTION_LENGTH &&
    expectedText.split('\n').length <= MAX_OPTION_LINE_COUNT &&
    hasStandaloneAnswer(card)
  );
}

function isShortPhrase(text: string): boolean {
  return text.length <= MAX_TYPED_ANSWER_LENGTH && text.split(/\s+/).length <= MAX_TYPED_WORD_COUNT;
}

/** Returns `false` for an answer that is long, a formula or an image. */
export function isTypeable(card: RenderedCard): boolean {
  const { expectedText, answer, isAnswerInline } = card;
  if (!isUsableAsOption(card) || expectedText.includes('\n') || hasFormula(expectedText))
    return false;
  if (!isAnswerInline && answer.media.some(isImageFile)) return false;
  return splitAlternatives(removeFurigana(expectedText))
    .map(removeOptionalParts)
    .every(isShortPhrase);
}
