import { screen } from '@testing-library/react-native';

import { countAllCards } from '@/db/cards';

import { finishTask, pickBackupFile, runTask, storeAutomaticBackup } from '../backup-actions';
import { renderOnDevice } from '../render-app';
import { createTestServices } from '../test-services';
import { doublePressControl, pressControl } from '../user-actions';

// Without the native module's initial metrics, `SafeAreaProvider` renders no children.
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

async function renderWithDamagedDatabase() {
  const services = createTestServices({ databaseBytes: new Uint8Array(4096).fill(7) });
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
