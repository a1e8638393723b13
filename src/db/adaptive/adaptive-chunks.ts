import type { Database } from '@/db/database';
import type { Card, CardSet } from '@/db/schema/library';
import { readStudyChunk } from '@/db/study/study-chunks';
import { startAdaptiveSession, type AdaptiveSession } from '@/lib/adaptive/adaptive-session';
import { shuffleItems } from '@/lib/collection/shuffle-items';
import { separateSiblings } from '@/lib/study/separate-siblings';

import { findRecognizedCardIds } from './adaptive-progress';

export type AdaptiveChunk = { chunkIndex: number; session: AdaptiveSession<Card> };

/** Rebuilds the session of a chunk from saved answers. `NaN` requests the resume chunk. */
export function readAdaptiveChunk(
  database: Database,
  set: CardSet,
  requestedIndex: number,
  seed: number,
): AdaptiveChunk {
  const { chunkIndex, cards } = readStudyChunk(database, set, requestedIndex);
  const cardIds = cards.map(({ id }) => id);
  const orderedCards = set.shouldShuffle ? separateSiblings(shuffleItems(cards, seed)) : cards;
  const session = startAdaptiveSession(orderedCards, {
    recognizedCardIds: findRecognizedCardIds(database, cardIds),
    resumeCardId: set.resumeMode === 'adaptive' ? set.resumeCardId : null,
  });
  return { chunkIndex, session };
}
