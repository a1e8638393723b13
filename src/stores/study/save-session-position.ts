import type { Transaction } from '@/db/database';
import { findCardIdAfterChunk, saveResumePoint } from '@/db/study/resume-point';
import type { SelectionBatch, StudyBatch } from '@/db/study/study-batches';
import { saveSelectionResumePoint } from '@/db/study/study-selections';
import { getCurrentCard, type StudySession } from '@/lib/study/study-session';

/** With fewer marks, an unfinished revisit leaves the resume point unchanged. */
const MIN_REVISIT_MARK_COUNT = 5;

function saveSelectionPosition(
  transaction: Transaction,
  { setId, selection, cards, batchSize, remainingCardIds }: SelectionBatch,
  { queue, cardIndex }: StudySession,
): void {
  const hasNewCards = cards.some((card) => card.masteryLevel === 'new');
  if (setId !== null && hasNewCards) saveResumePoint(transaction, setId, 'study', null);
  if (!selection) return;

  const queueCardIds = queue.map(({ id }) => id);
  const isBatchFinished = cardIndex === queue.length;
  const position = isBatchFinished
    ? {
        passedCardIds: [],
        pendingCardIds: remainingCardIds.slice(0, batchSize),
        remainingCount: Math.max(0, remainingCardIds.length - batchSize),
      }
    : {
        passedCardIds: queueCardIds.slice(0, cardIndex),
        pendingCardIds: queueCardIds.slice(cardIndex),
        remainingCount: remainingCardIds.length,
      };
  saveSelectionResumePoint(transaction, { selection, ...position });
}

/** Stores the card of `session` that Continue opens. */
export function saveSessionPosition(
  transaction: Transaction,
  batch: StudyBatch,
  session: StudySession,
): void {
  if (session.isRepeatRound) return;
  if (batch.kind === 'selection') return saveSelectionPosition(transaction, batch, session);

  const card = getCurrentCard(session);
  if (card && batch.isRevisit && session.marks.size < MIN_REVISIT_MARK_COUNT) return;
  const cardId = card?.id ?? findCardIdAfterChunk(transaction.database, batch.cards);
  saveResumePoint(transaction, batch.setId, 'study', cardId);
}
