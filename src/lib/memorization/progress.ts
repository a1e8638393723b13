import { clampNumber } from '@/lib/number/clamp-number';

import type { HiddenPercent } from './fade';
import type { Part } from './parts';
import { getAccuracyPercent, isPassingScore } from './recitation';
import type { Stage } from './stages';

/** Also the number of correct recitations after which any word stops counting as missed. */
export const MAX_MISS_COUNT = 3;

/** Identifies consecutive parts. Progress with another `checksum` belongs to a different text. */
export type PassageKey = { firstCardId: string; lastCardId: string; checksum: number };

export type PassageProgress = PassageKey & {
  stage: Stage;
  hiddenPercent: HiddenPercent;
  /** The position and the missed words of an unfinished recitation. */
  resumeWordIndex: number;
  missedIndexes: number[];
  bestAccuracyPercent: number | null;
  /** Set by a passing recitation and cleared by a failing one. */
  isPassed: boolean;
  /** One count per word of a single part. A miss adds 1, and a correct recall subtracts 1. */
  missCounts: number[];
  /** The day key of the last complete recitation. */
  recitedDate: string | null;
  updatedAt: number;
};

/** A polynomial hash, as an unsigned 32-bit integer. */
function calculateChecksum(text: string): number {
  let checksum = 0;
  for (let index = 0; index < text.length; index++) {
    checksum = (checksum * 31 + text.charCodeAt(index)) >>> 0;
  }
  return checksum;
}

/** The checksum covers first letters only, so correcting spelling or punctuation keeps progress. */
export function getPassageKey(parts: readonly Part[]): PassageKey {
  const initials = parts.map((part) => part.initials).join('');
  return {
    firstCardId: parts[0]?.card.id ?? '',
    lastCardId: parts.at(-1)?.card.id ?? '',
    checksum: calculateChecksum(initials),
  };
}

export function createProgress(key: PassageKey): PassageProgress {
  return {
    ...key,
    stage: 'read',
    hiddenPercent: 0,
    resumeWordIndex: 0,
    missedIndexes: [],
    bestAccuracyPercent: null,
    isPassed: false,
    missCounts: [],
    recitedDate: null,
    updatedAt: 0,
  };
}

type Score = { wordCount: number; missedCount: number; dayKey: string };

/** Returns `progress` after a complete recitation. */
export function applyScore(
  progress: PassageProgress,
  { wordCount, missedCount, dayKey }: Score,
): PassageProgress {
  const accuracyPercent = getAccuracyPercent(wordCount, missedCount);
  return {
    ...progress,
    resumeWordIndex: 0,
    missedIndexes: [],
    bestAccuracyPercent: Math.max(progress.bestAccuracyPercent ?? 0, accuracyPercent),
    isPassed: isPassingScore(wordCount, missedCount),
    recitedDate: dayKey,
  };
}

export function updateMissCounts(
  missCounts: readonly number[],
  wordCount: number,
  missedIndexes: readonly number[],
): number[] {
  const missedIndexSet = new Set(missedIndexes);
  return Array.from({ length: wordCount }, (_, index) =>
    clampNumber((missCounts[index] ?? 0) + (missedIndexSet.has(index) ? 1 : -1), 0, MAX_MISS_COUNT),
  );
}
