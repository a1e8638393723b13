import { useTranslation } from 'react-i18next';

import { restoreFromTrash } from '@/db/trash/restore-from-trash';
import type { TrashEntry } from '@/db/trash/trash-entries';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { commitInBatches } from '@/stores/trash/commit-in-batches';

/** Returns a function that restores `entry`, or calls `onCardLimit` if the free limit blocks it. */
export function useRestoreFromTrash(
  onCardLimit: (entry: TrashEntry) => void,
): (entry: TrashEntry) => void {
  const { t } = useTranslation();
  const runtime = useRuntime();

  return (entry) => {
    const result = commitInBatches(runtime, {
      jobTitle: t('trash.jobs.restore'),
      writeBatch: (transaction, maxCardCount) =>
        restoreFromTrash(transaction, entry.id, maxCardCount),
      onComplete: () =>
        runtime.showToast({
          message: t(`trash.restored.${entry.kind}`, { count: entry.cardCount }),
          tone: 'success',
        }),
    });
    if (!result.isCommitted && result.cause === 'cardLimit') onCardLimit(entry);
  };
}
