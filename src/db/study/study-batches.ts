import { listActiveCardsByIds } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import type { Card, CardSet } from '@/db/schema/library';
import { DEFAULT_CHUNK_SIZE } from '@/lib/study/chunks';
import { separateSiblings } from '@/lib/study/separate-siblings';
import type { StudySelection } from '@/lib/study/study-selection';
import type { SessionStart } from '@/lib/study/study-session';

import { findResumeCard } from './resume-point';
import { readStudyChunk, type StudyChunk } from './study-chunks';

type BatchCards = SessionStart<Card>;

type ChunkBatch = BatchCards &
  StudyChunk & {
    kind: 'chunk';
    setId: string;
    /** Every card was studied before, and the set's resume point is in another chunk. */
    isRevisit: boolean;
  };

export type SelectionBatch = BatchCards & {
  kind: 'selection';
  /** `null` for cards of several sets. */
  setId: string | null;
  /** Without it, Continue does not reopen the session. */
  selection?: StudySelection;
  batchSize: number;
  remainingCardIds: string[];
};

/** The cards that a study session shows before its summary. */
export type StudyBatch = ChunkBatch | SelectionBatch;

/** Reads the chunk at `chunkIndex`, which defaults to the resume chunk. */
export function readChunkBatch(
  database: Database,
  set: CardSet,
  chunkIndex: number = NaN,
): ChunkBatch {
  const chunk = readStudyChunk(database, set, chunkIndex);
  const resumeCard = findResumeCard(database, set);
  const hasResumeCard = chunk.cards.some(({ id }) => id === resumeCard?.id);
  const newCount = chunk.cards.filter((card) => card.masteryLevel === 'new').length;
  const isStarted = hasResumeCard && set.resumeMode === 'study' && newCount < chunk.cards.length;
  return {
    ...chunk,
    kind: 'chunk',
    setId: set.id,
    resumeCardId: isStarted && resumeCard ? resumeCard.id : null,
    shouldShuffle: set.shouldShuffle,
    isRevisit: newCount === 0 && resumeCard !== undefined && !hasResumeCard,
  };
}

/** Reads as many of `cardIds` as a chunk holds. Omit `set` for cards of several sets. */
export function readSelectionBatch(
  database: Database,
  cardIds: readonly string[],
  set?: CardSet,
): SelectionBatch {
  const batchSize = set?.flockSize ?? DEFAULT_CHUNK_SIZE;
  return {
    kind: 'selection',
    setId: set?.id ?? null,
    cards: separateSiblings(listActiveCardsByIds(database, cardIds.slice(0, batchSize))),
    batchSize,
    remainingCardIds: cardIds.slice(batchSize),
    resumeCardId: null,
    shouldShuffle: set?.shouldShuffle ?? false,
  };
}
