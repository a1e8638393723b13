import { countAllCards } from '@/db/cards/cards';

import { recoverDatabase, resetDatabase } from './backup/recover-database';
import { createLaunchStore } from './launch-store';
import {
  commitSql,
  damageTable,
  overwriteDatabase,
  seedFiveCards,
  stageContent,
  storeVersion1Backup,
} from '../../test/support/backup-runtime';
import { flushPromises, prepareDevice } from '../../test/support/test-runtime';
import { createTestServices } from '../../test/support/test-services';

let services;
let launchStore;
let runtime;

async function launchOn(deviceServices) {
  const store = createLaunchStore(deviceServices);
  await store.getState().launchApp();
  await flushPromises();
  return store;
}

async function relaunchApp() {
  await launchStore.getState().launchApp();
  return launchStore.getState();
}

beforeEach(async () => {
  ({ services } = await prepareDevice({ seed: seedFiveCards }));
  jest.useFakeTimers();
  launchStore = await launchOn(services);
  ({ runtime } = launchStore.getState());
});

test('starts on a new install', async () => {
  expect((await launchOn(createTestServices())).getState().hasFailed).toBe(false);
});

describe.each([
  ['a write hits a damaged page', () => commitSql(runtime, `update sound_mixes set name = 'Rain'`)],
  ['a check finds a damaged page', () => launchStore.getState().checkDatabase()],
])('when %s', (_, detectDamage) => {
  beforeEach(() => damageTable(runtime, 'sound_mixes'));

  test('offers recovery', async () => {
    await detectDamage();

    expect(launchStore.getState()).toMatchObject({ runtime: null, hasFailed: true });
  });

  test('disposes of the runtime', async () => {
    const onDispose = jest.fn();
    runtime.lifecycle.onDispose(onDispose);

    await detectDamage();

    expect(onDispose).toHaveBeenCalledTimes(1);
  });

  test('shows no advice about storage', async () => {
    await detectDamage();

    expect(runtime.toastStore.getState().toast).toBeNull();
  });
});

test('keeps running when a write fails on a full disk', () => {
  services.databaseFile.failWrites();

  commitSql(runtime, 'delete from cards');

  expect(launchStore.getState().hasFailed).toBe(false);
});

test('keeps running when a check finds no damage', async () => {
  await launchStore.getState().checkDatabase();

  expect(launchStore.getState().hasFailed).toBe(false);
});

test('offers recovery when the file is 0 bytes', async () => {
  await overwriteDatabase(services, new Uint8Array());

  expect((await relaunchApp()).hasFailed).toBe(true);
});

test('offers it again on the launch after that', async () => {
  await overwriteDatabase(services, new Uint8Array());
  await relaunchApp();

  expect((await relaunchApp()).hasFailed).toBe(true);
});

test('offers recovery when only backups of version 1 remain', async () => {
  const upgradedServices = createTestServices();
  await storeVersion1Backup(upgradedServices);

  expect((await launchOn(upgradedServices)).getState().hasFailed).toBe(true);
});

test('offers recovery again after the app is killed during one', async () => {
  services.databaseFile.replaceWith.mockReturnValueOnce(new Promise(() => {}));
  void recoverDatabase(services, await stageContent(services));
  await flushPromises();

  expect((await relaunchApp()).hasFailed).toBe(true);
});

test('starts with the data of a completed recovery', async () => {
  await recoverDatabase(services, await stageContent(services));

  expect(countAllCards((await relaunchApp()).runtime.database)).toBe(3);
});

test('starts empty after a reset', async () => {
  await resetDatabase(services);

  expect(countAllCards((await relaunchApp()).runtime.database)).toBe(0);
});
