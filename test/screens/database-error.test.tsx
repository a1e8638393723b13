import { screen } from '@testing-library/react-native';
import { sql } from 'drizzle-orm';

import { countAllCards } from '@/db/cards/cards';

import {
  finishTask,
  pickBackupFile,
  runTask,
  storeAutomaticBackup,
} from '../actions/backup-actions';
import { doublePressControl, pressControl } from '../actions/user-actions';
import { seedSet } from '../builders/library-builders';
import { renderOnDevice } from '../support/render-app';
import { prepareDevice } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

// Without the native module's initial metrics, `SafeAreaProvider` renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

const PAGE_SIZE_BYTES = 4096;

async function renderWithDamagedDatabase() {
  const services = createTestServices({ databaseBytes: new Uint8Array(PAGE_SIZE_BYTES).fill(7) });
  await storeAutomaticBackup(services);
  await renderOnDevice(services);
  return services;
}

test('opens the app on Retry after a temporary failure', async () => {
  const services = createTestServices();
  await services.databaseFile.open();
  services.databaseFile.open.mockRejectedValueOnce(new Error('database is locked'));
  await renderOnDevice(services);

  await runTask('Retry');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('offers recovery when a screen reads a damaged page', async () => {
  const { services: healthyServices, database } = await prepareDevice({ seed: seedSet });
  const [{ rootpage }] = database.all(
    sql`select rootpage from sqlite_master where name = 'folders'`,
  );
  const databaseBytes = healthyServices.databaseFile.exportBytes();
  databaseBytes.fill(7, (rootpage - 1) * PAGE_SIZE_BYTES, rootpage * PAGE_SIZE_BYTES);
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderOnDevice(createTestServices({ databaseBytes }), '/library');

  expect(screen.getByRole('button', { name: /^Start fresh/ })).toBeOnTheScreen();
  consoleSpy.mockRestore();
});

test('reports a Retry that fails', async () => {
  await renderWithDamagedDatabase();

  await runTask('Retry');

  expect(screen.getByRole('heading', { name: 'It still won’t open' })).toBeOnTheScreen();
});

test('restores an automatic backup', async () => {
  const { databaseFile } = await renderWithDamagedDatabase();

  await runTask(/3 cards$/);
  await runTask('Restore backup');

  expect(countAllCards(await databaseFile.open())).toBe(3);
});

test('opens the app after restoring a picked file', async () => {
  await pickBackupFile(await renderWithDamagedDatabase());
  await runTask('Restore backup');

  await runTask('Open Nuthatch');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});

test('archives the damaged file once on a double tap', async () => {
  const services = await renderWithDamagedDatabase();
  await pickBackupFile(services);

  await doublePressControl('Restore backup');
  await finishTask();

  expect(services.databaseFile.archive).toHaveBeenCalledTimes(1);
});

test('does not archive the damaged file for an invalid backup', async () => {
  const services = await renderWithDamagedDatabase();

  await pickBackupFile(services, '{"app":"nuthatch",');

  expect(screen.getByText(/^This file is cut short/)).toBeOnTheScreen();
  expect(services.databaseFile.archive).not.toHaveBeenCalled();
});

test('reports a full disk during the restore', async () => {
  const services = await renderWithDamagedDatabase();
  services.databaseFile.failWrites(/^insert into "cards"/);
  await pickBackupFile(services);

  await runTask('Restore backup');

  expect(screen.getByRole('heading', { name: 'Couldn’t restore' })).toBeOnTheScreen();
});

test('asks before starting fresh', async () => {
  const { databaseFile } = await renderWithDamagedDatabase();

  await runTask(/^Start fresh/);

  expect(screen.getByRole('heading', { name: 'Start with an empty library?' })).toBeOnTheScreen();
  expect(databaseFile.archive).not.toHaveBeenCalled();
});

test('opens the app after starting fresh', async () => {
  await renderWithDamagedDatabase();
  await pressControl(/^Start fresh/);

  await runTask('Set aside and start fresh');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
