import type { Database, Transaction } from '@/db/database';
import { CardLimitError } from '@/db/pro/card-limit-error';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';

import type { EntitlementStore } from './pro/entitlement-store';
import type { RevisionStore } from './revision-store';
import type { Toast } from './toast-store';

type CommitResult<Value> =
  { isCommitted: true; value: Value } | { isCommitted: false; cause: 'cardLimit' | 'writeFailed' };

/**
 * Runs the synchronous `write` in one transaction and refreshes the focused screen. A failure rolls
 * everything back. `writeFailed` shows an error toast; the caller presents `cardLimit`.
 */
export type Commit = <Value>(write: (transaction: Transaction) => Value) => CommitResult<Value>;

type Dependencies = {
  services: Services;
  database: Database;
  entitlementStore: EntitlementStore;
  revisionStore: RevisionStore;
  showToast: (toast: Toast) => void;
};

export function createCommit({
  services,
  database,
  entitlementStore,
  revisionStore,
  showToast,
}: Dependencies): Commit {
  return <Value>(write: (transaction: Transaction) => Value): CommitResult<Value> => {
    const { clock, generateId, logError } = services;
    const { isPro } = entitlementStore.getState();
    let value: Value;
    try {
      value = database.transaction(() => write({ database, now: clock.now(), isPro, generateId }));
    } catch (error) {
      if (error instanceof CardLimitError) return { isCommitted: false, cause: 'cardLimit' };
      logError(error);
      showToast({ message: i18n.t('common.saveFailed'), tone: 'error' });
      return { isCommitted: false, cause: 'writeFailed' };
    }
    revisionStore.getState().incrementRevision();
    return { isCommitted: true, value };
  };
}
