import { eq } from 'drizzle-orm';

import { countAllCards } from '@/db/cards/cards';
import type { Database, Transaction } from '@/db/database';
import { writeCardPositions } from '@/db/library/card-order';
import { listFolders } from '@/db/library/folders';
import { findSet } from '@/db/library/sets';
import { CardLimitError } from '@/db/pro/card-limit-error';
import { cards, folders, sets, srsStates, type CardSet, type Folder } from '@/db/schema/library';
import { trashEntries, type TrashContents } from '@/db/schema/trash';
import { prepareInsert } from '@/db/sql/prepare-insert';
import { FREE_CARD_LIMIT } from '@/lib/limits';
import { buildCardSearchText } from '@/lib/search/normalize-search-text';
import { mergePositions } from '@/lib/trash/merge-positions';

import { deleteTrashEntry, type TrashEntry } from './trash-entries';

type TrashedCard = TrashContents['cards'][number];

function assertCardLimit({ database, isPro }: Transaction, entry: TrashEntry): void {
  const restoredCount = entry.contents.cards.length;
  if (isPro || restoredCount === 0) return;
  const cardTotal = countAllCards(database) + restoredCount;
  const cardLimit = Math.max(FREE_CARD_LIMIT, entry.previousCardTotal);
  if (cardTotal > cardLimit) throw new CardLimitError(cardTotal, cardLimit);
}

/** An earlier restore may have recreated a deleted set from an older copy than `set`. */
function shouldWriteSet(database: Database, { kind }: TrashEntry, set: CardSet): boolean {
  const currentSet = findSet(database, set.id);
  return !currentSet || (kind !== 'cards' && currentSet.updatedAt <= set.updatedAt);
}

function restoreFolder(database: Database, { kind, deletedAt }: TrashEntry, folder: Folder): void {
  const currentFolders = listFolders(database);
  if (currentFolders.some(({ id }) => id === folder.id)) {
    if (kind === 'folder') {
      database.update(folders).set({ name: folder.name }).where(eq(folders.id, folder.id)).run();
    }
    return;
  }

  database.insert(folders).values(folder).run();
  const movedFolders = mergePositions(
    currentFolders.map((row) => ({ ...row, position: row.sortIndex })),
    [{ ...folder, position: folder.sortIndex }],
    deletedAt,
  );
  for (const { id, position: sortIndex } of movedFolders) {
    database.update(folders).set({ sortIndex }).where(eq(folders.id, id)).run();
  }
}

function restoreFoldersAndSets(database: Database, entry: TrashEntry): void {
  const setRows = entry.contents.sets.filter((set) => shouldWriteSet(database, entry, set));
  for (const folder of entry.contents.folders) {
    const isRequired =
      entry.kind === 'folder' || setRows.some(({ folderId }) => folderId === folder.id);
    if (isRequired) restoreFolder(database, entry, folder);
  }
  for (const set of setRows) {
    database.insert(sets).values(set).onConflictDoUpdate({ target: sets.id, set }).run();
  }
}

function groupCardsBySet(contents: TrashContents): Map<string, TrashedCard[]> {
  const cardsBySetId = new Map<string, TrashedCard[]>(contents.sets.map(({ id }) => [id, []]));
  for (const card of contents.cards) cardsBySetId.get(card.setId)?.push(card);
  return cardsBySetId;
}

function restoreCards(database: Database, { contents, deletedAt }: TrashEntry): void {
  const srsStatesByCardId = new Map(contents.srsStates.map((state) => [state.cardId, state]));
  const insertCard = prepareInsert(database, cards);
  const insertSrsState = prepareInsert(database, srsStates);

  for (const [setId, restoredCards] of groupCardsBySet(contents)) {
    const currentCards = database
      .select({ id: cards.id, position: cards.position, createdAt: cards.createdAt })
      .from(cards)
      .where(eq(cards.setId, setId))
      .orderBy(cards.position)
      .all();
    for (const card of restoredCards) {
      insertCard({ ...card, searchText: buildCardSearchText(card) });
      const srsState = srsStatesByCardId.get(card.id);
      if (srsState) insertSrsState({ ...srsState, setId });
    }
    writeCardPositions(database, setId, mergePositions(currentCards, restoredCards, deletedAt));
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
  restoreCards(database, entry);
  deleteTrashEntry(transaction, entryId);
  return true;
}
