import { screen } from '@testing-library/react-native';

import { countAllCards } from '@/db/cards/cards';
import { DAY_MS } from '@/lib/time/units';

import { pickBackupFile } from '../actions/backup-actions';
import {
  doublePressControl,
  pressControl,
  runAndSettle,
  suspendApp,
} from '../actions/user-actions';
import { buildCards, seedSet } from '../builders/library-builders';
import { commitSql, seedFiveCards, storeVersion1Backup } from '../support/backup-runtime';
import { readBackupFixture } from '../support/backup-support';
import { renderApp } from '../support/render-app';

function renderBackupScreen(configure?) {
  return renderApp({ path: '/backup', seed: seedFiveCards, configure });
}

describe('export', () => {
  test('shares one file on a double tap', async () => {
    const { services } = await renderBackupScreen();

    await doublePressControl('Export a backup');

    expect(services.files.sharedFiles).toHaveLength(1);
  });

  test('shares nothing after Cancel in the progress dialog', async () => {
    const { services } = await renderBackupScreen();
    let resumeJob;
    services.scheduler.yieldToInterface.mockReturnValueOnce(
      new Promise((resolve) => (resumeJob = resolve)),
    );
    await pressControl('Export a backup');

    await pressControl('Cancel');
    await runAndSettle(resumeJob);

    expect(services.files.sharedFiles).toEqual([]);
  });

  test('does not claim that the file was saved', async () => {
    const { toastStore } = await renderBackupScreen();

    await pressControl('Export a backup');

    expect(toastStore.getState().toast).toBeNull();
  });

  test('says how much storage is missing', async () => {
    await renderBackupScreen(({ files }) => files.getFreeSpaceBytes.mockReturnValue(0));

    await pressControl('Export a backup');

    expect(screen.getByText(/^No backup was shared. Free up at least 6 MB/)).toBeOnTheScreen();
  });

  test('says that it corrected an invalid row', async () => {
    const runtime = await renderBackupScreen();
    await runAndSettle(() => commitSql(runtime, 'update sets set flock_size = 0'));

    await pressControl('Export a backup');

    expect(screen.getByText(/^One item had a faulty value/)).toBeOnTheScreen();
  });
});

describe('restore from a file', () => {
  test('compares the file with the current data', async () => {
    const { services } = await renderBackupScreen();

    await pickBackupFile(services);

    expect(screen.getByLabelText('Cards: 5 now, 3 in the backup')).toBeOnTheScreen();
  });

  test('shows the restored data after a double tap on the confirmation', async () => {
    const { services } = await renderBackupScreen();
    await pickBackupFile(services);

    await doublePressControl('Replace my data');

    expect(screen.getByLabelText('Cards: 3')).toBeOnTheScreen();
  });

  test('changes nothing on Cancel', async () => {
    const { services, database } = await renderBackupScreen();
    await pickBackupFile(services);

    await pressControl('Cancel');

    expect(countAllCards(database)).toBe(5);
  });

  test('names the cause of a refusal', async () => {
    const { services } = await renderBackupScreen();

    await pickBackupFile(services, JSON.stringify({ ...readBackupFixture(), folders: [] }));

    expect(
      screen.getByText(/^Set 1 has a “folderId” that points to something missing/),
    ).toBeOnTheScreen();
  });

  test('reports a file that cannot be read', async () => {
    await renderBackupScreen(({ files }) => files.pickFile.mockRejectedValue(new Error('EIO')));

    await pressControl(/^Restore from a file/);

    expect(screen.getByText(/^The file couldn’t be read/)).toBeOnTheScreen();
  });

  test('reports a failed swap', async () => {
    const { services } = await renderBackupScreen();
    services.databaseFile.replaceWith.mockRejectedValue(new Error('ENOSPC'));
    await pickBackupFile(services);

    await pressControl('Replace my data');

    expect(screen.getByRole('heading', { name: 'Nothing was replaced' })).toBeOnTheScreen();
  });
});

describe('local backups', () => {
  test('reverts a restore from the copy made before it', async () => {
    const { database } = await renderBackupScreen(storeVersion1Backup);
    await pressControl(/^Mar 1, 2027, 9:00\sAM · 3 cards$/);
    await pressControl('Replace my data');

    await pressControl(/5 cards$/);
    await pressControl('Replace my data');

    expect(countAllCards(database)).toBe(5);
  });

  test('lists a backup made while the app was in the background', async () => {
    const { services } = await renderBackupScreen();

    await suspendApp(services, 1000);

    expect(screen.getByRole('button', { name: /5 cards$/ })).toBeOnTheScreen();
  });

  test('can list them again after a failure', async () => {
    const { services } = await renderBackupScreen(({ backupStorage }) =>
      backupStorage.listFiles.mockRejectedValue(new Error('EIO')),
    );
    services.backupStorage.listFiles.mockResolvedValue([]);

    await pressControl('Look again');

    expect(screen.getByText('None yet')).toBeOnTheScreen();
  });

  test('leads from Home to the last success once they have stopped', async () => {
    const { services } = await renderApp({ seed: seedFiveCards, configure: storeVersion1Backup });
    services.files.getFreeSpaceBytes.mockReturnValue(0);
    await suspendApp(services, DAY_MS);

    await pressControl('Automatic backups stopped');

    expect(screen.getByText(/The last good one is from Mar 1, 2027/)).toBeOnTheScreen();
  });
});

describe('the export suggestion', () => {
  const SUGGESTION = 'Time to export a backup?';

  async function renderHomeAfter(dayCount, cardCount = 20) {
    const { services } = await renderApp({
      seed: (transaction) => seedSet(transaction, { cards: buildCards(cardCount) }),
    });
    await suspendApp(services, dayCount * DAY_MS);
  }

  test.each([
    [29, 20],
    [30, 19],
  ])('is absent after %d days with %d cards', async (dayCount, cardCount) => {
    await renderHomeAfter(dayCount, cardCount);

    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });

  test('can be dismissed', async () => {
    await renderHomeAfter(30);

    await pressControl('Hide for 30 days');

    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });

  test('disappears after an export', async () => {
    await renderHomeAfter(30);
    await pressControl(SUGGESTION);

    await pressControl('Export a backup');
    await pressControl('Back');

    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });
});
