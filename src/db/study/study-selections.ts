import { listActiveCardsByIds } from '@/db/cards/cards';
import type { Database, Transaction } from '@/db/database';
import { findSet } from '@/db/library/sets';
import { selectionResumePoints } from '@/db/schema/study';
import type { StudySelection } from '@/lib/study/study-selection';

import { listFolderCardIds, listSetCardIds } from './card-filters';
import { listExamPlanCardIds } from './exam-plans';
import { readSelectionBatch, type SelectionBatch } from './study-batches';

export type SelectionResumePoint = Omit<typeof selectionResumePoints.$inferSelect, 'id'>;

function listSelectionCardIds(database: Database, selection: StudySelection): string[] {
  const { kind, scopeId } = selection;
  if (kind === 'missed') return selection.cardIds;
  if (kind === 'examPlan') return listExamPlanCardIds(database, scopeId, selection.dayKey);
  return findSet(database, scopeId)
    ? listSetCardIds(database, scopeId, kind)
    : listFolderCardIds(database, scopeId, kind);
}

export function readFirstSelectionBatch(
  database: Database,
  selection: StudySelection,
): SelectionBatch {
  const cardIds = listSelectionCardIds(database, selection);
  const set = findSet(database, selection.scopeId);
  return { ...readSelectionBatch(database, cardIds, set), selection };
}

/** Makes Continue open `resumePoint`. One without pending cards only removes the earlier point. */
export function saveSelectionResumePoint(
  { database }: Transaction,
  resumePoint: SelectionResumePoint,
): void {
  database.delete(selectionResumePoints).run();
  if (resumePoint.pendingCardIds.length === 0) return;
  database.insert(selectionResumePoints).values(resumePoint).run();
}

/** Returns `undefined` when no pending card is left, or for the exam plan of another day. */
export function findSelectionResumePoint(
  database: Database,
  todayKey: string,
): SelectionResumePoint | undefined {
  const resumePoint = database.select().from(selectionResumePoints).get();
  if (!resumePoint) return undefined;
  const { selection } = resumePoint;
  if (selection.kind === 'examPlan' && selection.dayKey !== todayKey) return undefined;
  const pendingCards = listActiveCardsByIds(database, resumePoint.pendingCardIds);
  if (pendingCards.length === 0) return undefined;
  return { ...resumePoint, pendingCardIds: pendingCards.map(({ id }) => id) };
}

/** Reads the batch that was on screen, followed by the cards that the session had not reached. */
export function readResumedSelectionBatch(
  database: Database,
  { selection, passedCardIds, pendingCardIds, remainingCount }: SelectionResumePoint,
): SelectionBatch {
  const batchCardIds = new Set([...passedCardIds, ...pendingCardIds]);
  const otherCardIds = listSelectionCardIds(database, selection).filter(
    (id) => !batchCardIds.has(id),
  );
  // Cards of earlier batches can still match the selection, and they come first in it.
  const remainingCardIds = otherCardIds.slice(Math.max(0, otherCardIds.length - remainingCount));
  const set = findSet(database, selection.scopeId);
  return {
    ...readSelectionBatch(database, [], set),
    selection,
    cards: listActiveCardsByIds(database, [...batchCardIds]),
    remainingCardIds,
    resumeCardId: pendingCardIds[0] ?? null,
    isInDisplayOrder: true,
  };
}
