import { purgeTrashEntriesInSteps } from '@/db/trash/purge-trash';
import { restoreFromTrashInSteps } from '@/db/trash/restore-from-trash';
import { listRestoringEntryIds } from '@/db/trash/trash-entries';
import {
  hasOutdatedObservations,
  listPurgeableEntryIds,
  updateExpiryObservations,
} from '@/db/trash/trash-expiry';
import { i18n } from '@/i18n/i18n';
import { commitInSteps } from '@/stores/commit-in-steps';
import type { CoreRuntime } from '@/stores/core-runtime';

/** Format version 2 can hold a partly restored entry, from a release that committed each batch. */
function finishPartialRestores(core: CoreRuntime): void {
  for (const entryId of listRestoringEntryIds(core.database)) {
    commitInSteps(core, {
      jobTitle: i18n.t('trash.jobs.restore'),
      write: (transaction) => restoreFromTrashInSteps(transaction, entryId),
    });
  }
}

/** Purges each entry that is found expired on two separate days, at start-up and as time passes. */
export function startTrashExpiry(core: CoreRuntime): void {
  const { commit, database, jobStore, lifecycle, services } = core;
  // A failed commit shows an error toast, so it is retried on the next launch, not each minute.
  let hasFailed = false;
  const canWrite = (): boolean => !hasFailed && jobStore.getState().job === null;

  function observeExpiry(): void {
    if (!canWrite() || !hasOutdatedObservations(database, services.clock.now())) return;
    hasFailed = !commit(updateExpiryObservations).isCommitted;
  }

  function purgeExpiredEntries(): void {
    if (!canWrite()) return;
    const entryIds = listPurgeableEntryIds(database, services.clock.now());
    if (entryIds.length === 0) return;
    commitInSteps(core, {
      jobTitle: i18n.t('trash.jobs.purgeExpired'),
      write: (transaction) => purgeTrashEntriesInSteps(transaction, entryIds),
      onEnd({ isCommitted }) {
        hasFailed = !isCommitted;
      },
    });
  }

  finishPartialRestores(core);
  for (const listener of [observeExpiry, purgeExpiredEntries]) {
    listener();
    lifecycle.onTimeChange(listener);
  }
}
