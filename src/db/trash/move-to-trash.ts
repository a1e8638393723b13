import { eq, inArray, type SQL } from 'drizzle-orm';

import { countAllCards, locateCardsInSteps, matchSrsStates } from '@/db/cards/cards';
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
import { matchIds } from '@/db/sql/match-ids';
import { listRowIds, matchRowIds } from '@/db/sql/row-ids';
import { countKnownCards, recordKnownCountChange } from '@/db/stats/known-counts';
import { renderCard } from '@/lib/cards/render-card';
import { getSpokenText } from '@/lib/cards/spoken-text';
import { runSteps, scaleSteps, visitBatches, type Steps } from '@/lib/jobs/steps';

import type { TrashEntry } from './trash-entries';

const LOOKUP_PROGRESS_FRACTION = 0.1;

/** The filters match the deleted folder or sets, and the ancestors of everything deleted. */
type Deletion = Pick<TrashEntry, 'kind' | 'title' | 'parentName'> & {
  folderFilter: SQL;
  setFilter: SQL;
  cardRowIds: number[];
};

/** Creates an entry that holds copies of the folders and sets, and no cards yet. */
function insertEntry(
  { database, now, generateId }: Transaction,
  { kind, title, parentName, folderFilter, setFilter, cardRowIds }: Deletion,
): TrashEntry {
  const entry = {
    id: generateId(),
    kind,
    title,
    parentName,
    cardCount: cardRowIds.length,
    previousCardTotal: countAllCards(database),
    deletedAt: now,
    expiryObservedDate: null,
    isRestoring: false,
  };
  database.insert(trashEntries).values(entry).run();
  const overrides = { entryId: entry.id };
  copyRows(database, {
    source: folders,
    target: trashedFolders,
    condition: folderFilter,
    overrides,
  });
  copyRows(database, { source: sets, target: trashedSets, condition: setFilter, overrides });
  return entry;
}

function moveCardRows(transaction: Transaction, entryId: string, rowIds: number[]): void {
  const { database } = transaction;
  const cardFilter = matchRowIds(cards, rowIds);
  recordKnownCountChange(transaction, -countKnownCards(database, cards, cardFilter));
  const overrides = { entryId };
  copyRows(database, { source: cards, target: trashedCards, condition: cardFilter, overrides });
  copyRows(database, {
    source: srsStates,
    target: trashedSrsStates,
    condition: matchSrsStates(database, cardFilter),
    overrides,
  });
  database.delete(cards).where(cardFilter).run();
}

function* moveToTrash(transaction: Transaction, deletion: Deletion): Steps<TrashEntry> {
  const { database } = transaction;
  const { kind, folderFilter, setFilter, cardRowIds } = deletion;
  // Listing `cardRowIds` was a step of its own.
  yield 0;
  const entry = insertEntry(transaction, deletion);
  yield* visitBatches(cardRowIds, (batch) => moveCardRows(transaction, entry.id, batch));
  if (kind === 'folder') database.delete(folders).where(folderFilter).run();
  if (kind === 'set') database.delete(sets).where(setFilter).run();
  return entry;
}

/** Returns `null` when `folderId` does not exist. */
export function* moveFolderToTrashInSteps(
  transaction: Transaction,
  folderId: string,
): Steps<TrashEntry | null> {
  const { database } = transaction;
  const folderFilter = eq(folders.id, folderId);
  const folder = database.select().from(folders).where(folderFilter).get();
  if (!folder) return null;

  const setFilter = eq(sets.folderId, folderId);
  const setIds = database.select({ id: sets.id }).from(sets).where(setFilter);
  return yield* moveToTrash(transaction, {
    kind: 'folder',
    title: folder.name,
    parentName: null,
    folderFilter,
    setFilter,
    cardRowIds: listRowIds(database, cards, inArray(cards.setId, setIds)),
  });
}

/** Returns `null` when `setId` does not exist. */
export function* moveSetToTrashInSteps(
  transaction: Transaction,
  setId: string,
): Steps<TrashEntry | null> {
  const { database } = transaction;
  const setFilter = eq(sets.id, setId);
  const row = database
    .select({ setName: sets.name, folder: folders })
    .from(sets)
    .innerJoin(folders, eq(folders.id, sets.folderId))
    .where(setFilter)
    .get();
  if (!row) return null;

  return yield* moveToTrash(transaction, {
    kind: 'set',
    title: row.setName,
    parentName: row.folder.name,
    folderFilter: eq(folders.id, row.folder.id),
    setFilter,
    cardRowIds: listRowIds(database, cards, eq(cards.setId, setId)),
  });
}

/** Returns `null` when none of `cardIds` exists. */
export function* moveCardsToTrashInSteps(
  transaction: Transaction,
  cardIds: readonly string[],
): Steps<TrashEntry | null> {
  const { database } = transaction;
  const lookup = locateCardsInSteps(database, cardIds);
  const locations = yield* scaleSteps(lookup, 0, LOOKUP_PROGRESS_FRACTION);
  const cardRowIds = locations.map(({ rowId }) => rowId);
  const firstRow = database
    .select({ card: cards, setName: sets.name })
    .from(cards)
    .innerJoin(sets, eq(sets.id, cards.setId))
    .where(matchRowIds(cards, cardRowIds.slice(0, 1)))
    .get();
  if (!firstRow) return null;

  const setFilter = matchIds(sets.id, [...new Set(locations.map(({ setId }) => setId))]);
  const folderIds = database.select({ id: sets.folderId }).from(sets).where(setFilter);
  const move = moveToTrash(transaction, {
    kind: 'cards',
    title: getSpokenText(renderCard(firstRow.card).prompt.text),
    parentName: firstRow.setName,
    folderFilter: inArray(folders.id, folderIds),
    setFilter,
    cardRowIds,
  });
  return yield* scaleSteps(move, LOOKUP_PROGRESS_FRACTION, 1);
}

/** Runs `moveCardsToTrashInSteps` without a pause, for the few cards of one note. */
export function moveCardsToTrash(transaction: Transaction, cardIds: string[]): TrashEntry | null {
  return runSteps(moveCardsToTrashInSteps(transaction, cardIds));
}
