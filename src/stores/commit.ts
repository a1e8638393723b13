import { incrementCommitCount } from '@/db/backup/data-version';
import type { Database, Transaction } from '@/db/database';
import { isCorruptionError } from '@/db/is-database-intact';
import { CardLimitError } from '@/db/pro/card-limit-error';
import { wrapInTransaction } from '@/db/sql/wrap-in-transaction';
import { i18n } from '@/i18n/i18n';
import type { Steps } from '@/lib/jobs/steps';
import type { Services } from '@/services/services';

import type { Toast } from './toast-store';

type CommitFailure = { isCommitted: false; cause: 'cardLimit' | 'writeFailed' };

export type CommitResult<Value> = { isCommitted: true; value: Value } | CommitFailure;

export type SteppedWrite<Value> = (transaction: Transaction) => Steps<Value>;

/** A transaction that stays open between the steps of its write. A kill rolls it back. */
export type OpenCommit<Value> = {
  completedFraction: number;
  /** `null` until the transaction has been committed or rolled back. */
  result: CommitResult<Value> | null;
  /** Does nothing once there is a `result`. */
  runStep: () => void;
  /** Runs every remaining step at once. */
  finish: () => void;
  rollBack: () => void;
};

export type Committer = {
  /**
   * Runs the synchronous `write` in one transaction and refreshes the focused screen. A failure
   * rolls everything back. `writeFailed` shows an error toast unless `isSilent`, or the recovery
   * screen if the database is damaged; the caller presents `cardLimit`.
   */
  commit: <Value>(
    write: (transaction: Transaction) => Value,
    options?: { isSilent: boolean },
  ) => CommitResult<Value>;
  /**
   * Like `commit`, for a write whose steps the caller runs. The connection has one transaction at
   * a time, so any later commit first finishes this one.
   */
  startCommit: <Value>(write: SteppedWrite<Value>) => OpenCommit<Value>;
  getOpenCommit: () => OpenCommit<unknown> | null;
};

type Dependencies = {
  services: Pick<Services, 'clock' | 'generateId' | 'logError'>;
  database: Database;
  isProActive: () => boolean;
  refreshQueries: () => void;
  showToast: (toast: Toast) => void;
  reportDatabaseDamage: () => void;
};

export function createCommitter({
  services: { clock, generateId, logError },
  database,
  isProActive,
  refreshQueries,
  showToast,
  reportDatabaseDamage,
}: Dependencies): Committer {
  let currentCommit: OpenCommit<unknown> | null = null;

  /** Must run first in each SQLite transaction. */
  function prepareTransaction(): Transaction {
    const transaction = { database, now: clock.now(), isPro: isProActive(), generateId };
    // Starting with a write also makes SQLite wait for a restore's lock instead of failing.
    incrementCommitCount(transaction);
    return transaction;
  }

  function reportFailure(error: unknown, isSilent: boolean = false): CommitFailure {
    if (error instanceof CardLimitError) return { isCommitted: false, cause: 'cardLimit' };
    logError(error);
    if (isCorruptionError(error)) reportDatabaseDamage();
    else if (!isSilent) showToast({ message: i18n.t('common.saveFailed'), tone: 'error' });
    return { isCommitted: false, cause: 'writeFailed' };
  }

  function* runWrite<Value>(write: SteppedWrite<Value>): Steps<Value> {
    return yield* write(prepareTransaction());
  }

  function startCommit<Value>(write: SteppedWrite<Value>): OpenCommit<Value> {
    currentCommit?.finish();
    const steps: Iterator<number, Value> = wrapInTransaction(database, runWrite(write));

    /** Refreshes after a rollback too, because a query between two steps sees uncommitted rows. */
    function endCommit(result: CommitResult<Value>): void {
      currentCommit = null;
      openCommit.result = result;
      refreshQueries();
    }

    const openCommit: OpenCommit<Value> = {
      completedFraction: 0,
      result: null,
      runStep() {
        if (openCommit.result) return;
        let step;
        try {
          step = steps.next();
        } catch (error) {
          // Reporting damage disposes the runtime, which would roll back a second time.
          currentCommit = null;
          return endCommit(reportFailure(error));
        }
        if (step.done) endCommit({ isCommitted: true, value: step.value });
        else openCommit.completedFraction = step.value;
      },
      finish() {
        while (!openCommit.result) openCommit.runStep();
      },
      rollBack() {
        steps.return?.();
        endCommit({ isCommitted: false, cause: 'writeFailed' });
      },
    };
    currentCommit = openCommit;
    return openCommit;
  }

  return {
    commit(write, options) {
      currentCommit?.finish();
      let value;
      try {
        value = database.transaction(() => write(prepareTransaction()));
      } catch (error) {
        return reportFailure(error, options?.isSilent);
      }
      refreshQueries();
      return { isCommitted: true, value };
    },
    startCommit,
    getOpenCommit: () => currentCommit,
  };
}
