import { useTranslation } from 'react-i18next';

import { restoreFromTrashInSteps } from '@/db/trash/restore-from-trash';
import type { TrashEntry } from '@/db/trash/trash-entries';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { commitInSteps } from '@/stores/commit-in-steps';

/** Returns a function that restores `entry`, or calls `onCardLimit` if the free limit blocks it. */
export function useRestoreFromTrash(
  onCardLimit: (entry: TrashEntry) => void,
): (entry: TrashEntry) => void {
  const { t } = useTranslation();
  const runtime = useRuntime();

  return (entry) =>
    commitInSteps(runtime, {
      jobTitle: t('trash.jobs.restore'),
      write: (transaction) => restoreFromTrashInSteps(transaction, entry.id),
      onEnd(result) {
        if (result.isCommitted) {
          const message = t(`trash.restored.${entry.kind}`, { count: entry.cardCount });
          runtime.showToast({ message, tone: 'success' });
        } else if (result.cause === 'cardLimit') {
          onCardLimit(entry);
        }
      },
    });
}
