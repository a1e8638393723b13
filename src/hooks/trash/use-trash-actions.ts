import { useTranslation } from 'react-i18next';

import {
  moveCardsToTrashInSteps,
  moveFolderToTrashInSteps,
  moveSetToTrashInSteps,
} from '@/db/trash/move-to-trash';
import type { TrashEntry } from '@/db/trash/trash-entries';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import type { SteppedWrite } from '@/stores/commit';
import { commitInSteps } from '@/stores/commit-in-steps';

import { useRestoreFromTrash } from './use-restore-from-trash';

/**
 * Each action commits and shows a toast with Undo, or returns `false` if it fails at once. A large
 * deletion continues under the progress dialog.
 */
type TrashActions = {
  trashFolder: (folderId: string) => boolean;
  trashSet: (setId: string) => boolean;
  trashCards: (cardIds: string[]) => boolean;
};

export function useTrashActions(): TrashActions {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { showToast } = runtime;
  const restoreEntry = useRestoreFromTrash(() =>
    showToast({ message: t('trash.undoOverLimit'), tone: 'error' }),
  );

  function offerUndo(entry: TrashEntry): void {
    showToast({
      message: t(`trash.deleted.${entry.kind}`, { count: entry.cardCount }),
      action: { label: t('common.undo'), onPress: () => restoreEntry(entry) },
    });
  }

  function commitWithUndo(write: SteppedWrite<TrashEntry | null>): boolean {
    return commitInSteps(runtime, {
      jobTitle: t('trash.jobs.delete'),
      write,
      onEnd(result) {
        if (result.isCommitted && result.value) offerUndo(result.value);
      },
    });
  }

  return {
    trashFolder: (folderId) =>
      commitWithUndo((transaction) => moveFolderToTrashInSteps(transaction, folderId)),
    trashSet: (setId) => commitWithUndo((transaction) => moveSetToTrashInSteps(transaction, setId)),
    trashCards: (cardIds) =>
      commitWithUndo((transaction) => moveCardsToTrashInSteps(transaction, cardIds)),
  };
}
