import { and, eq } from 'drizzle-orm';

import type { Transaction } from '@/db/database';
import { updateSet } from '@/db/library/sets';
import { cards } from '@/db/schema/library';
import { incrementDayCounts } from '@/db/stats/day-activities';
import { getDayKey } from '@/lib/time/day-key';

import { saveStudySession, type StudySessionTotals } from './study-sessions';

type StudyProgress = {
  setId: string;
  /** The cards that the session has studied since its last save. */
  newCardIds: string[];
  totals: Omit<StudySessionTotals, 'setId' | 'kind'>;
};

/** Saves one step of a study session to its cards, its set, its row and today's counts. */
export function saveStudyProgress(
  transaction: Transaction,
  { setId, newCardIds, totals }: StudyProgress,
): void {
  const { database, now } = transaction;
  for (const cardId of newCardIds) {
    database
      .update(cards)
      .set({ stage: 'studied', studiedAt: now })
      .where(and(eq(cards.id, cardId), eq(cards.stage, 'unstudied')))
      .run();
  }
  updateSet(transaction, setId, { lastStudiedAt: now });
  saveStudySession(transaction, { ...totals, setId, kind: 'study' });
  incrementDayCounts(transaction, getDayKey(now), { cardsStudied: newCardIds.length });
}
