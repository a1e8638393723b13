import { extractFirstLetters } from './first-letters';
import type { StudyOptions } from './study-options';

/** An empty string means that the card has no such part. */
export type CardSides = { prompt: string; answer: string; firstLetters: string };

/** Applies Swap and first-letter mode. A card with an empty `back` is masked on its `front`. */
export function getCardSides(
  { front, back }: { front: string; back: string },
  { shouldSwapSides, isFirstLetterMode }: StudyOptions,
): CardSides {
  const isFrontAnswer = back === '' ? isFirstLetterMode : shouldSwapSides;
  const [prompt, answer] = isFrontAnswer ? [back, front] : [front, back];
  return { prompt, answer, firstLetters: isFirstLetterMode ? extractFirstLetters(answer) : '' };
}
