import type { ReportProgress } from '@/lib/jobs/report-progress';

import type { CommitResult, OpenCommit, SteppedWrite } from './commit';
import type { CoreRuntime } from './core-runtime';

/** A write that ends within this time shows no dialog, which would only flash. */
const DIALOG_DELAY_MS = 30;

type Options<Value> = {
  /** The title of the progress dialog. */
  jobTitle: string;
  write: SteppedWrite<Value>;
  onEnd?: (result: CommitResult<Value>) => void;
};

/** Runs the remaining steps of `openCommit` in a job. Cancelling the job rolls back and rejects. */
export async function continueCommit<Value>(
  openCommit: OpenCommit<Value>,
  reportProgress: ReportProgress,
): Promise<CommitResult<Value>> {
  while (!openCommit.result) {
    await reportProgress(openCommit.completedFraction).catch((error: unknown) => {
      // Another commit can have finished this one during the pause, and then Cancel is too late.
      if (openCommit.result) return;
      openCommit.rollBack();
      throw error;
    });
    openCommit.runStep();
  }
  return openCommit.result;
}

/**
 * Commits a `write` of any size, all or nothing. A short one has ended on return, and a long one
 * continues under the progress dialog. Returns `false` if it has already failed.
 */
export function commitInSteps<Value>(
  { startCommit, jobStore, services: { clock, logError } }: CoreRuntime,
  { jobTitle, write, onEnd }: Options<Value>,
): boolean {
  const openCommit = startCommit(write);
  const dialogDueAt = clock.now() + DIALOG_DELAY_MS;
  // The dialog shows one job, so a write that starts during another does not pause.
  const { job, runJob } = jobStore.getState();
  do openCommit.runStep();
  while (!openCommit.result && (job !== null || clock.now() < dialogDueAt));

  if (openCommit.result) {
    onEnd?.(openCommit.result);
    return openCommit.result.isCommitted;
  }
  void runJob({ title: jobTitle, isCancellable: false }, (reportProgress) =>
    continueCommit(openCommit, reportProgress),
  ).then((jobResult) => {
    if (jobResult.status === 'completed') onEnd?.(jobResult.value);
    if (jobResult.status === 'failed') logError(jobResult.error);
  });
  return true;
}
