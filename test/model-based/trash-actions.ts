import { sets } from '@/db/schema/library';
import { trashEntries } from '@/db/schema/trash';
import { moveCardsToTrash, moveFolderToTrash, moveSetToTrash } from '@/db/trash/move-to-trash';
import { purgeTrashEntries } from '@/db/trash/purge-trash';
import { restoreFromTrash } from '@/db/trash/restore-from-trash';
import { commitInBatches } from '@/stores/trash/commit-in-batches';

import { createCardAction, listRows, selectItem, selectSet } from './action-support';

/** Makes a small library take the same path as a large one. */
const BATCH_CARD_COUNT = 3;

function deleteTarget({ runtime, model }, moveToTrash, target, isDeletedCard) {
  const entryId = runtime.services.generateId();
  commitInBatches(runtime, {
    writeBatch: (transaction) =>
      moveToTrash(transaction, target, { entryId, maxCardCount: BATCH_CARD_COUNT }),
  });
  model.updateCards(model.listLibraryCards().filter(isDeletedCard), { trashEntryId: entryId });
}

/** Returns an action that applies `runAction` to one trash entry and its cards, if there is any. */
function createEntryAction(runAction) {
  return (context, { target }) => {
    const entry = selectItem(listRows(context, trashEntries), target);
    if (!entry) return;
    const entryCards = context.model.listCards(({ trashEntryId }) => trashEntryId === entry.id);
    runAction(context, entry.id, entryCards);
  };
}

export const TRASH_ACTIONS = {
  deleteCard: createCardAction((context, card) =>
    deleteTarget(context, moveCardsToTrash, [card.id], ({ id }) => id === card.id),
  ),

  deleteSet(context, { target }) {
    const { id } = selectSet(context, target);
    deleteTarget(context, moveSetToTrash, id, ({ setId }) => setId === id);
  },

  deleteFolder(context, { target }) {
    const { folderId } = selectSet(context, target);
    const folderSets = listRows(context, sets).filter((set) => set.folderId === folderId);
    const isInFolder = ({ setId }) => folderSets.some(({ id }) => id === setId);
    deleteTarget(context, moveFolderToTrash, folderId, isInFolder);
  },

  restoreEntry: createEntryAction(({ runtime, model }, entryId, entryCards) => {
    commitInBatches(runtime, {
      writeBatch: (transaction) => restoreFromTrash(transaction, entryId, BATCH_CARD_COUNT),
    });
    model.updateCards(entryCards, { trashEntryId: null });
  }),

  purgeEntry: createEntryAction(({ runtime, model }, entryId, entryCards) => {
    commitInBatches(runtime, {
      writeBatch: (transaction) => purgeTrashEntries(transaction, [entryId], BATCH_CARD_COUNT),
    });
    model.deleteCards(entryCards);
  }),
};
