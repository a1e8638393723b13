import { beans, brewLogs, customRecipes, customTeas } from '@/db/schema/brew';

import { insertSampleBrews } from '../../../dev/sample-data/insert-sample-brews';
import { readBrewLogs, seedBrewLog } from '../../../test/builders/brew-builders';
import { exportFile, restoreContent } from '../../../test/support/backup-runtime';
import { startTestRuntime } from '../../../test/support/test-runtime';

async function restoreOnNewDevice(sourceRuntime) {
  const { bytes } = await exportFile(sourceRuntime);
  const runtime = await startTestRuntime({ isPro: true });
  await restoreContent(runtime, bytes);
  return runtime;
}

function readBrewTables({ database }) {
  return [beans, brewLogs, customRecipes, customTeas].map((table) =>
    database.select().from(table).orderBy(table.id).all(),
  );
}

test('restores every brew table unchanged', async () => {
  const sourceRuntime = await startTestRuntime({ isPro: true, seed: insertSampleBrews });

  const runtime = await restoreOnNewDevice(sourceRuntime);

  expect(readBrewTables(runtime)).toEqual(readBrewTables(sourceRuntime));
});

test('restores a version 1 log whose yield exceeds its water', async () => {
  const sourceRuntime = await startTestRuntime({
    seed: (transaction) => seedBrewLog(transaction, { yieldMl: 2000 }),
  });

  const runtime = await restoreOnNewDevice(sourceRuntime);

  expect(readBrewLogs(runtime)).toMatchObject([{ waterMl: 320, yieldMl: 2000 }]);
});
