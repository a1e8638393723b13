import { diffChars } from 'diff/lib/diff/character.js';

import { normalizeSearchText } from '@/lib/search/normalize-search-text';

import { listAcceptedForms } from './accepted-forms';
import { normalizeAnswer, removeWhitespace } from './normalize-answer';

/** Below this share of common characters, the texts are different words and marks are noise. */
const MIN_SIMILARITY = 0.6;
/** Bounds the running time of one comparison. */
const MAX_EDIT_LENGTH = 24;

export type DiffRun = { text: string; isDifferent: boolean };

export type AnswerDiff = {
  /** The accepted form that is closest to the typed text. */
  expectedForm: string;
  expectedRuns: DiffRun[];
  typedRuns: DiffRun[];
  isAccentOnly: boolean;
};

type Change = { value: string; added: boolean; removed: boolean };

/** Slices `text` itself, because an unchanged run has the letter case of only one side. */
function buildRuns(text: string, changes: Change[]): DiffRun[] {
  let endIndex = 0;
  return changes.map(({ value, added, removed }) => {
    const startIndex = endIndex;
    endIndex += value.length;
    return { text: text.slice(startIndex, endIndex), isDifferent: added || removed };
  });
}

function foldAccents(text: string): string {
  return removeWhitespace(normalizeSearchText(normalizeAnswer(text)));
}

function diffForm(typedText: string, expectedForm: string): AnswerDiff & { similarity: number } {
  const options = { ignoreCase: true, maxEditLength: MAX_EDIT_LENGTH };
  const changes = diffChars(typedText, expectedForm, options) ?? [];
  const commonLength = changes
    .filter(({ added, removed }) => !added && !removed)
    .reduce((length, { value }) => length + value.length, 0);
  const isAccentOnly = changes.length > 0 && foldAccents(typedText) === foldAccents(expectedForm);
  const expectedChanges = changes.filter(({ removed }) => !removed);
  const typedChanges = changes.filter(({ added }) => !added);
  return {
    expectedForm,
    expectedRuns: buildRuns(expectedForm, expectedChanges),
    typedRuns: buildRuns(typedText, typedChanges),
    isAccentOnly,
    similarity: isAccentOnly ? 1 : (2 * commonLength) / (typedText.length + expectedForm.length),
  };
}

/** Marks the differing letters. Returns `null` when `typedText` resembles no accepted form. */
export function diffAnswer(typedText: string, expectedText: string): AnswerDiff | null {
  const [closestDiff] = listAcceptedForms(expectedText.normalize('NFC'))
    .map((form) => diffForm(typedText.trim().normalize('NFC'), form))
    .sort((first, second) => second.similarity - first.similarity);
  return closestDiff && closestDiff.similarity >= MIN_SIMILARITY ? closestDiff : null;
}
