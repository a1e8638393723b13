import { desc, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { findCardScope } from '@/db/library/card-scope';
import { sets, type CardSet } from '@/db/schema/library';
import { getNextExamTask, type ExamPlan } from '@/lib/study/exam-plan';
import type { StudySelection } from '@/lib/study/study-selection';
import { listPassedCards } from '@/lib/study/study-session';

import { hasActiveCards } from './card-filters';
import { findExamPlan } from './exam-plans';
import { findResumeCard } from './resume-point';
import { readChunkBatch } from './study-batches';
import { findSelectionResumePoint } from './study-selections';

/** Bounds the search, so that its cost does not grow with the library. */
const MAX_CANDIDATE_COUNT = 5;

type CardPosition = { cardIndex: number; cardCount: number };

type ContinuationTarget =
  | (CardPosition & { mode: CardSet['resumeMode']; chunkIndex: number })
  | (CardPosition & { mode: 'selection'; selectionKind: StudySelection['kind'] })
  | { mode: 'examPlan'; plan: ExamPlan };

/** What Continue opens: work in progress, a set never studied, or a finished one from its start. */
export type Continuation = ContinuationTarget & {
  kind: 'resume' | 'start' | 'restart';
  /** Identifies a set, or the folder of a selection. */
  scopeId: string;
  name: string;
};

function buildContinuation(
  database: Database,
  kind: Continuation['kind'],
  set: CardSet,
): Continuation {
  const batch = readChunkBatch(database, set);
  return {
    kind,
    scopeId: set.id,
    name: set.name,
    mode: set.resumeMode,
    chunkIndex: batch.chunkIndex,
    cardIndex: listPassedCards(batch).length,
    cardCount: batch.cards.length,
  };
}

function findSelectionContinuation(database: Database, todayKey: string): Continuation | undefined {
  const resumePoint = findSelectionResumePoint(database, todayKey);
  if (!resumePoint) return undefined;
  const { selection, passedCardIds, pendingCardIds } = resumePoint;
  const scope = findCardScope(database, selection.scopeId);
  if (!scope) return undefined;
  return {
    kind: 'resume',
    scopeId: scope.id,
    name: scope.name,
    mode: 'selection',
    selectionKind: selection.kind,
    cardIndex: passedCardIds.length,
    cardCount: passedCardIds.length + pendingCardIds.length,
  };
}

/** A set that was not left on a card continues with the work of its exam plan, if it has any. */
function findSetContinuation(
  database: Database,
  set: CardSet,
  todayKey: string,
): Continuation | undefined {
  const plan = set.resumeCardId === null ? findExamPlan(database, set.id, todayKey) : undefined;
  if (plan && getNextExamTask(plan)) {
    return { kind: 'resume', scopeId: set.id, name: set.name, mode: 'examPlan', plan };
  }
  return findResumeCard(database, set) && buildContinuation(database, 'resume', set);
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
export function findContinuation(database: Database, todayKey: string): Continuation | undefined {
  const selectionContinuation = findSelectionContinuation(database, todayKey);
  if (selectionContinuation) return selectionContinuation;

  const studiedSets = listRecentSets(database, true);
  for (const set of studiedSets) {
    const continuation = findSetContinuation(database, set, todayKey);
    if (continuation) return continuation;
  }

  const hasCards = (set: CardSet): boolean => hasActiveCards(database, set.id);
  const newSet = listRecentSets(database, false).find(hasCards);
  if (newSet) return buildContinuation(database, 'start', newSet);

  const finishedSet = studiedSets.find(hasCards);
  return finishedSet && buildContinuation(database, 'restart', finishedSet);
}
