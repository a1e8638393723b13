import { eq, inArray, type SQL } from 'drizzle-orm';

import { countAllCards } from '@/db/cards/cards';
import type { Transaction } from '@/db/database';
import { cards, folders, sets, srsStates } from '@/db/schema/library';
import {
  trashedCards,
  trashedFolders,
  trashedSets,
  trashedSrsStates,
  trashEntries,
} from '@/db/schema/trash';
import { copyRows } from '@/db/sql/copy-rows';
import { countRows } from '@/db/sql/count-rows';
import { matchBatch } from '@/db/sql/match-batch';
import { matchIds } from '@/db/sql/match-ids';
import { countKnownCards, recordKnownCountChange } from '@/db/stats/known-counts';
import { renderCard } from '@/lib/cards/render-card';
import { getSpokenText } from '@/lib/cards/spoken-text';

import { findTrashEntry, type BatchResult, type TrashEntry } from './trash-entries';

/** Limits a move to one batch. A move with the `entryId` of an earlier one continues it. */
export type MoveOptions = { entryId?: string; maxCardCount?: number };

export type MoveResult = TrashEntry & BatchResult;

/** The filters match the deleted rows and their ancestors. */
type Deletion = Pick<TrashEntry, 'kind' | 'title' | 'parentName'> & {
  folderFilter: SQL;
  setFilter: SQL;
  cardFilter: SQL;
};

/** Creates an entry that holds copies of the folders and sets, and no cards yet. */
function insertEntry(
  { database, now }: Transaction,
  entryId: string,
  { kind, title, parentName, folderFilter, setFilter }: Deletion,
): TrashEntry {
  const entry = {
    id: entryId,
    kind,
    title,
    parentName,
    cardCount: 0,
    previousCardTotal: countAllCards(database),
    deletedAt: now,
    expiryObservedDate: null,
    isRestoring: false,
  };
  database.insert(trashEntries).values(entry).run();
  const overrides = { entryId };
  copyRows(database, {
    source: folders,
    target: trashedFolders,
    condition: folderFilter,
    overrides,
  });
  copyRows(database, { source: sets, target: trashedSets, condition: setFilter, overrides });
  return entry;
}

function moveCards(transaction: Transaction, entryId: string, cardFilter: SQL): void {
  const { database } = transaction;
  recordKnownCountChange(transaction, -countKnownCards(database, cards, cardFilter));
  const overrides = { entryId };
  const cardIds = database.select({ id: cards.id }).from(cards).where(cardFilter);
  copyRows(database, { source: cards, target: trashedCards, condition: cardFilter, overrides });
  copyRows(database, {
    source: srsStates,
    target: trashedSrsStates,
    condition: inArray(srsStates.cardId, cardIds),
    overrides,
  });
  database.delete(cards).where(cardFilter).run();
}

/** Moves one batch of cards. A deleted folder or set leaves the library with its last card. */
function moveToTrash(
  transaction: Transaction,
  deletion: Deletion,
  { entryId = transaction.generateId(), maxCardCount = Infinity }: MoveOptions = {},
): MoveResult {
  const { database } = transaction;
  const { kind, folderFilter, setFilter, cardFilter } = deletion;
  const entry = findTrashEntry(database, entryId) ?? insertEntry(transaction, entryId, deletion);
  moveCards(transaction, entryId, matchBatch(database, cards, cardFilter, maxCardCount));

  const cardCount = countRows(database, trashedCards, eq(trashedCards.entryId, entryId));
  database.update(trashEntries).set({ cardCount }).where(eq(trashEntries.id, entryId)).run();
  const remainingCardCount = countRows(database, cards, cardFilter);
  if (remainingCardCount === 0) {
    if (kind === 'folder') database.delete(folders).where(folderFilter).run();
    if (kind === 'set') database.delete(sets).where(setFilter).run();
  }
  return { ...entry, cardCount, remainingCardCount };
}

/** Returns `null` when `folderId` does not exist. */
export function moveFolderToTrash(
  transaction: Transaction,
  folderId: string,
  options?: MoveOptions,
): MoveResult | null {
  const { database } = transaction;
  const folderFilter = eq(folders.id, folderId);
  const folder = database.select().from(folders).where(folderFilter).get();
  if (!folder) return null;

  const setFilter = eq(sets.folderId, folderId);
  const cardFilter = inArray(
    cards.setId,
    database.select({ id: sets.id }).from(sets).where(setFilter),
  );
  return moveToTrash(
    transaction,
    { kind: 'folder', title: folder.name, parentName: null, folderFilter, setFilter, cardFilter },
    options,
  );
}

/** Returns `null` when `setId` does not exist. */
export function moveSetToTrash(
  transaction: Transaction,
  setId: string,
  options?: MoveOptions,
): MoveResult | null {
  const { database } = transaction;
  const setFilter = eq(sets.id, setId);
  const row = database
    .select({ setName: sets.name, folder: folders })
    .from(sets)
    .innerJoin(folders, eq(folders.id, sets.folderId))
    .where(setFilter)
    .get();
  if (!row) return null;

  return moveToTrash(
    transaction,
    {
      kind: 'set',
      title: row.setName,
      parentName: row.folder.name,
      folderFilter: eq(folders.id, row.folder.id),
      setFilter,
      cardFilter: eq(cards.setId, setId),
    },
    options,
  );
}

/** Returns `null` when none of `cardIds` exists. */
export function moveCardsToTrash(
  transaction: Transaction,
  cardIds: string[],
  options?: MoveOptions,
): MoveResult | null {
  const { database } = transaction;
  const cardFilter = matchIds(cards.id, cardIds);
  const firstRow = database
    .select({ card: cards, setName: sets.name })
    .from(cards)
    .innerJoin(sets, eq(sets.id, cards.setId))
    .where(cardFilter)
    .orderBy(cards.position)
    .limit(1)
    .get();
  if (!firstRow) return null;

  const setFilter = inArray(
    sets.id,
    database.select({ id: cards.setId }).from(cards).where(cardFilter),
  );
  const folderFilter = inArray(
    folders.id,
    database.select({ id: sets.folderId }).from(sets).where(setFilter),
  );
  return moveToTrash(
    transaction,
    {
      kind: 'cards',
      title: getSpokenText(renderCard(firstRow.card).prompt.text),
      parentName: firstRow.setName,
      folderFilter,
      setFilter,
      cardFilter,
    },
    options,
  );
}
