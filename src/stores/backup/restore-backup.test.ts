import { sql } from 'drizzle-orm';

import { countAllCards } from '@/db/cards/cards';
import { writeRunningTimer } from '@/db/timers/running-timers';
import { countTrashEntries } from '@/db/trash/trash-entries';
import { DAY_MS } from '@/lib/time/units';

import { restoreBackup } from './restore-backup';
import { seedEveryTable } from '../../../test/builders/backup-builders';
import {
  addCards,
  commitSql,
  cycleBackground,
  ignoreProgress,
  listBackupCardCounts,
  listBackups,
  restoreContent,
  restoreLocalBackup,
  stageContent,
  startWithFiveCards,
} from '../../../test/support/backup-runtime';
import { dumpTables, readBackupFixture } from '../../../test/support/backup-support';
import {
  flushPromises,
  restartRuntime,
  startTestRuntime,
} from '../../../test/support/test-runtime';

let runtime;

beforeEach(async () => {
  runtime = await startWithFiveCards({ settings: { units: 'oz' } });
});

function listTimerKinds({ database }) {
  return database.values(sql`select kind from running_timers`).flat();
}

test('replaces the settings at once', async () => {
  await restoreContent(runtime);

  expect(runtime.settingsStore.getState().settings).toMatchObject({
    themeId: 'forest',
    units: 'g_ml',
  });
});

test('asks for permission when the backup has a reminder', async () => {
  await restoreContent(runtime);

  expect(runtime.services.notifier.promptCount).toBe(1);
});

test('asks for no permission when the backup has no reminder', async () => {
  await restoreContent(runtime, JSON.stringify({ ...readBackupFixture(), settings: {} }));

  expect(runtime.services.notifier.promptCount).toBe(0);
});

test('schedules the restored reminder', async () => {
  await restoreContent(runtime);
  await flushPromises();

  expect(runtime.services.notifier.scheduled).toMatchObject([{ time: '19:30' }]);
});

test('keeps a running timer', async () => {
  runtime.commit((transaction) => writeRunningTimer(transaction, 'tea', {}));

  await restoreContent(runtime);

  expect(listTimerKinds(runtime)).toEqual(['tea']);
});

test('does not revive a timer that ran when a local backup was made', async () => {
  runtime.commit((transaction) => writeRunningTimer(transaction, 'tea', {}));
  await cycleBackground(runtime);
  commitSql(runtime, 'delete from running_timers');

  await restoreLocalBackup(runtime, (await listBackups(runtime))[0]);

  expect(listTimerKinds(runtime)).toEqual([]);
});

test('restores 2,001 cards for a free user', async () => {
  const backup = readBackupFixture();
  const cards = Array.from({ length: 2001 }, (_, index) => ({
    ...backup.cards[2],
    id: `card-${index}`,
  }));

  await restoreContent(runtime, JSON.stringify({ ...backup, cards, srsStates: [] }));

  expect(countAllCards(runtime.database)).toBe(2001);
});

test('restores over data with an invalid row', async () => {
  commitSql(runtime, 'update sets set flock_size = 0');

  await restoreContent(runtime);

  expect(countAllCards(runtime.database)).toBe(3);
});

test('keeps the trash of a 35-day-old backup', async () => {
  runtime.services.clock.advance(35 * DAY_MS);

  await restoreContent(runtime);

  expect(countTrashEntries((await restartRuntime(runtime)).database)).toBe(1);
});

test('keeps a trash entry that had already expired in a local backup', async () => {
  runtime = await restartRuntime(await startTestRuntime({ seed: seedEveryTable }), 31 * DAY_MS);
  await cycleBackground(runtime);
  runtime = await restartRuntime(runtime, DAY_MS);

  await restoreLocalBackup(runtime, (await listBackups(runtime))[0]);

  expect(countTrashEntries(runtime.database)).toBe(1);
});

describe('the copy of the current data', () => {
  test('reverts the restore', async () => {
    const originalTables = dumpTables(runtime.database);
    await restoreContent(runtime);

    await restoreLocalBackup(runtime, (await listBackups(runtime, 'beforeRestore'))[0]);

    expect(dumpTables(runtime.database)).toEqual(originalTables);
  });

  test.each([
    ['a free user', false],
    ['a Pro user, whose review queue commits after each', true],
  ])('is the only one after eight restores by %s', async (_, isPro) => {
    runtime = await startWithFiveCards({ isPro });

    for (let count = 0; count < 8; count++) {
      await restoreContent(runtime);
      runtime = await restartRuntime(runtime);
    }

    expect(await listBackupCardCounts(runtime, 'beforeRestore')).toEqual([5]);
  });

  test('is made again after an edit', async () => {
    await restoreContent(runtime);
    commitSql(runtime, `update cards set back = 'Edited'`);

    await restoreContent(runtime);

    expect(await listBackupCardCounts(runtime, 'beforeRestore')).toEqual([3, 5]);
  });

  test('is made even when an automatic backup holds the same data', async () => {
    addCards(runtime, 1);
    await cycleBackground(runtime);

    await restoreContent(runtime);

    expect(await listBackupCardCounts(runtime, 'beforeRestore')).toEqual([6]);
  });

  test('is not made of empty data', async () => {
    commitSql(runtime, 'delete from folders');

    await restoreContent(runtime);

    expect(await listBackups(runtime, 'beforeRestore')).toEqual([]);
  });

  test('is not repeated after a failed restore', async () => {
    runtime.services.databaseFile.replaceWith.mockRejectedValueOnce(new Error('ENOSPC'));
    await restoreContent(runtime).catch(() => {});

    await restoreContent(runtime);

    expect(await listBackupCardCounts(runtime, 'beforeRestore')).toEqual([5]);
  });
});

describe.each([
  ['backupStorage', 'openDatabase'],
  ['databaseFile', 'copyTo'],
  ['backupStorage', 'writeFile'],
  ['backupStorage', 'moveFile'],
  ['databaseFile', 'replaceWith'],
])('at %s.%s', (serviceName, methodName) => {
  test('a full disk replaces nothing', async () => {
    runtime.services[serviceName][methodName].mockRejectedValue(new Error('ENOSPC'));

    await restoreContent(runtime).catch(() => {});

    expect(countAllCards(runtime.database)).toBe(5);
  });

  test('a kill leaves no temporary file after the next start', async () => {
    runtime.services[serviceName][methodName].mockReturnValueOnce(new Promise(() => {}));
    void restoreContent(runtime);
    await flushPromises();

    const { services } = await restartRuntime(runtime);

    expect(await services.backupStorage.listFiles('temporary')).toEqual([]);
  });
});

test('replaces nothing when it is cancelled', async () => {
  const backup = await stageContent(runtime.services);

  await restoreBackup(runtime, backup, () => Promise.reject(new Error())).catch(() => {});

  expect(countAllCards(runtime.database)).toBe(5);
});

test('checks the free space before the swap', async () => {
  const backup = await stageContent(runtime.services);
  runtime.services.files.getFreeSpaceBytes.mockReturnValue(1000);

  await expect(restoreBackup(runtime, backup, ignoreProgress)).rejects.toThrow('insufficientSpace');
});

test('refuses a staged backup whose database has been deleted', async () => {
  const backup = await stageContent(runtime.services);
  runtime.services.backupStorage.storedFiles.clear();

  await expect(restoreBackup(runtime, backup, ignoreProgress)).rejects.toThrow('no longer exists');
});
