import { useTranslation } from 'react-i18next';

import type { Transaction } from '@/db/database';
import { moveCardsToTrash, moveFolderToTrash, moveSetToTrash } from '@/db/trash/move-to-trash';
import type { TrashEntry } from '@/db/trash/trash-entries';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { useRestoreFromTrash } from './use-restore-from-trash';

/** Each action commits, shows a toast with Undo, and returns whether it deleted anything. */
type TrashActions = {
  trashFolder: (folderId: string) => boolean;
  trashSet: (setId: string) => boolean;
  trashCards: (cardIds: string[]) => boolean;
};

export function useTrashActions(): TrashActions {
  const { t } = useTranslation();
  const { commit, showToast } = useRuntime();
  const restoreEntry = useRestoreFromTrash(() =>
    showToast({ message: t('trash.undoOverLimit'), tone: 'error' }),
  );

  function commitWithUndo(moveToTrash: (transaction: Transaction) => TrashEntry | null): boolean {
    const result = commit(moveToTrash);
    if (!result.isCommitted || !result.value) return false;
    const entry = result.value;
    showToast({
      message: t(`trash.deleted.${entry.kind}`, { count: entry.cardCount }),
      action: { label: t('common.undo'), onPress: () => restoreEntry(entry) },
    });
    return true;
  }

  return {
    trashFolder: (folderId) =>
      commitWithUndo((transaction) => moveFolderToTrash(transaction, folderId)),
    trashSet: (setId) => commitWithUndo((transaction) => moveSetToTrash(transaction, setId)),
    trashCards: (cardIds) =>
      commitWithUndo((transaction) => moveCardsToTrash(transaction, cardIds)),
  };
}
