import { and, eq } from 'drizzle-orm';

import type { Database, Transaction } from '@/db/database';
import { updateSet } from '@/db/library/sets';
import { cards } from '@/db/schema/library';
import { countRows } from '@/db/sql/count-rows';
import { incrementDayCounts } from '@/db/stats/day-activities';
import { getDayKey } from '@/lib/time/day-key';

import { saveStudySession, type StudySessionTotals } from './study-sessions';

type StudyProgress = {
  setId: string;
  /** The cards that the session has studied since its last save. */
  newCardIds: string[];
  totals: Omit<StudySessionTotals, 'setId' | 'kind'>;
  /** Stays unchanged when omitted. */
  resumeCardIndex?: number;
};

/** Saves one step of a study session to its cards, its set, its row and today's counts. */
export function saveStudyProgress(
  transaction: Transaction,
  { setId, newCardIds, totals, resumeCardIndex }: StudyProgress,
): void {
  const { database, now } = transaction;
  for (const cardId of newCardIds) {
    database
      .update(cards)
      .set({ stage: 'studied', studiedAt: now })
      .where(and(eq(cards.id, cardId), eq(cards.stage, 'unstudied')))
      .run();
  }
  updateSet(transaction, setId, { lastStudiedAt: now, resumeCardIndex });
  saveStudySession(transaction, { ...totals, setId, kind: 'study' });
  incrementDayCounts(transaction, getDayKey(now), { cardsStudied: newCardIds.length });
}

export function countUnstudiedCards(database: Database, setId: string): number {
  return countRows(database, cards, and(eq(cards.stage, 'unstudied'), eq(cards.setId, setId)));
}
