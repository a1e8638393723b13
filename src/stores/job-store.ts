import { createStore, type StoreApi } from 'zustand/vanilla';

import type { ReportProgress } from '@/lib/jobs/report-progress';
import type { Services } from '@/services/services';

type JobOptions = { title: string; isCancellable?: boolean };

type JobResult<Value> =
  | { status: 'completed'; value: Value }
  | { status: 'cancelled' }
  | { status: 'failed'; error: unknown };

type JobState = {
  job: (Required<JobOptions> & { percent: number }) | null;
  /**
   * Runs `work` under the progress dialog. `work` must undo its own effects when it rejects. A job
   * that starts while another runs is cancelled at once. Never rejects.
   */
  runJob: <Value>(
    options: JobOptions,
    work: (reportProgress: ReportProgress) => Promise<Value>,
  ) => Promise<JobResult<Value>>;
  cancelJob: () => void;
};

/** The one runner of long jobs: large imports, export and restore. */
export type JobStore = StoreApi<JobState>;

export function createJobStore({ scheduler }: Pick<Services, 'scheduler'>): JobStore {
  let isCancelled = false;

  return createStore<JobState>((set, get) => ({
    job: null,

    async runJob({ title, isCancellable = true }, work) {
      if (get().job) return { status: 'cancelled' };
      isCancelled = false;

      async function reportProgress(fraction: number): Promise<void> {
        const percent = Math.floor(100 * fraction);
        if (percent !== get().job?.percent) set({ job: { title, isCancellable, percent } });
        await scheduler.yieldToInterface();
        if (isCancelled) throw new Error(`Job "${title}" was cancelled at ${percent}%`);
      }

      try {
        await reportProgress(0);
        return { status: 'completed', value: await work(reportProgress) };
      } catch (error) {
        return isCancelled ? { status: 'cancelled' } : { status: 'failed', error };
      } finally {
        set({ job: null });
      }
    },

    cancelJob() {
      if (get().job?.isCancellable) isCancelled = true;
    },
  }));
}
