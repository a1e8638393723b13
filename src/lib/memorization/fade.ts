import { shuffleItems } from '@/lib/collection/shuffle-items';

import type { Stage } from './stages';

export const HIDDEN_PERCENTS = [0, 25, 50, 75, 100] as const;
export type HiddenPercent = (typeof HIDDEN_PERCENTS)[number];

const GROUP_SIZE = 4;

function getHiddenCount(wordCount: number, hiddenPercent: HiddenPercent): number {
  return Math.ceil((wordCount * hiddenPercent) / 100);
}

/** Returns all word indexes in a fixed order that takes one from each group of four in turn. */
function listSpreadIndexes(wordCount: number): number[] {
  const rounds: number[][] = Array.from({ length: GROUP_SIZE }, () => []);
  for (let startIndex = 0; startIndex < wordCount; startIndex += GROUP_SIZE) {
    const length = Math.min(GROUP_SIZE, wordCount - startIndex);
    const group = Array.from({ length }, (_, offset) => startIndex + offset);
    shuffleItems(group, wordCount + startIndex).forEach((wordIndex, roundIndex) =>
      rounds[roundIndex]?.push(wordIndex),
    );
  }
  return rounds.flat();
}

/**
 * Returns the indexes of the words to hide, given one of `missCounts` per word. The most missed
 * words come first, the other gaps are spread evenly, and each level includes the lower ones.
 */
export function selectHiddenIndexes(
  missCounts: readonly number[],
  hiddenPercent: HiddenPercent,
): Set<number> {
  const orderedIndexes = listSpreadIndexes(missCounts.length).sort(
    (first, second) => (missCounts[second] ?? 0) - (missCounts[first] ?? 0),
  );
  return new Set(orderedIndexes.slice(0, getHiddenCount(missCounts.length, hiddenPercent)));
}

/** Returns the next level that hides more words, or `undefined` when every word is hidden. */
export function getNextHiddenPercent(
  wordCount: number,
  hiddenPercent: HiddenPercent,
): HiddenPercent | undefined {
  const hiddenCounts = HIDDEN_PERCENTS.map((percent) => getHiddenCount(wordCount, percent));
  const nextCount = hiddenCounts.find((count) => count > getHiddenCount(wordCount, hiddenPercent));
  return nextCount === undefined ? undefined : HIDDEN_PERCENTS[hiddenCounts.lastIndexOf(nextCount)];
}

/** Returns the level at which `stage` opens. Without a stage, that is the saved level. */
export function getInitialHiddenPercent(savedPercent: HiddenPercent, stage?: Stage): HiddenPercent {
  if (stage === 'read') return 0;
  return stage === 'fade' && savedPercent === 0 ? 25 : savedPercent;
}
