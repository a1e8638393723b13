import { createJobStore } from './job-store';
import { createTestServices } from '../../test/support/test-services';

let jobStore;

beforeEach(() => {
  jobStore = createJobStore(createTestServices());
});

function runJob(work, options = {}) {
  return jobStore.getState().runJob({ title: 'Importing', ...options }, work);
}

async function cancelMidway(reportProgress) {
  jobStore.getState().cancelJob();
  await reportProgress(0.5);
}

test('publishes the reported progress', async () => {
  const { value } = await runJob(async (reportProgress) => {
    await reportProgress(0.428);
    return jobStore.getState().job.percent;
  });

  expect(value).toBe(42);
});

test('stops a cancelled job at its next report', async () => {
  expect(await runJob(cancelMidway)).toEqual({ status: 'cancelled' });
});

test('completes a job that is not cancellable', async () => {
  expect((await runJob(cancelMidway, { isCancellable: false })).status).toBe('completed');
});

test('refuses a second job while one runs', async () => {
  const results = await Promise.all([runJob(async () => 1), runJob(async () => 2)]);

  expect(results).toEqual([{ status: 'completed', value: 1 }, { status: 'cancelled' }]);
});

test('closes the dialog after a failure', async () => {
  await runJob(() => Promise.reject(new Error('ENOSPC')));

  expect(jobStore.getState().job).toBeNull();
});
