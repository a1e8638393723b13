import { startMaintenance } from './maintenance';
import { startRuntime } from './runtime';
import { damageTable } from '../../test/support/backup-runtime';
import { flushPromises, prepareDevice } from '../../test/support/test-runtime';

let runtime;
let onDatabaseDamage;

beforeEach(async () => {
  const { services } = await prepareDevice();
  jest.useFakeTimers();
  onDatabaseDamage = jest.fn();
  runtime = await startRuntime(services, onDatabaseDamage);
});

test('keeps an unreferenced file that was stored between two calls', async () => {
  const { mediaStorage } = runtime.services;
  startMaintenance(runtime);
  await flushPromises();
  await mediaStorage.writeFile('a.jpg', Uint8Array.of(1));

  startMaintenance(runtime);
  await flushPromises();

  expect(await mediaStorage.listFileNames()).toEqual(['a.jpg']);
});

test('reports a damaged trash table', async () => {
  await damageTable(runtime, 'trash_entries');

  startMaintenance(runtime);

  expect(onDatabaseDamage).toHaveBeenCalledTimes(1);
});
