import {
  and,
  eq,
  exists,
  inArray,
  ne,
  notExists,
  or,
  sql,
  type SQL,
  type SQLWrapper,
} from 'drizzle-orm';
import { alias } from 'drizzle-orm/sqlite-core';

import { getNextPosition, listCardIds } from '@/db/cards/cards';
import { assertCardLimit } from '@/db/cards/insert-cards';
import type { Database, Transaction } from '@/db/database';
import { cards } from '@/db/schema/library';
import { trashedCards } from '@/db/schema/trash';
import { copyRows } from '@/db/sql/copy-rows';
import { countRows } from '@/db/sql/count-rows';
import { listValues } from '@/db/sql/json-results';
import { matchIds } from '@/db/sql/match-ids';
import { listRowIds, matchRowIds } from '@/db/sql/row-ids';
import { restoreTrashedCardsInSteps } from '@/db/trash/restore-from-trash';
import type { CardKind } from '@/lib/cards/card-content';
import { scaleSteps, visitBatches, type Steps } from '@/lib/jobs/steps';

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

/** Matches a plain two-sided card that has no reverse card. */
function matchReversibleCards(database: Database): SQL | undefined {
  return and(
    eq(cards.kind, 'basic'),
    or(ne(cards.back, ''), ne(cards.backMedia, [])),
    notExists(selectSibling(database, 'reverse')),
  );
}

/** Omits a reverse card whose source was deleted, because it is the only copy of its content. */
function matchRemovableReverseCards(database: Database): SQL | undefined {
  return and(eq(cards.kind, 'reverse'), exists(selectSibling(database, 'basic')));
}

function* listSetCardIdsInSteps(
  database: Database,
  setId: string,
  condition: SQL | undefined,
): Steps<string[]> {
  const cardIds: string[] = [];
  const rowIds = listRowIds(database, cards, eq(cards.setId, setId), [cards.position]);
  yield* visitBatches(rowIds, (batch) =>
    cardIds.push(...listCardIds(database, and(matchRowIds(cards, batch), condition))),
  );
  return cardIds;
}

export function listReversibleCardIdsInSteps(database: Database, setId: string): Steps<string[]> {
  return listSetCardIdsInSteps(database, setId, matchReversibleCards(database));
}

export function listRemovableReverseCardIdsInSteps(
  database: Database,
  setId: string,
): Steps<string[]> {
  return listSetCardIdsInSteps(database, setId, matchRemovableReverseCards(database));
}

export function countRemovableReverseCards(database: Database, setId: string): number {
  const condition = and(eq(cards.setId, setId), matchRemovableReverseCards(database));
  return countRows(database, cards, condition);
}

/** Lists one trashed reverse card for each reversible card of `setId` that has any. */
function listRestorableRowIds(database: Database, setId: string): number[] {
  const noteIds = database
    .select({ noteId: cards.noteId })
    .from(cards)
    .where(and(eq(cards.setId, setId), matchReversibleCards(database)));
  const query = database
    .select({ rowId: sql`rowid` })
    .from(trashedCards)
    .where(
      and(
        eq(trashedCards.setId, setId),
        eq(trashedCards.kind, 'reverse'),
        inArray(trashedCards.noteId, noteIds),
      ),
    )
    .groupBy(trashedCards.noteId)
    .orderBy(sql`rowid`);
  return listValues(database, query);
}

/** Appends the missing reverse cards of `sourceIds` to `setId`, so existing chunks stay unchanged. */
function insertReverseCards(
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

/**
 * Gives a reverse card to each of `sourceIds`, which are all the reversible cards of `setId`. One
 * that was deleted from `setId` returns from the trash.
 * @throws CardLimitError when the total would exceed `FREE_CARD_LIMIT` without Pro.
 */
export function* addReverseCardsInSteps(
  transaction: Transaction,
  setId: string,
  sourceIds: readonly string[],
): Steps<void> {
  assertCardLimit(transaction, sourceIds.length);
  const trashedRowIds = listRestorableRowIds(transaction.database, setId);
  const restoreFraction = trashedRowIds.length / (trashedRowIds.length + sourceIds.length);
  yield* scaleSteps(restoreTrashedCardsInSteps(transaction, trashedRowIds), 0, restoreFraction);
  const insertion = visitBatches(sourceIds, (batch) =>
    insertReverseCards(transaction, setId, batch),
  );
  yield* scaleSteps(insertion, restoreFraction, 1);
}
