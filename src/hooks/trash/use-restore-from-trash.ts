import { useTranslation } from 'react-i18next';

import { restoreFromTrash } from '@/db/trash/restore-from-trash';
import type { TrashEntry } from '@/db/trash/trash-entries';
import { useRuntime } from '@/hooks/runtime/use-runtime';

/** Returns a function that restores `entry`, or calls `onCardLimit` if the free limit blocks it. */
export function useRestoreFromTrash(
  onCardLimit: (entry: TrashEntry) => void,
): (entry: TrashEntry) => void {
  const { t } = useTranslation();
  const { commit, showToast } = useRuntime();

  return (entry) => {
    const result = commit((transaction) => restoreFromTrash(transaction, entry.id));
    if (!result.isCommitted) {
      if (result.cause === 'cardLimit') onCardLimit(entry);
    } else if (result.value) {
      showToast({
        message: t(`trash.restored.${entry.kind}`, { count: entry.cardCount }),
        tone: 'success',
      });
    }
  };
}
