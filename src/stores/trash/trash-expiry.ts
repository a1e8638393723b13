import { purgeTrashEntries } from '@/db/trash/purge-trash';
import { restoreFromTrash } from '@/db/trash/restore-from-trash';
import { listRestoringEntryIds } from '@/db/trash/trash-entries';
import {
  hasOutdatedObservations,
  listPurgeableEntryIds,
  updateExpiryObservations,
} from '@/db/trash/trash-expiry';
import { i18n } from '@/i18n/i18n';
import type { CoreRuntime } from '@/stores/core-runtime';

import { commitInBatches } from './commit-in-batches';

/** Finishes each restore that was killed between two batches, so that its rest cannot expire. */
function resumeRestores(core: CoreRuntime): void {
  for (const entryId of listRestoringEntryIds(core.database)) {
    commitInBatches(core, {
      jobTitle: i18n.t('trash.jobs.restore'),
      writeBatch: (transaction, maxCardCount) =>
        restoreFromTrash(transaction, entryId, maxCardCount),
    });
  }
}

/** Purges each entry that is found expired on two separate days, at start-up and as time passes. */
export function startTrashExpiry(core: CoreRuntime): void {
  const { commit, database, lifecycle, services } = core;
  // A failed commit shows an error toast, so it is retried on the next launch, not each minute.
  let hasFailed = false;

  function observeExpiry(): void {
    if (hasFailed || !hasOutdatedObservations(database, services.clock.now())) return;
    hasFailed = !commit(updateExpiryObservations).isCommitted;
  }

  function purgeExpiredEntries(): void {
    if (hasFailed || listPurgeableEntryIds(database, services.clock.now()).length === 0) return;
    hasFailed = !commitInBatches(core, {
      // Each batch lists the entries again, because the user can restore one meanwhile.
      writeBatch: (transaction, maxCardCount) =>
        purgeTrashEntries(
          transaction,
          listPurgeableEntryIds(database, transaction.now),
          maxCardCount,
        ),
    }).isCommitted;
  }

  resumeRestores(core);
  for (const listener of [observeExpiry, purgeExpiredEntries]) {
    listener();
    lifecycle.onTimeChange(listener);
  }
}
