import type { Transaction } from '@/db/database';
import type { BatchResult } from '@/db/trash/trash-entries';
import type { ReportProgress } from '@/lib/jobs/report-progress';

import type { CommitResult } from '../commit';
import type { CoreRuntime } from '../core-runtime';

/** Batches start small, so that the progress dialog is drawn before a long one blocks. */
const FIRST_BATCH_CARD_COUNT = 250;
/** Each commit rewrites most pages of the identifier indexes, so many small ones are slow. */
const BATCH_GROWTH_FACTOR = 4;
const MAX_BATCH_FRACTION = 1 / 5;

type BatchedWrite<Result> = {
  /** The title of the progress dialog. Without one, the later batches show nothing. */
  jobTitle?: string;
  /** Must leave valid data, since the app can be killed after any batch. `null` means no work. */
  writeBatch: (transaction: Transaction, maxCardCount: number) => Result | null;
  onComplete?: (lastResult: Result) => void;
};

/**
 * Commits the first batch at once and returns its result, so that an ordinary action stays
 * synchronous. Any further batches follow as a job, which ends at the first failed commit.
 */
export function commitInBatches<Result extends BatchResult>(
  { commit, jobStore, services }: CoreRuntime,
  { jobTitle, writeBatch, onComplete }: BatchedWrite<Result>,
): CommitResult<Result | null> {
  let remainingCardCount = 0;

  function commitBatch(maxCardCount: number): CommitResult<Result | null> {
    const result = commit((transaction) => writeBatch(transaction, maxCardCount));
    const batch = result.isCommitted ? result.value : null;
    remainingCardCount = batch?.remainingCardCount ?? 0;
    if (batch?.remainingCardCount === 0) onComplete?.(batch);
    return result;
  }

  async function commitRemainingBatches(reportProgress: ReportProgress): Promise<void> {
    const totalCardCount = FIRST_BATCH_CARD_COUNT + remainingCardCount;
    const maxBatchCardCount = Math.max(
      FIRST_BATCH_CARD_COUNT,
      Math.ceil(totalCardCount * MAX_BATCH_FRACTION),
    );
    let batchCardCount = FIRST_BATCH_CARD_COUNT;
    while (remainingCardCount > 0) {
      await reportProgress(1 - remainingCardCount / totalCardCount);
      batchCardCount = Math.min(batchCardCount * BATCH_GROWTH_FACTOR, maxBatchCardCount);
      commitBatch(batchCardCount);
    }
  }

  const firstResult = commitBatch(FIRST_BATCH_CARD_COUNT);
  if (remainingCardCount === 0) return firstResult;

  const { job, runJob } = jobStore.getState();
  if (jobTitle && !job)
    void runJob({ title: jobTitle, isCancellable: false }, commitRemainingBatches);
  else void commitRemainingBatches(services.scheduler.yieldToInterface);
  return firstResult;
}
