import { screen } from '@testing-library/react-native';

import { pickBackupFile } from '../actions/backup-actions';
import { doublePressControl, pressControl } from '../actions/user-actions';
import { damageTable, seedFiveCards, storeVersion1Backup } from '../support/backup-runtime';
import { renderApp, renderOnDevice } from '../support/render-app';
import { prepareDevice } from '../support/test-runtime';
import { createTestServices } from '../support/test-services';

describe('recovery', () => {
  async function renderWithDamagedDatabase() {
    const services = createTestServices({ databaseBytes: new Uint8Array(4096).fill(7) });
    await storeVersion1Backup(services);
    await renderOnDevice(services);
    return services;
  }

  test('is offered when a screen reads a damaged page', async () => {
    const device = await prepareDevice({ seed: seedFiveCards });
    await damageTable(device, 'folders');
    const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => {});

    await renderOnDevice(device.services, '/library');

    expect(screen.getByRole('button', { name: /^Start fresh/ })).toBeOnTheScreen();
    consoleSpy.mockRestore();
  });

  test('opens the app on Retry after a temporary failure', async () => {
    await renderApp({
      configure: ({ databaseFile }) =>
        databaseFile.open.mockRejectedValueOnce(new Error('database is locked')),
    });

    await pressControl('Retry');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('reports a Retry that fails', async () => {
    await renderWithDamagedDatabase();

    await pressControl('Retry');

    expect(screen.getByRole('heading', { name: 'It still won’t open' })).toBeOnTheScreen();
  });

  test('opens the app after restoring an automatic backup', async () => {
    await renderWithDamagedDatabase();
    await pressControl(/3 cards$/);
    await pressControl('Restore backup');

    await pressControl('Open Nuthatch');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });

  test('archives the damaged file once on a double tap', async () => {
    const services = await renderWithDamagedDatabase();
    await pickBackupFile(services);

    await doublePressControl('Restore backup');

    expect(services.databaseFile.archive).toHaveBeenCalledTimes(1);
  });

  test('does not archive the damaged file for an invalid backup', async () => {
    const services = await renderWithDamagedDatabase();

    await pickBackupFile(services, '{"app":"nuthatch",');

    expect(services.databaseFile.archive).not.toHaveBeenCalled();
  });

  test('reports a full disk during the restore', async () => {
    const services = await renderWithDamagedDatabase();
    services.databaseFile.replaceWith.mockRejectedValue(new Error('ENOSPC'));
    await pickBackupFile(services);

    await pressControl('Restore backup');

    expect(screen.getByRole('heading', { name: 'Couldn’t restore' })).toBeOnTheScreen();
  });

  test('archives nothing before the user confirms starting fresh', async () => {
    const { databaseFile } = await renderWithDamagedDatabase();

    await pressControl(/^Start fresh/);

    expect(databaseFile.archive).not.toHaveBeenCalled();
  });

  test('opens the app after starting fresh', async () => {
    await renderWithDamagedDatabase();
    await pressControl(/^Start fresh/);

    await pressControl('Set aside and start fresh');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
  });
});
