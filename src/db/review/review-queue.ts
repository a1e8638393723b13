import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/db/database';
import { cards, folders, sets, srsStates, type Card } from '@/db/schema/library';
import type { ReviewState } from '@/lib/srs/types';

import { matchDueCards, matchReviewScope, preparePerReviewScope } from './due-counts';

export type ReviewCard = Card & { setName: string; folderName: string; srsState: ReviewState };

type ReviewCardQuery = { get: (values: Record<string, unknown>) => ReviewCard | undefined };

/** Cards with the same `dueAt` keep the order in which they entered review. */
function prepareFirstCardQuery(database: Database, condition: SQL | undefined): ReviewCardQuery {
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
    .prepare();
}

const getDueCardQuery = preparePerReviewScope((database, setId) => {
  const noteId = sql.placeholder('excludedNoteId');
  const isOtherNote = sql`(${noteId} is null or ${cards.noteId} is not ${noteId})`;
  const isDue = matchDueCards(sql.placeholder('now'), setId);
  return prepareFirstCardQuery(database, and(isDue, isOtherNote));
});

const getCardQuery = preparePerReviewScope((database, setId) => {
  const hasCardId = eq(srsStates.cardId, sql.placeholder('cardId'));
  return prepareFirstCardQuery(database, and(hasCardId, matchReviewScope(setId)));
});

/** Returns the due card with the earliest `dueAt`, avoiding `lastNoteId` while another is due. */
export function findNextDueCard(
  database: Database,
  now: number,
  setId?: string,
  lastNoteId?: string | null,
): ReviewCard | undefined {
  const query = getDueCardQuery(database, setId);
  if (lastNoteId) {
    const card = query.get({ now, setId, excludedNoteId: lastNoteId });
    if (card) return card;
  }
  return query.get({ now, setId, excludedNoteId: null });
}

/** Returns `undefined` when the card is deleted, suspended or moved out of `setId`. */
export function findReviewCard(
  database: Database,
  cardId: string,
  setId?: string,
): ReviewCard | undefined {
  return getCardQuery(database, setId).get({ cardId, setId });
}
