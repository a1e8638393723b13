import { writeRunningTimer } from '@/db/timers/running-timers';

import { exportBackup } from './export-backup';
import { seedEveryTable } from '../../../test/builders/backup-builders';
import { startTestRuntime } from '../../../test/support/test-runtime';

async function exportSeededData() {
  const runtime = await startTestRuntime({ seed: seedEveryTable });
  runtime.commit((transaction) => writeRunningTimer(transaction, 'tea', { teaId: 'oolong' }));
  await exportBackup(runtime);
  return runtime.services.files.sharedFiles[0];
}

test('shares a JSON file named after the day', async () => {
  expect(await exportSeededData()).toMatchObject({
    name: 'nuthatch-backup-2027-03-01.json',
    mimeType: 'application/json',
  });
});

test.each([
  ['cards', 'searchText'],
  ['srsStates', 'setId'],
  ['trashEntries', 'cardCount'],
])('omits the derived column %s.%s', async (tableName, columnName) => {
  const { text } = await exportSeededData();

  expect(JSON.parse(text)[tableName][0]).not.toHaveProperty(columnName);
});

test('omits running timers', async () => {
  const { text } = await exportSeededData();

  expect(text).not.toContain('oolong');
});
