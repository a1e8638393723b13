import type { Passage } from './passage';
import { extractBaseLetters } from './typed-letters';

export type Recitation = {
  /** The index of the word to recall. It equals the word count at the end. */
  wordIndex: number;
  /** The ascending indexes of the words that had a wrong letter or a hint. */
  missedIndexes: readonly number[];
  wrongLetterCount: number;
};

export const INITIAL_RECITATION: Recitation = {
  wordIndex: 0,
  missedIndexes: [],
  wrongLetterCount: 0,
};

export function isCurrentWordMissed({ wordIndex, missedIndexes }: Recitation): boolean {
  return missedIndexes.at(-1) === wordIndex;
}

function markWordMissed(recitation: Recitation): Recitation {
  if (isCurrentWordMissed(recitation)) return recitation;
  return { ...recitation, missedIndexes: [...recitation.missedIndexes, recitation.wordIndex] };
}

/** Advances if the current word starts with `baseLetter`, and marks it as missed otherwise. */
export function enterLetter(
  { words }: Passage,
  recitation: Recitation,
  baseLetter: string,
): Recitation {
  const word = words[recitation.wordIndex];
  if (!word) return recitation;
  const [expectedLetter] = extractBaseLetters(word.text);
  if (baseLetter === expectedLetter) return { ...recitation, wordIndex: recitation.wordIndex + 1 };
  return { ...markWordMissed(recitation), wrongLetterCount: recitation.wrongLetterCount + 1 };
}

/** Advances past the current word, which counts as missed. */
export function revealWord(recitation: Recitation): Recitation {
  return { ...markWordMissed(recitation), wordIndex: recitation.wordIndex + 1 };
}

export function listRecitedCardIds({ cards }: Passage, { wordIndex }: Recitation): string[] {
  return cards.filter(({ endIndex }) => endIndex <= wordIndex).map(({ id }) => id);
}

/** Rounds down, so that 100 means no missed word. */
export function getAccuracyPercent({ words }: Passage, { missedIndexes }: Recitation): number {
  return Math.floor((100 * (words.length - missedIndexes.length)) / words.length);
}
