import { and, eq, getTableColumns, gte, inArray, lte, notInArray, sql } from 'drizzle-orm';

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
import { listRowIds } from '@/db/sql/row-ids';
import { countKnownCards, recordKnownCountChange } from '@/db/stats/known-counts';
import { scaleSteps, type Steps } from '@/lib/jobs/steps';
import { FREE_CARD_LIMIT } from '@/lib/limits';

import { shiftCollidingCardsInSteps } from './shift-colliding-cards';
import { findTrashEntry, updateTrashCardCounts, type TrashEntry } from './trash-entries';
import { deleteTrashedRows, matchTrashedRows } from './trashed-rows';

const SHIFT_PROGRESS_FRACTION = 0.05;
/**
 * Each insert statement journals the index pages that it changes, and random identifiers spread a
 * batch over most of them. So batches are large, and `restoreBatch` pauses between its statements.
 */
const RESTORE_BATCH_SIZE = 2000;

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

function* restoreBatch(transaction: Transaction, trashedRowIds: number[]): Steps<void> {
  const { database } = transaction;
  yield 0;
  const { cardFilter, srsStateFilter } = matchTrashedRows(database, trashedRowIds);
  recordKnownCountChange(transaction, countKnownCards(database, trashedCards, cardFilter));
  yield 1 / 4;
  copyRows(database, { source: trashedCards, target: cards, condition: cardFilter });
  yield 2 / 4;
  copyRows(database, { source: trashedSrsStates, target: srsStates, condition: srsStateFilter });
  yield 3 / 4;
  deleteTrashedRows(database, { cardFilter, srsStateFilter });
}

function* restoreCardRows(transaction: Transaction, trashedRowIds: number[]): Steps<void> {
  const rowCount = trashedRowIds.length;
  for (let startIndex = 0; startIndex < rowCount; startIndex += RESTORE_BATCH_SIZE) {
    const endIndex = Math.min(rowCount, startIndex + RESTORE_BATCH_SIZE);
    const steps = restoreBatch(transaction, trashedRowIds.slice(startIndex, endIndex));
    yield* scaleSteps(steps, startIndex / rowCount, endIndex / rowCount);
  }
}

/** Moves cards of any entries back into their sets, which must be in the library. */
export function* restoreTrashedCardsInSteps(
  transaction: Transaction,
  trashedRowIds: number[],
): Steps<void> {
  const { database } = transaction;
  yield* restoreCardRows(transaction, trashedRowIds);
  updateTrashCardCounts(database);
  // The entry of a folder or a set has more to restore than its cards.
  database
    .delete(trashEntries)
    .where(and(eq(trashEntries.kind, 'cards'), eq(trashEntries.cardCount, 0)))
    .run();
}

/**
 * Moves the rows of `entryId` back into the library, recreating their missing ancestors. Does
 * nothing when the entry no longer exists.
 * @throws CardLimitError when the total would exceed both `FREE_CARD_LIMIT` and the entry's
 * `previousCardTotal` without Pro.
 */
export function* restoreFromTrashInSteps(transaction: Transaction, entryId: string): Steps<void> {
  const { database } = transaction;
  const entry = findTrashEntry(database, entryId);
  if (!entry) return;

  const rowIds = listRowIds(database, trashedCards, eq(trashedCards.entryId, entryId));
  if (!entry.isRestoring) {
    const cardLimit = Math.max(FREE_CARD_LIMIT, entry.previousCardTotal);
    assertCardLimit(transaction, rowIds.length, cardLimit);
  }
  if (hasSetInLibrary(database, entryId)) {
    yield* scaleSteps(shiftCollidingCardsInSteps(database, rowIds), 0, SHIFT_PROGRESS_FRACTION);
  }
  restoreFoldersAndSets(database, entry);
  yield* scaleSteps(restoreCardRows(transaction, rowIds), SHIFT_PROGRESS_FRACTION, 1);
  database.delete(trashEntries).where(eq(trashEntries.id, entryId)).run();
}
