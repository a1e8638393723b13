import { screen } from '@testing-library/react-native';

import { countAllCards } from '@/db/cards/cards';

import {
  finishTask,
  pickBackupFile,
  runTask,
  storeAutomaticBackup,
} from '../actions/backup-actions';
import { doublePressControl, pressControl, suspendApp } from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { readBackupFixture } from '../support/backup-support';
import { renderApp } from '../support/render-app';

function renderBackupScreen(configure?) {
  return renderApp({
    path: '/backup',
    seed: (transaction) => seedSet(transaction, { cards: buildCards(5) }),
    configure,
  });
}

describe('export', () => {
  test('shows an activity indicator before the work starts', async () => {
    const { services } = await renderBackupScreen();

    await pressControl('Export a backup');

    expect(screen.getByRole('button', { name: 'Export a backup' })).toBeBusy();
    expect(services.files.shareFile).not.toHaveBeenCalled();
  });

  test('shares one file on a double tap', async () => {
    const { services } = await renderBackupScreen();

    await doublePressControl('Export a backup');
    await finishTask();

    expect(services.files.sharedFiles).toHaveLength(1);
  });

  test('does not claim that the file was saved', async () => {
    const { toastStore } = await renderBackupScreen();

    await runTask('Export a backup');

    expect(toastStore.getState().toast).toBeNull();
  });

  test('reports a full disk', async () => {
    const { services } = await renderBackupScreen();
    services.files.shareFile.mockRejectedValue(new Error('ENOSPC'));

    await runTask('Export a backup');

    expect(
      screen.getByText('No backup was shared. Free up some storage and try again.'),
    ).toBeOnTheScreen();
  });
});

describe('restore from a file', () => {
  test('compares the file with the current data', async () => {
    const { services } = await renderBackupScreen();

    await pickBackupFile(services);

    expect(screen.getByLabelText('Cards: 5 now, 3 in the backup')).toBeOnTheScreen();
  });

  test('shows the restored data after confirmation', async () => {
    const { services } = await renderBackupScreen();
    await pickBackupFile(services);

    await runTask('Replace my data');

    expect(screen.getByLabelText('Cards: 3')).toBeOnTheScreen();
  });

  test('shows an activity indicator before the work starts', async () => {
    const { services, database } = await renderBackupScreen();
    await pickBackupFile(services);

    await pressControl('Replace my data');

    expect(screen.getByRole('button', { name: 'Restoring…' })).toBeBusy();
    expect(countAllCards(database)).toBe(5);
  });

  test('runs once on a double tap', async () => {
    const { services } = await renderBackupScreen();
    await pickBackupFile(services);

    await doublePressControl('Replace my data');
    await finishTask();

    expect(services.backupStorage.writeFile).toHaveBeenCalledTimes(1);
  });

  test('changes nothing on Cancel', async () => {
    const { services, database } = await renderBackupScreen();
    await pickBackupFile(services);

    await runTask('Cancel');

    expect(countAllCards(database)).toBe(5);
  });

  test('returns to idle when the picker is cancelled', async () => {
    await renderBackupScreen();

    await runTask(/^Restore from a file/);

    expect(screen.getByRole('button', { name: /^Restore from a file/ })).not.toBeBusy();
  });

  test('names the cause of a refusal', async () => {
    const { services } = await renderBackupScreen();

    await pickBackupFile(services, JSON.stringify({ ...readBackupFixture(), folders: [] }));

    expect(
      screen.getByText(/^Set 1 has a “folderId” that points to something missing/),
    ).toBeOnTheScreen();
  });

  test('reports a file that cannot be read', async () => {
    const { services } = await renderBackupScreen();
    services.files.pickFile.mockRejectedValue(new Error('EIO'));

    await runTask(/^Restore from a file/);

    expect(screen.getByText(/^The file couldn’t be read/)).toBeOnTheScreen();
  });

  test('reports a failed copy of the current data', async () => {
    const { services } = await renderBackupScreen();
    services.backupStorage.writeFile.mockRejectedValue(new Error('ENOSPC'));
    await pickBackupFile(services);

    await runTask('Replace my data');

    expect(screen.getByRole('heading', { name: 'Nothing was replaced' })).toBeOnTheScreen();
  });

  test('reports a failed database write', async () => {
    const { services } = await renderBackupScreen();
    services.databaseFile.failWrites();
    await pickBackupFile(services);

    await runTask('Replace my data');

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
  });
});

describe('local backups', () => {
  test('restores an automatic backup', async () => {
    const { database } = await renderBackupScreen(storeAutomaticBackup);

    await runTask(/^Mar 1, 2027, 9:00\sAM · 3 cards$/);
    await runTask('Replace my data');

    expect(countAllCards(database)).toBe(3);
  });

  test('reverts a restore from the copy made before it', async () => {
    const { services, database } = await renderBackupScreen();
    await pickBackupFile(services);
    await runTask('Replace my data');

    await runTask(/5 cards$/);
    await runTask('Replace my data');

    expect(countAllCards(database)).toBe(5);
  });

  test('lists a backup made while the app was in the background', async () => {
    const { services } = await renderBackupScreen();

    await suspendApp(services, 1000);

    expect(screen.getByRole('button', { name: /5 cards$/ })).toBeOnTheScreen();
  });

  test('can list them again after a failure', async () => {
    await renderBackupScreen(({ backupStorage }) => {
      backupStorage.listFiles.mockRejectedValueOnce(new Error('EIO'));
    });

    await pressControl('Look again');

    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });
});
