import { getPercent } from '../number/get-percent';

export const MASTERY_LEVELS = ['new', 'learning', 'known'] as const;
export type MasteryLevel = (typeof MASTERY_LEVELS)[number];
export type MasteryCounts = Record<MasteryLevel, number>;

export const ANSWER_MODES = [
  'study',
  'review',
  'adaptive',
  'practiceExam',
  'memorization',
] as const;
export type AnswerMode = (typeof ANSWER_MODES)[number];

/** `recognized` is a correct choice among generated options, which does not prove recall. */
export const ANSWER_RESULTS = ['recalled', 'recognized', 'missed'] as const;
export type AnswerResult = (typeof ANSWER_RESULTS)[number];

/** One bit for each of the last five answers. */
export const FULL_MISS_BITMASK = 0b11111;

export type Mastery = {
  masteryLevel: MasteryLevel;
  /** Bit 0 is set when the last answer was a miss, bit 1 for the answer before it, and so on. */
  missBitmask: number;
  isWeak: boolean;
};

function countSetBits(bitmask: number): number {
  return bitmask.toString(2).replaceAll('0', '').length;
}

/** Returns the mastery after `result`. A last miss, or two misses in five, make a card weak. */
export function applyAnswerResult(previousMissBitmask: number, result: AnswerResult): Mastery {
  const isMiss = result === 'missed';
  const missBitmask = ((previousMissBitmask << 1) | Number(isMiss)) & FULL_MISS_BITMASK;
  return {
    masteryLevel: result === 'recalled' ? 'known' : 'learning',
    missBitmask,
    isWeak: isMiss || countSetBits(missBitmask) >= 2,
  };
}

export function isLastAnswerMissed({ missBitmask }: Mastery): boolean {
  return (missBitmask & 1) === 1;
}

export function countMasteryLevels(
  cards: readonly { masteryLevel: MasteryLevel }[],
): MasteryCounts {
  const counts = { new: 0, learning: 0, known: 0 };
  for (const { masteryLevel } of cards) counts[masteryLevel] += 1;
  return counts;
}

export function sumMasteryCounts(counts: MasteryCounts): number {
  return counts.new + counts.learning + counts.known;
}

export function getKnownPercent(counts: MasteryCounts): number {
  return getPercent(counts.known, sumMasteryCounts(counts));
}
