import { and, eq, gte, max, min, sql } from 'drizzle-orm';

import { countAllCards } from '@/db/cards/cards';
import type { Database, Transaction } from '@/db/database';
import { listFolders } from '@/db/library/folders';
import { findSet } from '@/db/library/sets';
import { CardLimitError } from '@/db/pro/card-limit-error';
import { cards, folders, sets, srsStates, type CardSet, type Folder } from '@/db/schema/library';
import {
  trashedCards,
  trashedFolders,
  trashedSets,
  trashedSrsStates,
  trashEntries,
} from '@/db/schema/trash';
import { copyRows } from '@/db/sql/copy-rows';
import { FREE_CARD_LIMIT } from '@/lib/limits';

import { deleteTrashEntry, type TrashEntry } from './trash-entries';

function assertCardLimit({ database, isPro }: Transaction, entry: TrashEntry): void {
  if (isPro || entry.cardCount === 0) return;
  const cardTotal = countAllCards(database) + entry.cardCount;
  const cardLimit = Math.max(FREE_CARD_LIMIT, entry.previousCardTotal);
  if (cardTotal > cardLimit) throw new CardLimitError(cardTotal, cardLimit);
}

/** An earlier restore may have recreated a deleted set from an older copy than `set`. */
function shouldWriteSet(database: Database, { kind }: TrashEntry, set: CardSet): boolean {
  const currentSet = findSet(database, set.id);
  return !currentSet || (kind !== 'cards' && currentSet.updatedAt <= set.updatedAt);
}

function restoreFolder(database: Database, { kind }: TrashEntry, folder: Folder): void {
  const currentFolders = listFolders(database);
  if (currentFolders.some(({ id }) => id === folder.id)) {
    if (kind === 'folder') {
      database.update(folders).set({ name: folder.name }).where(eq(folders.id, folder.id)).run();
    }
    return;
  }

  if (currentFolders.some(({ sortIndex }) => sortIndex === folder.sortIndex)) {
    database
      .update(folders)
      .set({ sortIndex: sql`${folders.sortIndex} + 1` })
      .where(gte(folders.sortIndex, folder.sortIndex))
      .run();
  }
  database.insert(folders).values(folder).run();
}

function restoreFoldersAndSets(database: Database, entry: TrashEntry): void {
  const folderRows = database
    .select()
    .from(trashedFolders)
    .where(eq(trashedFolders.entryId, entry.id))
    .all();
  const setRows = database
    .select()
    .from(trashedSets)
    .where(eq(trashedSets.entryId, entry.id))
    .orderBy(sql`rowid`)
    .all()
    .filter((set) => shouldWriteSet(database, entry, set));

  for (const folder of folderRows) {
    const isRequired =
      entry.kind === 'folder' || setRows.some(({ folderId }) => folderId === folder.id);
    if (isRequired) restoreFolder(database, entry, folder);
  }
  for (const { entryId, ...set } of setRows) {
    database.insert(sets).values(set).onConflictDoUpdate({ target: sets.id, set }).run();
  }
}

/** Shifts cards that occupy positions of the entry's cards, so that they follow the restored ones. */
function shiftCollidingCards(database: Database, entryId: string): void {
  const collisions = database
    .select({
      setId: trashedCards.setId,
      firstPosition: min(cards.position),
      lastPosition: max(trashedCards.position),
    })
    .from(trashedCards)
    .leftJoin(
      cards,
      and(eq(cards.setId, trashedCards.setId), eq(cards.position, trashedCards.position)),
    )
    .where(eq(trashedCards.entryId, entryId))
    .groupBy(trashedCards.setId)
    .all();

  for (const { setId, firstPosition, lastPosition } of collisions) {
    if (firstPosition === null || lastPosition === null) continue;
    database
      .update(cards)
      .set({ position: sql`${cards.position} + ${lastPosition - firstPosition + 1}` })
      .where(and(eq(cards.setId, setId), gte(cards.position, firstPosition)))
      .run();
  }
}

/**
 * Moves the rows of `entryId` back into the library, recreating their missing ancestors. Returns
 * `false` when the entry no longer exists.
 * @throws CardLimitError when the total would exceed both `FREE_CARD_LIMIT` and the entry's
 * `previousCardTotal` without Pro.
 */
export function restoreFromTrash(transaction: Transaction, entryId: string): boolean {
  const { database } = transaction;
  const entry = database.select().from(trashEntries).where(eq(trashEntries.id, entryId)).get();
  if (!entry) return false;

  assertCardLimit(transaction, entry);
  restoreFoldersAndSets(database, entry);
  shiftCollidingCards(database, entryId);
  copyRows(database, {
    source: trashedCards,
    target: cards,
    condition: eq(trashedCards.entryId, entryId),
  });
  copyRows(database, {
    source: trashedSrsStates,
    target: srsStates,
    condition: eq(trashedSrsStates.entryId, entryId),
  });
  deleteTrashEntry(transaction, entryId);
  return true;
}
