import { sets } from '@/db/schema/library';
import { trashEntries } from '@/db/schema/trash';
import {
  moveCardsToTrashInSteps,
  moveFolderToTrashInSteps,
  moveSetToTrashInSteps,
} from '@/db/trash/move-to-trash';
import { purgeTrashEntriesInSteps } from '@/db/trash/purge-trash';
import { restoreFromTrashInSteps } from '@/db/trash/restore-from-trash';
import { commitInSteps } from '@/stores/commit-in-steps';

import { createCardAction, listRows, selectItem, selectSet } from './action-support';

/** Resolves to the value that `write` returns. */
function commitWrite(runtime, write) {
  return new Promise((resolve) =>
    commitInSteps(runtime, { jobTitle: 'Working', write, onEnd: ({ value }) => resolve(value) }),
  );
}

async function deleteTarget({ runtime, model }, moveToTrash, target, isDeletedCard) {
  const entry = await commitWrite(runtime, (transaction) => moveToTrash(transaction, target));
  model.updateCards(model.listLibraryCards().filter(isDeletedCard), { trashEntryId: entry.id });
}

/** Returns an action that applies `runAction` to one trash entry and its cards, if there is any. */
function createEntryAction(runAction) {
  return (context, { target }) => {
    const entry = selectItem(listRows(context, trashEntries), target);
    if (!entry) return;
    const entryCards = context.model.listCards(({ trashEntryId }) => trashEntryId === entry.id);
    return runAction(context, entry.id, entryCards);
  };
}

export const TRASH_ACTIONS = {
  deleteCard: createCardAction((context, card) =>
    deleteTarget(context, moveCardsToTrashInSteps, [card.id], ({ id }) => id === card.id),
  ),

  deleteSet(context, { target }) {
    const { id } = selectSet(context, target);
    return deleteTarget(context, moveSetToTrashInSteps, id, ({ setId }) => setId === id);
  },

  deleteFolder(context, { target }) {
    const { folderId } = selectSet(context, target);
    const folderSets = listRows(context, sets).filter((set) => set.folderId === folderId);
    const isInFolder = ({ setId }) => folderSets.some(({ id }) => id === setId);
    return deleteTarget(context, moveFolderToTrashInSteps, folderId, isInFolder);
  },

  restoreEntry: createEntryAction(async ({ runtime, model }, entryId, entryCards) => {
    await commitWrite(runtime, (transaction) => restoreFromTrashInSteps(transaction, entryId));
    model.updateCards(entryCards, { trashEntryId: null });
  }),

  purgeEntry: createEntryAction(async ({ runtime, model }, entryId, entryCards) => {
    await commitWrite(runtime, (transaction) => purgeTrashEntriesInSteps(transaction, [entryId]));
    model.deleteCards(entryCards);
  }),
};
