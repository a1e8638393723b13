import { eq, getTableColumns, type SQL } from 'drizzle-orm';

import { countAllCards } from '@/db/cards/cards';
import type { Database, Transaction } from '@/db/database';
import { findSet } from '@/db/library/sets';
import { cards, folders, sets, srsStates, type CardSet } from '@/db/schema/library';
import { trashEntries, type TrashContents } from '@/db/schema/trash';
import { matchIds } from '@/db/sql/match-ids';

import type { TrashEntry, TrashSummary } from './trash-entries';

type EntryLabels = Pick<TrashEntry, 'kind' | 'title' | 'parentName'>;

/** Reads the cards that match `cardFilter`, their review states, and the folders of `setRows`. */
function readContents(database: Database, setRows: CardSet[], cardFilter: SQL): TrashContents {
  const { searchText, ...cardColumns } = getTableColumns(cards);
  const { setId, ...srsColumns } = getTableColumns(srsStates);
  const folderIds = setRows.map(({ folderId }) => folderId);
  return {
    folders: database
      .select()
      .from(folders)
      .where(matchIds(folders.id, folderIds))
      .orderBy(folders.sortIndex)
      .all(),
    sets: setRows,
    cards: database
      .select(cardColumns)
      .from(cards)
      .where(cardFilter)
      .orderBy(cards.setId, cards.position)
      .all(),
    srsStates: database
      .select(srsColumns)
      .from(cards)
      .innerJoin(srsStates, eq(srsStates.cardId, cards.id))
      .where(cardFilter)
      .all(),
  };
}

/** Must run before the rows are deleted, because it records the library's card count. */
function insertEntry(
  { database, now, generateId }: Transaction,
  labels: EntryLabels,
  contents: TrashContents,
): TrashSummary {
  const summary = { ...labels, id: generateId(), cardCount: contents.cards.length, deletedAt: now };
  database
    .insert(trashEntries)
    .values({ ...summary, contents, previousCardTotal: countAllCards(database) })
    .run();
  return summary;
}

/** Returns `null` when `folderId` does not exist. */
export function moveFolderToTrash(transaction: Transaction, folderId: string): TrashSummary | null {
  const { database } = transaction;
  const folder = database.select().from(folders).where(eq(folders.id, folderId)).get();
  if (!folder) return null;

  const setRows = database.select().from(sets).where(eq(sets.folderId, folderId)).all();
  const setIds = setRows.map(({ id }) => id);
  const contents = {
    ...readContents(database, setRows, matchIds(cards.setId, setIds)),
    folders: [folder],
  };
  const summary = insertEntry(
    transaction,
    { kind: 'folder', title: folder.name, parentName: null },
    contents,
  );
  database.delete(folders).where(eq(folders.id, folderId)).run();
  return summary;
}

/** Returns `null` when `setId` does not exist. */
export function moveSetToTrash(transaction: Transaction, setId: string): TrashSummary | null {
  const { database } = transaction;
  const set = findSet(database, setId);
  if (!set) return null;

  const contents = readContents(database, [set], eq(cards.setId, setId));
  const parentName = contents.folders[0]?.name ?? null;
  const summary = insertEntry(transaction, { kind: 'set', title: set.name, parentName }, contents);
  database.delete(sets).where(eq(sets.id, setId)).run();
  return summary;
}

/** Returns `null` when none of `cardIds` exists. */
export function moveCardsToTrash(transaction: Transaction, cardIds: string[]): TrashSummary | null {
  const { database } = transaction;
  const cardFilter = matchIds(cards.id, cardIds);
  const setRows = database
    .selectDistinct(getTableColumns(sets))
    .from(cards)
    .innerJoin(sets, eq(sets.id, cards.setId))
    .where(cardFilter)
    .all();
  const contents = readContents(database, setRows, cardFilter);
  const [firstCard] = contents.cards;
  if (!firstCard) return null;

  const parentName = setRows[0]?.name ?? null;
  const summary = insertEntry(
    transaction,
    { kind: 'cards', title: firstCard.front, parentName },
    contents,
  );
  database.delete(cards).where(cardFilter).run();
  return summary;
}
