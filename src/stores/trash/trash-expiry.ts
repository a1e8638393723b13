import { deleteExpiredTrashEntries, hasExpiredTrashEntries } from '@/db/trash/trash-entries';
import type { CoreRuntime } from '@/stores/core-runtime';

/** Deletes expired trash entries at start-up and as time passes. */
export function startTrashExpiry({ commit, database, lifecycle, services }: CoreRuntime): void {
  // A failed commit shows an error toast, so it is retried on the next launch, not each minute.
  let hasFailed = false;

  function deleteExpiredEntries(): void {
    if (hasFailed || !hasExpiredTrashEntries(database, services.clock.now())) return;
    hasFailed = !commit(deleteExpiredTrashEntries).isCommitted;
  }

  deleteExpiredEntries();
  lifecycle.onTimeChange(deleteExpiredEntries);
}
