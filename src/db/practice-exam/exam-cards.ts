import { and, eq, inArray, ne, or, sql, type SQL } from 'drizzle-orm';

import { listActiveCardsByIds } from '@/db/cards/cards';
import type { Database } from '@/db/database';
import { cards, sets, type Card } from '@/db/schema/library';
import { groupItems } from '@/lib/collection/group-items';
import { separateSiblings } from '@/lib/study/separate-siblings';

/** Drawing more cards than needed leaves enough after siblings are set aside. */
const OVERSAMPLING_FACTOR = 3;

/** Matches the cards of the set or folder `scopeId` that are not suspended and have an answer. */
function matchExamCards(database: Database, scopeId: string): SQL | undefined {
  const setIds = database
    .select({ id: sets.id })
    .from(sets)
    .where(or(eq(sets.id, scopeId), eq(sets.folderId, scopeId)));
  const hasAnswer = or(
    ne(cards.back, ''),
    ne(cards.backMedia, []),
    inArray(cards.kind, ['cloze', 'occlusion']),
  );
  return and(inArray(cards.setId, setIds), eq(cards.isSuspended, false), hasAnswer);
}

/** Counts the cards that an exam on `scopeId` can ask, and stops at `limit`. */
export function countExamCards(database: Database, scopeId: string, limit: number): number {
  return database
    .select({ id: cards.id })
    .from(cards)
    .where(matchExamCards(database, scopeId))
    .limit(limit)
    .all().length;
}

/** Draws up to `cardCount` random cards. Siblings reveal each other, so they are drawn last. */
export function sampleExamCards(database: Database, scopeId: string, cardCount: number): Card[] {
  const rows = database
    .select({ id: cards.id, noteId: cards.noteId })
    .from(cards)
    .where(matchExamCards(database, scopeId))
    .orderBy(sql`random()`)
    .limit(cardCount * OVERSAMPLING_FACTOR)
    .all();
  const notes = [...groupItems(rows, ({ id, noteId }) => noteId ?? id).values()];
  const firstRows = notes.flatMap((siblings) => siblings.slice(0, 1));
  const otherRows = notes.flatMap((siblings) => siblings.slice(1));
  const cardIds = [...firstRows, ...otherRows].slice(0, cardCount).map(({ id }) => id);
  return separateSiblings(listActiveCardsByIds(database, cardIds));
}
