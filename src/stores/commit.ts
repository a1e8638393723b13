import { incrementCommitCount } from '@/db/backup/data-version';
import type { Database, Transaction } from '@/db/database';
import { isCorruptionError } from '@/db/is-database-intact';
import { CardLimitError } from '@/db/pro/card-limit-error';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';

import type { EntitlementStore } from './pro/entitlement-store';
import type { RevisionStore } from './revision-store';
import type { Toast } from './toast-store';

export type CommitResult<Value> =
  { isCommitted: true; value: Value } | { isCommitted: false; cause: 'cardLimit' | 'writeFailed' };

/**
 * Runs the synchronous `write` in one transaction and refreshes the focused screen. A failure rolls
 * everything back. `writeFailed` shows an error toast, or the recovery screen if the database is
 * damaged; the caller presents `cardLimit`.
 */
export type Commit = <Value>(write: (transaction: Transaction) => Value) => CommitResult<Value>;

type Dependencies = {
  services: Services;
  database: Database;
  entitlementStore: EntitlementStore;
  revisionStore: RevisionStore;
  showToast: (toast: Toast) => void;
  reportDatabaseDamage: () => void;
};

export function createCommit({
  services,
  database,
  entitlementStore,
  revisionStore,
  showToast,
  reportDatabaseDamage,
}: Dependencies): Commit {
  return <Value>(write: (transaction: Transaction) => Value): CommitResult<Value> => {
    const { clock, generateId, logError } = services;
    const { isPro } = entitlementStore.getState();
    const transaction = { database, now: clock.now(), isPro, generateId };
    let value: Value;
    try {
      value = database.transaction(() => {
        // Starting with a write also makes SQLite wait for a restore's lock instead of failing.
        incrementCommitCount(transaction);
        return write(transaction);
      });
    } catch (error) {
      if (error instanceof CardLimitError) return { isCommitted: false, cause: 'cardLimit' };
      logError(error);
      if (isCorruptionError(error)) reportDatabaseDamage();
      else showToast({ message: i18n.t('common.saveFailed'), tone: 'error' });
      return { isCommitted: false, cause: 'writeFailed' };
    }
    revisionStore.getState().incrementRevision();
    return { isCommitted: true, value };
  };
}
