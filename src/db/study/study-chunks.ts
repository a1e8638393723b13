import { countSetCards, listCards } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import type { CardSet } from '@/db/schema/library';
import { getChunkCount, getChunkRange, getResumeChunkIndex } from '@/lib/study/chunks';
import type { StudyChunk } from '@/lib/study/study-session';

/** Reads the chunk at `requestedIndex`. `NaN` or an index out of range gives the resume chunk. */
export function readStudyChunk(
  database: Database,
  set: CardSet,
  requestedIndex: number,
): StudyChunk {
  const setCardCount = countSetCards(database, set.id);
  const chunkCount = getChunkCount(setCardCount, set.flockSize);
  const isValidIndex =
    Number.isInteger(requestedIndex) && requestedIndex >= 0 && requestedIndex < chunkCount;
  const chunkIndex = isValidIndex
    ? requestedIndex
    : getResumeChunkIndex(set.resumeCardIndex, setCardCount, set.flockSize);
  const { startIndex } = getChunkRange(chunkIndex, setCardCount, set.flockSize);
  const cards = listCards(database, set.id, set.flockSize, startIndex);
  return { setId: set.id, chunkIndex, chunkCount, startIndex, setCardCount, cards };
}
