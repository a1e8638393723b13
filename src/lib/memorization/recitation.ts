import { canCycleTo, isPhoneticInput } from './composition';
import type { Passage, WordRange } from './passage';
import { extractBaseLetters } from './typed-letters';

export const PASSING_ACCURACY_PERCENT = 95;

export type Recitation = {
  /** The index of the word to recall. It equals the word count at the end. */
  wordIndex: number;
  /** The ascending indexes of the words that had a wrong letter or a hint. */
  missedIndexes: number[];
};

type InputResult = {
  recitation: Recitation;
  hasIncorrectLetter: boolean;
  /** The number of trailing letters that were not checked, because they are still being composed. */
  pendingCount: number;
};

export const INITIAL_RECITATION: Recitation = { wordIndex: 0, missedIndexes: [] };

export function isCurrentWordMissed({ wordIndex, missedIndexes }: Recitation): boolean {
  return missedIndexes.at(-1) === wordIndex;
}

function markWordMissed(recitation: Recitation): Recitation {
  if (isCurrentWordMissed(recitation)) return recitation;
  return { ...recitation, missedIndexes: [...recitation.missedIndexes, recitation.wordIndex] };
}

/** Advances for each of `baseLetters` that starts the current word. Any other marks it as missed. */
export function enterLetters(
  { words }: Passage,
  initialRecitation: Recitation,
  baseLetters: readonly string[],
): InputResult {
  let recitation = initialRecitation;
  let hasIncorrectLetter = false;
  let pendingCount = 0;
  for (const [letterIndex, letter] of baseLetters.entries()) {
    const word = words[recitation.wordIndex];
    if (!word) break;
    // Any letter passes a word that has no base letter, such as a lone "ー".
    const [expectedLetter = letter] = extractBaseLetters(word.text);
    const isLast = letterIndex === baseLetters.length - 1;
    if (isPhoneticInput(letter, expectedLetter) || (isLast && canCycleTo(letter, expectedLetter))) {
      pendingCount += 1;
      continue;
    }
    pendingCount = 0;
    if (letter === expectedLetter) {
      recitation = { ...recitation, wordIndex: recitation.wordIndex + 1 };
    } else {
      recitation = markWordMissed(recitation);
      hasIncorrectLetter = true;
    }
  }
  return { recitation, hasIncorrectLetter, pendingCount };
}

/** Advances past the current word, if there is one, which counts as missed. */
export function revealWord({ words }: Passage, recitation: Recitation): Recitation {
  if (recitation.wordIndex === words.length) return recitation;
  return { ...markWordMissed(recitation), wordIndex: recitation.wordIndex + 1 };
}

/** Returns the missed words within `range`, as indexes relative to its start. */
export function listMissedOffsets({ missedIndexes }: Recitation, range: WordRange): number[] {
  return missedIndexes
    .filter((index) => index >= range.startIndex && index < range.endIndex)
    .map((index) => index - range.startIndex);
}

/** Rounds down, so that 100 means no missed word. */
export function getAccuracyPercent(wordCount: number, missedCount: number): number {
  return Math.floor((100 * (wordCount - missedCount)) / wordCount);
}

export function isPassingScore(wordCount: number, missedCount: number): boolean {
  return getAccuracyPercent(wordCount, missedCount) >= PASSING_ACCURACY_PERCENT;
}

/** Keeps `recitation` up to the first part that an edit has reworded or removed. */
export function rewindToFirstChange(
  recitation: Recitation,
  previousPassage: Passage,
  { parts }: Passage,
): Recitation {
  const changedPart = previousPassage.parts.find(
    ({ initials }, index) => initials !== parts[index]?.initials,
  );
  if (!changedPart) return recitation;
  const lastPartStart = parts.at(-1)?.startIndex ?? 0;
  const wordIndex = Math.min(recitation.wordIndex, changedPart.startIndex, lastPartStart);
  return {
    wordIndex,
    missedIndexes: recitation.missedIndexes.filter((index) => index < wordIndex),
  };
}
