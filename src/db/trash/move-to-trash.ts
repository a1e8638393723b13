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
import { matchIds } from '@/db/sql/match-ids';
import { renderCard } from '@/lib/cards/render-card';

import type { TrashEntry } from './trash-entries';

type EntryLabels = Pick<TrashEntry, 'kind' | 'title' | 'parentName'>;

/** Matches the deleted rows and their ancestors. */
type RowFilters = { folderFilter: SQL; setFilter: SQL; cardFilter: SQL };

/** Copies the rows that match `filters` into a new entry. The caller then deletes the originals. */
function insertEntry(
  { database, now, generateId }: Transaction,
  labels: EntryLabels,
  { folderFilter, setFilter, cardFilter }: RowFilters,
): TrashEntry {
  const entry = {
    ...labels,
    id: generateId(),
    cardCount: countRows(database, cards, cardFilter),
    previousCardTotal: countAllCards(database),
    deletedAt: now,
    expiryObservedDate: null,
  };
  database.insert(trashEntries).values(entry).run();

  const cardIds = database.select({ id: cards.id }).from(cards).where(cardFilter);
  const copies = [
    { source: folders, target: trashedFolders, condition: folderFilter },
    { source: sets, target: trashedSets, condition: setFilter },
    { source: cards, target: trashedCards, condition: cardFilter },
    { source: srsStates, target: trashedSrsStates, condition: inArray(srsStates.cardId, cardIds) },
  ];
  for (const copy of copies) copyRows(database, { ...copy, overrides: { entryId: entry.id } });
  return entry;
}

/** Returns `null` when `folderId` does not exist. */
export function moveFolderToTrash(transaction: Transaction, folderId: string): TrashEntry | null {
  const { database } = transaction;
  const folderFilter = eq(folders.id, folderId);
  const folder = database.select().from(folders).where(folderFilter).get();
  if (!folder) return null;

  const setFilter = eq(sets.folderId, folderId);
  const cardFilter = inArray(
    cards.setId,
    database.select({ id: sets.id }).from(sets).where(setFilter),
  );
  const entry = insertEntry(
    transaction,
    { kind: 'folder', title: folder.name, parentName: null },
    { folderFilter, setFilter, cardFilter },
  );
  database.delete(folders).where(folderFilter).run();
  return entry;
}

/** Returns `null` when `setId` does not exist. */
export function moveSetToTrash(transaction: Transaction, setId: string): TrashEntry | null {
  const { database } = transaction;
  const setFilter = eq(sets.id, setId);
  const row = database
    .select({ setName: sets.name, folder: folders })
    .from(sets)
    .innerJoin(folders, eq(folders.id, sets.folderId))
    .where(setFilter)
    .get();
  if (!row) return null;

  const entry = insertEntry(
    transaction,
    { kind: 'set', title: row.setName, parentName: row.folder.name },
    { folderFilter: eq(folders.id, row.folder.id), setFilter, cardFilter: eq(cards.setId, setId) },
  );
  database.delete(sets).where(setFilter).run();
  return entry;
}

/** Returns `null` when none of `cardIds` exists. */
export function moveCardsToTrash(transaction: Transaction, cardIds: string[]): TrashEntry | null {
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
  const entry = insertEntry(
    transaction,
    { kind: 'cards', title: renderCard(firstRow.card).prompt.text, parentName: firstRow.setName },
    { folderFilter, setFilter, cardFilter },
  );
  database.delete(cards).where(cardFilter).run();
  return entry;
}
