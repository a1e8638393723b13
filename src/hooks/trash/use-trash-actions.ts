import { useTranslation } from 'react-i18next';

import type { Transaction } from '@/db/database';
import {
  moveCardsToTrash,
  moveFolderToTrash,
  moveSetToTrash,
  type MoveOptions,
  type MoveResult,
} from '@/db/trash/move-to-trash';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { commitInBatches } from '@/stores/trash/commit-in-batches';

import { useRestoreFromTrash } from './use-restore-from-trash';

/**
 * Each action commits, shows a toast with Undo, and returns whether it deleted anything. A large
 * deletion returns after its first batch and continues under the progress dialog.
 */
type TrashActions = {
  trashFolder: (folderId: string) => boolean;
  trashSet: (setId: string) => boolean;
  trashCards: (cardIds: string[]) => boolean;
};

export function useTrashActions(): TrashActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { services, showToast } = runtime;
  const restoreEntry = useRestoreFromTrash(() =>
    showToast({ message: t('trash.undoOverLimit'), tone: 'error' }),
  );

  function commitWithUndo<Target>(
    moveToTrash: (
      transaction: Transaction,
      target: Target,
      options: MoveOptions,
    ) => MoveResult | null,
    target: Target,
  ): boolean {
    const entryId = services.generateId();
    const result = commitInBatches(runtime, {
      jobTitle: t('trash.jobs.delete'),
      writeBatch: (transaction, maxCardCount) =>
        moveToTrash(transaction, target, { entryId, maxCardCount }),
      onComplete: (entry) =>
        showToast({
          message: t(`trash.deleted.${entry.kind}`, { count: entry.cardCount }),
          action: { label: t('common.undo'), onPress: () => restoreEntry(entry) },
        }),
    });
    return result.isCommitted && result.value !== null;
  }

  return {
    trashFolder: (folderId) => commitWithUndo(moveFolderToTrash, folderId),
    trashSet: (setId) => commitWithUndo(moveSetToTrash, setId),
    trashCards: (cardIds) => commitWithUndo(moveCardsToTrash, cardIds),
  };
}
