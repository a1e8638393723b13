import { and, eq, exists, inArray, ne, notExists, or, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { getNextPosition } from '@/db/cards/cards';
import type { Database, Transaction } from '@/db/database';
import { cards } from '@/db/schema/library';
import { trashedCards } from '@/db/schema/trash';
import { copyRows } from '@/db/sql/copy-rows';
import { matchIds } from '@/db/sql/match-ids';
import { listCardIds } from '@/db/study/card-filters';
import { restoreTrashedCards } from '@/db/trash/restore-from-trash';
import type { CardKind } from '@/lib/cards/card-content';
import { groupItems } from '@/lib/collection/group-items';

/** The columns in which a new reverse card differs from its source, as SQLite values. */
const REVERSE_CARD_VALUES = {
  kind: 'reverse',
  stage: 'unstudied',
  studiedAt: null,
  importKey: null,
  masteryLevel: 'new',
  missBitmask: 0,
  isWeak: 0,
  isStarred: 0,
  lastSessionId: null,
  lastStudiedDate: null,
};

function selectSibling(database: Database, kind: CardKind): SQLWrapper {
  const siblings = alias(cards, 'siblings');
  return database
    .select({ id: siblings.id })
    .from(siblings)
    .where(and(eq(siblings.noteId, cards.noteId), eq(siblings.kind, kind)));
}

/** Returns the plain two-sided cards of `setId` that have no reverse card. */
export function listReversibleCardIds(database: Database, setId: string): string[] {
  return listCardIds(
    database,
    and(
      eq(cards.setId, setId),
      eq(cards.kind, 'basic'),
      or(ne(cards.back, ''), ne(cards.backMedia, [])),
      notExists(selectSibling(database, 'reverse')),
    ),
  );
}

/** Omits a reverse card whose source was deleted, because it is the only copy of its content. */
export function listRemovableReverseCardIds(database: Database, setId: string): string[] {
  return listCardIds(
    database,
    and(
      eq(cards.setId, setId),
      eq(cards.kind, 'reverse'),
      exists(selectSibling(database, 'basic')),
    ),
  );
}

/** Moves the reverse cards of `sourceIds` that were deleted from `setId` back from the trash. */
export function restoreReverseCards(
  transaction: Transaction,
  setId: string,
  sourceIds: readonly string[],
): void {
  const { database } = transaction;
  const noteIds = database
    .select({ noteId: cards.noteId })
    .from(cards)
    .where(matchIds(cards.id, sourceIds));
  const rows = database
    .select({ id: trashedCards.id, entryId: trashedCards.entryId })
    .from(trashedCards)
    .where(
      and(
        eq(trashedCards.setId, setId),
        eq(trashedCards.kind, 'reverse'),
        inArray(trashedCards.noteId, noteIds),
      ),
    )
    .groupBy(trashedCards.noteId)
    .all();
  for (const [entryId, entryRows] of groupItems(rows, (row) => row.entryId)) {
    const cardIds = entryRows.map(({ id }) => id);
    restoreTrashedCards(transaction, entryId, cardIds);
  }
}

/** Appends the missing reverse cards of `sourceIds` to `setId`, so existing chunks stay unchanged. */
export function insertReverseCards(
  { database, now }: Transaction,
  setId: string,
  sourceIds: readonly string[],
): void {
  const condition = and(
    matchIds(cards.id, sourceIds),
    notExists(selectSibling(database, 'reverse')),
  );
  const lastPosition = getNextPosition(database, setId) - 1;
  database
    .update(cards)
    .set({ noteId: sql`coalesce(${cards.noteId}, ${cards.id})` })
    .where(condition)
    .run();
  const overrides = {
    ...REVERSE_CARD_VALUES,
    id: sql`lower(hex(randomblob(16)))`,
    position: sql`${lastPosition} + row_number() over (order by ${cards.position})`,
    createdAt: now,
    updatedAt: now,
  };
  copyRows(database, { source: cards, target: cards, condition, overrides });
}
