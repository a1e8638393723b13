import type { Grade } from '@/lib/srs/types';

import { buildParts, countPartWords, type PartCard } from './parts';
import { PASSING_ACCURACY_PERCENT } from './recitation';

/** A shorter answer to a question is a fact, not a text to know word for word. */
const MIN_UNNUMBERED_WORD_COUNT = 8;
const MIN_HARD_ACCURACY_PERCENT = 80;

/** Returns whether `card` is a part of a text, or has an answer that is long enough to recite. */
export function canReciteCard(card: PartCard, shouldSwapSides: boolean = false): boolean {
  if (card.kind !== 'basic') return false;
  const wordCount = countPartWords(buildParts([card], shouldSwapSides));
  if (card.sequenceNumber === null) return wordCount >= MIN_UNNUMBERED_WORD_COUNT;
  // With Swap, review shows the text of a numbered card as its prompt.
  return wordCount > 0 && !shouldSwapSides;
}

/** Never suggests Easy, because accuracy does not show how much effort the recall took. */
export function suggestGrade(accuracyPercent: number): Grade {
  if (accuracyPercent >= PASSING_ACCURACY_PERCENT) return 'good';
  return accuracyPercent >= MIN_HARD_ACCURACY_PERCENT ? 'hard' : 'again';
}
