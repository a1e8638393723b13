import {
  and,
  eq,
  getTableColumns,
  gte,
  inArray,
  lte,
  max,
  min,
  notInArray,
  sql,
} from 'drizzle-orm';

import { assertCardLimit } from '@/db/cards/insert-cards';
import type { Database, Transaction } from '@/db/database';
import { listFolders } from '@/db/library/folders';
import { cards, folders, sets, srsStates, type CardSet, type Folder } from '@/db/schema/library';
import {
  trashedCards,
  trashedFolders,
  trashedSets,
  trashedSrsStates,
  trashEntries,
} from '@/db/schema/trash';
import { copyRows } from '@/db/sql/copy-rows';
import { countRows } from '@/db/sql/count-rows';
import { matchIds } from '@/db/sql/match-ids';
import { countKnownCards, recordKnownCountChange } from '@/db/stats/known-counts';
import { FREE_CARD_LIMIT } from '@/lib/limits';

import {
  deleteTrashedBatch,
  findTrashEntry,
  matchTrashedBatch,
  type BatchResult,
  type TrashedBatch,
  type TrashEntry,
} from './trash-entries';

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

/** An earlier restore may have recreated a deleted set from an older copy than the entry's. */
function listOutdatedSets(database: Database, entry: TrashEntry): CardSet[] {
  if (entry.kind === 'cards' || entry.isRestoring) return [];
  const { entryId, ...setColumns } = getTableColumns(trashedSets);
  return database
    .select(setColumns)
    .from(trashedSets)
    .innerJoin(sets, eq(sets.id, trashedSets.id))
    .where(and(eq(entryId, entry.id), lte(sets.updatedAt, trashedSets.updatedAt)))
    .all();
}

function restoreFoldersAndSets(database: Database, entry: TrashEntry): void {
  const missingSetFilter = and(
    eq(trashedSets.entryId, entry.id),
    notInArray(trashedSets.id, database.select({ id: sets.id }).from(sets)),
  );
  const missingSetParents = database
    .selectDistinct({ folderId: trashedSets.folderId })
    .from(trashedSets)
    .where(missingSetFilter)
    .all();
  const outdatedSets = listOutdatedSets(database, entry);
  const parentIds = [...missingSetParents, ...outdatedSets].map(({ folderId }) => folderId);

  const folderFilter = eq(trashedFolders.entryId, entry.id);
  for (const folder of database.select().from(trashedFolders).where(folderFilter).all()) {
    const isRequired = entry.kind === 'folder' || parentIds.includes(folder.id);
    if (isRequired) restoreFolder(database, entry, folder);
  }
  for (const set of outdatedSets) database.update(sets).set(set).where(eq(sets.id, set.id)).run();
  copyRows(database, { source: trashedSets, target: sets, condition: missingSetFilter });
}

function hasSetInLibrary(database: Database, entryId: string): boolean {
  const setIds = database
    .select({ id: trashedSets.id })
    .from(trashedSets)
    .where(eq(trashedSets.entryId, entryId));
  return countRows(database, sets, inArray(sets.id, setIds)) > 0;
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

function restoreBatch(transaction: Transaction, batch: TrashedBatch): BatchResult {
  const { database } = transaction;
  recordKnownCountChange(transaction, countKnownCards(database, trashedCards, batch.cardFilter));
  copyRows(database, { source: trashedCards, target: cards, condition: batch.cardFilter });
  copyRows(database, {
    source: trashedSrsStates,
    target: srsStates,
    condition: batch.srsStateFilter,
  });
  return deleteTrashedBatch(database, batch);
}

/** Moves `cardIds` from `entryId` back into their sets, which must be in the library. */
export function restoreTrashedCards(
  transaction: Transaction,
  entryId: string,
  cardIds: string[],
): void {
  const { remainingCardCount } = restoreBatch(transaction, {
    entryId,
    cardFilter: matchIds(trashedCards.id, cardIds),
    srsStateFilter: matchIds(trashedSrsStates.cardId, cardIds),
  });
  if (remainingCardCount > 0) return;
  // The entry of a folder or a set has more to restore than its cards.
  transaction.database
    .delete(trashEntries)
    .where(and(eq(trashEntries.id, entryId), eq(trashEntries.kind, 'cards')))
    .run();
}

/**
 * Moves the rows of `entryId` back into the library, recreating their missing ancestors. Returns
 * `null` when the entry no longer exists.
 * @throws CardLimitError when the total would exceed both `FREE_CARD_LIMIT` and the entry's
 * `previousCardTotal` without Pro.
 */
export function restoreFromTrash(
  transaction: Transaction,
  entryId: string,
  maxCardCount: number = Infinity,
): BatchResult | null {
  const { database } = transaction;
  const entry = findTrashEntry(database, entryId);
  if (!entry) return null;

  const entryFilter = eq(trashEntries.id, entryId);
  if (!entry.isRestoring) {
    const cardLimit = Math.max(FREE_CARD_LIMIT, entry.previousCardTotal);
    assertCardLimit(transaction, entry.cardCount, cardLimit);
    if (hasSetInLibrary(database, entryId)) shiftCollidingCards(database, entryId);
    database.update(trashEntries).set({ isRestoring: true }).where(entryFilter).run();
  }
  restoreFoldersAndSets(database, entry);
  const result = restoreBatch(transaction, matchTrashedBatch(database, entryId, maxCardCount));
  if (result.remainingCardCount === 0) database.delete(trashEntries).where(entryFilter).run();
  return result;
}
