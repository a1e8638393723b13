import type { Draft } from './card-draft';
import { getLetterIndex } from '../blocks/choice-key';

const MIN_ROW_COUNT = 3;

/** The "b) " before the second column of "Talon   b) A hard beak", capturing the letter. */
const SECOND_COLUMN_MARKER = /(?:^|\s)\(?([a-z])[.)] /i;

/** Returns 0 for the row whose second column is lettered "a", 1 for "b", and otherwise -1. */
function getRowIndex({ node, card }: Draft): number {
  if (node.block && node.block.kind !== 'tableRow') return -1;
  const letter = SECOND_COLUMN_MARKER.exec(card.back)?.[1];
  return letter ? getLetterIndex(letter) : -1;
}

/**
 * Returns `drafts` without the rows of matching exercises. Their second column is shuffled, so a
 * card per row would teach wrong pairs.
 */
export function removeMatchingExercises(drafts: Draft[]): Draft[] {
  const exerciseRows = new Set<Draft>();
  let rowCount = 0;
  drafts.forEach((draft, index) => {
    const rowIndex = getRowIndex(draft);
    rowCount = rowIndex === rowCount || rowIndex === 0 ? rowIndex + 1 : 0;
    if (rowCount < MIN_ROW_COUNT) return;
    drafts.slice(index + 1 - MIN_ROW_COUNT, index + 1).forEach((row) => exerciseRows.add(row));
  });
  return drafts.filter((draft) => !exerciseRows.has(draft));
}
