import { countSets } from '@/db/library/sets';
import { brewLogs } from '@/db/schema/brew';

import { loadSampleData } from './load-sample-data';
import { startTestRuntime } from '../../test/support/test-runtime';

test('adds each set once when two loads overlap', async () => {
  const runtime = await startTestRuntime();

  await Promise.all([loadSampleData(runtime), loadSampleData(runtime)]);

  expect(countSets(runtime.database)).toBe(9);
});

test('stores the pictures of the sample cards', async () => {
  const runtime = await startTestRuntime();

  await loadSampleData(runtime);

  expect(await runtime.services.mediaStorage.listFileNames()).toEqual([
    'sample-cell.svg',
    'sample-ecg.svg',
  ]);
});

test('applies the sample settings without a restart', async () => {
  const runtime = await startTestRuntime();

  await loadSampleData(runtime);

  expect(runtime.settingsStore.getState().settings.focus.dailyGoalMin).toBe(100);
});

test('logs only brews that belong to a bag', async () => {
  const runtime = await startTestRuntime();

  await loadSampleData(runtime);

  const logs = runtime.database.select().from(brewLogs).all();
  expect(logs.map((log) => log.beanId)).toEqual(Array(6).fill(expect.any(String)));
});
