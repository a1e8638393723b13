import { countSetCards, listCards } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import type { Card, CardSet } from '@/db/schema/library';
import { getChunkCount } from '@/lib/study/chunks';
import { separateSiblings } from '@/lib/study/separate-siblings';

import { getResumeCardIndex } from './resume-point';

/** `cards` omits suspended cards, so it can be empty, and keeps siblings apart. */
export type StudyChunk = { chunkIndex: number; chunkCount: number; cards: Card[] };

/** Reads the chunk at `requestedIndex`. `NaN` or an index out of range gives the resume chunk. */
export function readStudyChunk(
  database: Database,
  set: CardSet,
  requestedIndex: number,
): StudyChunk {
  const chunkCount = getChunkCount(countSetCards(database, set.id), set.flockSize);
  const isValidIndex =
    Number.isInteger(requestedIndex) && requestedIndex >= 0 && requestedIndex < chunkCount;
  const chunkIndex = isValidIndex
    ? requestedIndex
    : Math.floor(getResumeCardIndex(database, set) / set.flockSize);
  const cards = listCards(database, set.id, set.flockSize, chunkIndex * set.flockSize);
  const activeCards = cards.filter((card) => !card.isSuspended);
  return { chunkIndex, chunkCount, cards: separateSiblings(activeCards) };
}
