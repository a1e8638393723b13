import { useTranslation } from 'react-i18next';

import { purgeTrashEntries } from '@/db/trash/purge-trash';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { commitInBatches } from '@/stores/trash/commit-in-batches';

/** Returns a function that permanently deletes the entries `entryIds`. */
export function usePurgeTrash(): (entryIds: string[]) => void {
  const { t } = useTranslation();
  const runtime = useRuntime();

  return (entryIds) =>
    commitInBatches(runtime, {
      jobTitle: t('trash.jobs.delete'),
      writeBatch: (transaction, maxCardCount) =>
        purgeTrashEntries(transaction, entryIds, maxCardCount),
    });
}
