import { countAllCards } from '@/db/cards/cards';
import { runningTimers } from '@/db/schema/running-timers';
import { writeRunningTimer } from '@/db/timers/running-timers';

import { listLocalBackups, saveLocalBackup } from './local-backups';
import { readBackupFile, restoreBackup } from './restore-backup';
import { buildCards, seedSet } from '../../../test/builders/library-builders';
import { createFakeFiles } from '../../../test/fakes/files.fake';
import { dumpTables, readBackupFixture } from '../../../test/support/backup-support';
import { flushPromises, startTestRuntime } from '../../../test/support/test-runtime';

function startSeededRuntime() {
  return startTestRuntime({
    settings: { units: 'oz' },
    seed: (transaction) => seedSet(transaction, { cards: buildCards(5, { srs: {} }) }),
  });
}

function listCopies({ services }) {
  return listLocalBackups(services.backupStorage, 'beforeRestore');
}

test('reads a file of exactly 100 MB', async () => {
  const file = createFakeFiles().setPickedFile(
    'a.json',
    JSON.stringify(readBackupFixture()),
    104_857_600,
  );

  expect((await readBackupFile(file)).cards).toHaveLength(3);
});

test('refuses a larger file without reading it', async () => {
  const file = createFakeFiles().setPickedFile('a.json', '', 104_857_601);

  await expect(readBackupFile(file)).rejects.toThrow('fileTooLarge');
  expect(file.readBytes).not.toHaveBeenCalled();
});

test('replaces the settings at once', async () => {
  const runtime = await startSeededRuntime();

  await restoreBackup(runtime, readBackupFixture());

  expect(runtime.settingsStore.getState().settings).toMatchObject({
    themeId: 'forest',
    units: 'g_ml',
  });
});

test('schedules the restored reminder', async () => {
  const runtime = await startSeededRuntime();
  runtime.services.notifier.status = 'granted';

  await restoreBackup(runtime, readBackupFixture());
  await flushPromises();

  expect(runtime.services.notifier.scheduled).toMatchObject([{ time: '19:30' }]);
});

test('keeps a running timer', async () => {
  const runtime = await startSeededRuntime();
  runtime.commit((transaction) => writeRunningTimer(transaction, 'tea', {}));

  await restoreBackup(runtime, readBackupFixture());

  expect(runtime.database.select().from(runningTimers).all()).toHaveLength(1);
});

test('restores 2,001 cards for a free user', async () => {
  const runtime = await startSeededRuntime();
  const backup = readBackupFixture();
  const cards = Array.from({ length: 2001 }, (_, index) => ({
    ...backup.cards[2],
    id: `card-${index}`,
  }));

  await restoreBackup(runtime, { ...backup, cards, srsStates: [] });

  expect(countAllCards(runtime.database)).toBe(2001);
});

test('saves a copy that reverts the restore', async () => {
  const runtime = await startSeededRuntime();
  const originalTables = dumpTables(runtime.database);
  await restoreBackup(runtime, readBackupFixture());

  const [copy] = await listCopies(runtime);
  await restoreBackup(runtime, await readBackupFile(copy.file));

  expect(dumpTables(runtime.database)).toEqual(originalTables);
});

test('replaces nothing when the copy cannot be saved', async () => {
  const runtime = await startSeededRuntime();
  const originalTables = dumpTables(runtime.database);
  runtime.services.backupStorage.writeFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(restoreBackup(runtime, readBackupFixture())).rejects.toThrow('ENOSPC');

  expect(dumpTables(runtime.database)).toEqual(originalTables);
});

test.each(['cards', 'brew_logs', 'setting_entries'])(
  'changes nothing when an insert into %s fails',
  async (tableName) => {
    const runtime = await startSeededRuntime();
    const originalTables = dumpTables(runtime.database);
    runtime.services.databaseFile.failWrites(new RegExp(`^insert into "${tableName}"`));

    await restoreBackup(runtime, readBackupFixture());

    expect(dumpTables(runtime.database)).toEqual(originalTables);
  },
);

test('keeps no copy for a restore that failed', async () => {
  const runtime = await startSeededRuntime();
  runtime.services.databaseFile.failWrites();

  await restoreBackup(runtime, readBackupFixture());

  expect(await listCopies(runtime)).toEqual([]);
});

describe('after eight restores', () => {
  let runtime;

  beforeEach(async () => {
    runtime = await startSeededRuntime();
    await saveLocalBackup(runtime, 'automatic');
    for (let count = 0; count < 8; count++) await restoreBackup(runtime, readBackupFixture());
  });

  test('seven copies remain', async () => {
    expect(await listCopies(runtime)).toHaveLength(7);
  });

  test('an older automatic backup remains', async () => {
    expect(await listLocalBackups(runtime.services.backupStorage, 'automatic')).toHaveLength(1);
  });
});
