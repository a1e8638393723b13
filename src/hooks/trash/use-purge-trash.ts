import { useTranslation } from 'react-i18next';

import { purgeTrashEntriesInSteps } from '@/db/trash/purge-trash';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { commitInSteps } from '@/stores/commit-in-steps';

/** Returns a function that permanently deletes the entries `entryIds`. */
export function usePurgeTrash(): (entryIds: string[]) => void {
  const { t } = useTranslation();
  const runtime = useRuntime();

  return (entryIds) => {
    // The toast of a recent deletion must not offer Undo for a purged entry.
    runtime.toastStore.getState().dismissToast();
    commitInSteps(runtime, {
      jobTitle: t('trash.jobs.delete'),
      write: (transaction) => purgeTrashEntriesInSteps(transaction, entryIds),
    });
  };
}
