import { shuffleItems } from '@/lib/study/shuffle-items';

import type { PassageWord } from './passage';

export const HIDDEN_PERCENTS = [0, 25, 50, 75, 100] as const;
export type HiddenPercent = (typeof HIDDEN_PERCENTS)[number];

const GROUP_SIZE = 4;

/**
 * Returns the `words` to hide. Each step of `hiddenPercent` hides one more word in each group of
 * four, in a fixed order, so the gaps are spread evenly and include those of every lower step.
 */
export function selectHiddenWords(
  words: readonly PassageWord[],
  hiddenPercent: HiddenPercent,
): Set<PassageWord> {
  const hiddenWords = new Set<PassageWord>();
  for (let startIndex = 0; startIndex < words.length; startIndex += GROUP_SIZE) {
    const group = shuffleItems(
      words.slice(startIndex, startIndex + GROUP_SIZE),
      words.length + startIndex,
    );
    const hiddenCount = Math.ceil((group.length * hiddenPercent) / 100);
    group.slice(0, hiddenCount).forEach((word) => hiddenWords.add(word));
  }
  return hiddenWords;
}
