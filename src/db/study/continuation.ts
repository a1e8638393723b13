import { desc, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { sets, type CardSet } from '@/db/schema/library';
import { listPassedCards } from '@/lib/study/study-session';

import { hasActiveCards } from './card-filters';
import { findResumeCard } from './resume-point';
import { readChunkBatch } from './study-batches';

/** Bounds the search, so that its cost does not grow with the library. */
const MAX_CANDIDATE_COUNT = 5;

/** What Continue opens: a set in progress, one never studied, or a finished one from its start. */
export type Continuation = {
  kind: 'resume' | 'start' | 'restart';
  setId: string;
  setName: string;
  mode: CardSet['resumeMode'];
  chunkIndex: number;
  cardIndex: number;
  cardCount: number;
};

function buildContinuation(
  database: Database,
  kind: Continuation['kind'],
  set: CardSet,
): Continuation {
  const batch = readChunkBatch(database, set);
  return {
    kind,
    setId: set.id,
    setName: set.name,
    mode: set.resumeMode,
    chunkIndex: batch.chunkIndex,
    cardIndex: listPassedCards(batch).length,
    cardCount: batch.cards.length,
  };
}

/** Returns the most recently studied sets, or the newest of those never studied. */
function listRecentSets(database: Database, isStudied: boolean): CardSet[] {
  return database
    .select()
    .from(sets)
    .where(isStudied ? isNotNull(sets.lastStudiedAt) : isNull(sets.lastStudiedAt))
    .orderBy(desc(sets.lastStudiedAt), desc(sql`rowid`))
    .limit(MAX_CANDIDATE_COUNT)
    .all();
}

/** Returns `undefined` when no recent set has a card to study. */
export function findContinuation(database: Database): Continuation | undefined {
  const studiedSets = listRecentSets(database, true);
  const unfinishedSet = studiedSets.find((set) => findResumeCard(database, set));
  if (unfinishedSet) return buildContinuation(database, 'resume', unfinishedSet);

  const hasCards = (set: CardSet): boolean => hasActiveCards(database, set.id);
  const newSet = listRecentSets(database, false).find(hasCards);
  if (newSet) return buildContinuation(database, 'start', newSet);

  const finishedSet = studiedSets.find(hasCards);
  return finishedSet && buildContinuation(database, 'restart', finishedSet);
}
