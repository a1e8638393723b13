import type { ClozeDeletion, ClozeText } from '@/lib/cards/cloze';

import { findClozeWords, type TextRange } from './cloze-words';
import { findUnusedNumber } from './variant-numbers';

/** What may lie between two words of one deletion: nothing, or spaces. */
const WORD_GAP = /^ *$/;

export function doRangesOverlap(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/**
 * The number identifies a card and its schedule. So `answer` gets the number of a removed deletion
 * of `savedText` only if it was part of that deletion.
 */
function chooseClozeNumber(answer: string, { deletions }: ClozeText, savedText: ClozeText): number {
  const usedNumbers = deletions.map(({ clozeNumber }) => clozeNumber);
  const savedDeletion = savedText.deletions.find(({ start, end, clozeNumber }) => {
    const savedAnswer = savedText.text.slice(start, end);
    const words = findClozeWords(savedAnswer).map((word) =>
      savedAnswer.slice(word.start, word.end),
    );
    return !usedNumbers.includes(clozeNumber) && [savedAnswer, ...words].includes(answer);
  });
  const savedNumbers = savedText.deletions.map(({ clozeNumber }) => clozeNumber);
  return savedDeletion?.clozeNumber ?? findUnusedNumber([...usedNumbers, ...savedNumbers]);
}

function addRange(clozeText: ClozeText, range: TextRange, savedText: ClozeText): ClozeDeletion[] {
  const { text, deletions } = clozeText;
  const previous = deletions.find(
    ({ end }) => end <= range.start && WORD_GAP.test(text.slice(end, range.start)),
  );
  const next = deletions.find(
    ({ start }) => start >= range.end && WORD_GAP.test(text.slice(range.end, start)),
  );
  const { clozeNumber, hint } = previous ??
    next ?? {
      clozeNumber: chooseClozeNumber(text.slice(range.start, range.end), clozeText, savedText),
      hint: '',
    };
  return [
    ...deletions.filter((deletion) => deletion !== previous && deletion !== next),
    { start: (previous ?? range).start, end: (next ?? range).end, clozeNumber, hint },
  ];
}

/** Shrinks `range` to its first and last word. Returns no range when it has no word. */
function trimToWords(text: string, { start, end }: TextRange): TextRange[] {
  const words = findClozeWords(text.slice(start, end));
  const [firstWord, lastWord] = [words[0], words.at(-1)];
  return firstWord && lastWord
    ? [{ start: start + firstWord.start, end: start + lastWord.end }]
    : [];
}

function removeRange(
  clozeText: ClozeText,
  range: TextRange,
  savedText: ClozeText,
): ClozeDeletion[] {
  const { text, deletions } = clozeText;
  return deletions.flatMap((deletion) => {
    if (!doRangesOverlap(deletion, range)) return [deletion];
    const remainders = [
      ...trimToWords(text, { start: deletion.start, end: range.start }),
      ...trimToWords(text, { start: range.end, end: deletion.end }),
    ];
    return remainders.map(({ start, end }, index) => {
      if (index === 0) return { ...deletion, start, end };
      const clozeNumber = chooseClozeNumber(text.slice(start, end), clozeText, savedText);
      return { start, end, clozeNumber, hint: '' };
    });
  });
}

/** Blanks `range`, joining it to adjacent deletions, or takes it out of the deletions it overlaps. */
export function toggleDeletion(
  clozeText: ClozeText,
  range: TextRange,
  savedText: ClozeText,
): ClozeText {
  const isDeleted = clozeText.deletions.some((deletion) => doRangesOverlap(deletion, range));
  const deletions = isDeleted
    ? removeRange(clozeText, range, savedText)
    : addRange(clozeText, range, savedText);
  deletions.sort((first, second) => first.start - second.start || second.end - first.end);
  return { text: clozeText.text, deletions };
}
