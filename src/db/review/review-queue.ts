import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards, folders, sets, srsStates, type Card } from '@/db/schema/library';
import type { ReviewState } from '@/lib/srs/types';

import { matchDueCards, matchReviewScope } from './due-counts';

export type ReviewCard = Card & { setName: string; folderName: string; srsState: ReviewState };

/** Cards with the same `dueAt` keep the order in which they entered review. */
function findFirstReviewCard(
  database: Database,
  condition: SQL | undefined,
): ReviewCard | undefined {
  return database
    .select({
      ...getTableColumns(cards),
      setName: sets.name,
      folderName: folders.name,
      srsState: srsStates,
    })
    .from(srsStates)
    .innerJoin(cards, eq(cards.id, srsStates.cardId))
    .innerJoin(sets, eq(sets.id, cards.setId))
    .innerJoin(folders, eq(folders.id, sets.folderId))
    .where(condition)
    .orderBy(srsStates.dueAt, sql`${srsStates}.rowid`)
    .limit(1)
    .get();
}

/** Returns the due card with the earliest `dueAt`, avoiding `lastNoteId` while another is due. */
export function findNextDueCard(
  database: Database,
  now: number,
  setId?: string,
  lastNoteId?: string | null,
): ReviewCard | undefined {
  const isDue = matchDueCards(now, setId);
  if (lastNoteId) {
    const isOtherNote = sql`${cards.noteId} is not ${lastNoteId}`;
    const card = findFirstReviewCard(database, and(isDue, isOtherNote));
    if (card) return card;
  }
  return findFirstReviewCard(database, isDue);
}

/** Returns `undefined` when the card is deleted, suspended or moved out of `setId`. */
export function findReviewCard(
  database: Database,
  cardId: string,
  setId?: string,
): ReviewCard | undefined {
  return findFirstReviewCard(database, and(eq(srsStates.cardId, cardId), matchReviewScope(setId)));
}
