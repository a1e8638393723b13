import { listActiveCardsByIds } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import type { CardSet } from '@/db/schema/library';
import type { HiddenPercent } from '@/lib/memorization/fade';
import { buildParts } from '@/lib/memorization/parts';
import { buildPassage, type Passage } from '@/lib/memorization/passage';
import { getPassageKey, type PassageKey } from '@/lib/memorization/progress';
import { INITIAL_RECITATION, type Recitation } from '@/lib/memorization/recitation';

import { readMissCounts, readProgress } from './passage-progress';

/** A passage as the user left it. */
export type SavedPassage = {
  key: PassageKey;
  passage: Passage;
  /** One count per word of `passage`. */
  missCounts: number[];
  hiddenPercent: HiddenPercent;
  recitation: Recitation;
};

/** Omits those of `cardIds` that are deleted or suspended, or that have left `set`. */
export function readSavedPassage(
  database: Database,
  set: CardSet,
  cardIds: readonly string[],
): SavedPassage {
  const cards = listActiveCardsByIds(database, cardIds).filter((card) => card.setId === set.id);
  const passage = buildPassage(buildParts(cards, set.shouldSwapSides));
  const key = getPassageKey(passage.parts);
  const { hiddenPercent, resumeWordIndex: wordIndex, missedIndexes } = readProgress(database, key);
  return {
    key,
    passage,
    missCounts: readMissCounts(database, passage.parts),
    hiddenPercent,
    recitation:
      wordIndex < passage.words.length ? { wordIndex, missedIndexes } : INITIAL_RECITATION,
  };
}
