import type { CardContent } from '@/lib/cards/card-content';
import type { CardSide, RenderedCard } from '@/lib/cards/render-card';

export const MAX_TYPED_LENGTH = 1000;

/** The indexes in `QuestionResponse` of the two options of a `trueFalse` question. */
export const TRUE_INDEX = 0;
const FALSE_INDEX = 1;

export type QuestionCard = CardContent & { id: string; setId: string; noteId: string | null };

export type ChoiceOption = {
  text: string;
  isCorrect: boolean;
  /** Names the card that a distractor answers, or is empty. */
  sourceLabel: string;
};

/** A `choice` has generated options, and a `quiz` has those written on its card. */
export type QuestionFormat =
  | { kind: 'choice' | 'quiz'; options: ChoiceOption[] }
  | { kind: 'trueFalse'; proposal: ChoiceOption }
  | { kind: 'typed'; equivalentAnswers: string[] }
  | { kind: 'selfGraded' };

/** The kinds that a caller can request. The card itself decides on the other two. */
export const GENERATED_KINDS = ['choice', 'trueFalse', 'typed'] as const;
export type GeneratedKind = (typeof GENERATED_KINDS)[number];

/** `expectedText` omits `explanation`, which is shown only after the answer. */
export type QuestionContent = RenderedCard & { card: QuestionCard; explanation: string };

export type Question = QuestionContent & QuestionFormat;

export type QuestionResponse = { selectedIndexes: number[]; typedText: string };

export const EMPTY_RESPONSE: QuestionResponse = { selectedIndexes: [], typedText: '' };

export function isResponseEmpty({ selectedIndexes, typedText }: QuestionResponse): boolean {
  return selectedIndexes.length === 0 && typedText.trim() === '';
}

export function hasOptions({ kind }: Question): boolean {
  return kind !== 'typed' && kind !== 'selfGraded';
}

/** Wraps an answer or an option, so that it is drawn like the side of a card. */
export function buildTextSide(text: string): CardSide {
  return { source: 'back', segments: [{ kind: 'text', text }], text, media: [], masks: [] };
}

/** Returns an empty list for a question without options. */
export function listCorrectIndexes(question: Question): number[] {
  if (question.kind === 'trueFalse')
    return [question.proposal.isCorrect ? TRUE_INDEX : FALSE_INDEX];
  if (!('options' in question)) return [];
  return question.options.flatMap(({ isCorrect }, index) => (isCorrect ? [index] : []));
}

export function isMultipleSelection(question: Question): boolean {
  return listCorrectIndexes(question).length > 1;
}
