import { listCards } from '@/db/cards/cards';
import type { Transaction } from '@/db/database';
import { saveRecitation } from '@/db/memorization/save-recitation';
import { buildParts } from '@/lib/memorization/parts';
import { buildPassage } from '@/lib/memorization/passage';
import type { PartRange } from '@/lib/memorization/plan';
import { getPassageKey } from '@/lib/memorization/progress';
import { SECOND_MS } from '@/lib/time/units';

/** Saves a complete recitation of the cards in `range`. */
export function insertRecitation(
  transaction: Transaction,
  setId: string,
  { startIndex, endIndex }: PartRange,
  missedIndexes: number[] = [],
): void {
  const cards = listCards(transaction.database, setId, endIndex - startIndex, startIndex);
  const passage = buildPassage(buildParts(cards, false));
  saveRecitation(transaction, {
    setId,
    key: getPassageKey(passage.parts),
    passage,
    recitation: { wordIndex: passage.words.length, missedIndexes },
    finishedParts: passage.parts,
    durationMs: passage.words.length * SECOND_MS,
  });
}
