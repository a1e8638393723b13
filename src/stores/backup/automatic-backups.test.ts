import { getDayKey } from '@/lib/time/day-key';
import { DAY_MS } from '@/lib/time/units';

import {
  addCards,
  commitSql,
  cycleBackground,
  damageTable,
  listBackupCardCounts,
  listBackups,
  restoreContent,
  startWithFiveCards,
} from '../../../test/support/backup-runtime';
import {
  flushPromises,
  restartRuntime,
  startTestRuntime,
} from '../../../test/support/test-runtime';

const RESERVED_BYTES = 5_242_880;

let runtime;

beforeEach(async () => {
  runtime = await startWithFiveCards();
});

async function addCardDaily(dayCount) {
  for (let dayIndex = 0; dayIndex < dayCount; dayIndex++) {
    addCards(runtime, 1);
    await cycleBackground(runtime);
    runtime.services.clock.advance(DAY_MS);
  }
}

function getFailureCause({ backupStore }) {
  return backupStore.getState().status.failureCause;
}

/** Simulates a disk on which `backupCount` backups fit. */
async function limitDiskSpace(backupCount) {
  const { backupStorage, files } = runtime.services;
  const [{ file }] = await listBackups(runtime);
  files.getFreeSpaceBytes.mockImplementation(() =>
    [...backupStorage.storedFiles.values()].reduce(
      (freeBytes, bytes) => freeBytes - bytes.length,
      RESERVED_BYTES + backupCount * file.sizeBytes,
    ),
  );
}

test('saves a backup when the app enters the background', async () => {
  await cycleBackground(runtime);

  expect(await listBackupCardCounts(runtime)).toEqual([5]);
});

test('saves a backup on each of 30 days on which a focus timer is left running', async () => {
  const backupDays = new Set();

  for (let dayIndex = 0; dayIndex < 30; dayIndex++) {
    runtime.focusStore.getState().startFocus(25);
    await cycleBackground(runtime);
    backupDays.add(getDayKey((await listBackups(runtime))[0].createdAt));
    runtime = await restartRuntime(runtime, DAY_MS);
  }

  expect(backupDays.size).toBe(30);
});

test('refreshes the backup of the day after an import', async () => {
  await cycleBackground(runtime);
  addCards(runtime, 1500);

  await cycleBackground(runtime);

  expect(await listBackupCardCounts(runtime)).toEqual([1505]);
});

test('does not copy unchanged data again, even after a restart', async () => {
  await cycleBackground(runtime);

  await cycleBackground(await restartRuntime(runtime, DAY_MS));

  expect(runtime.services.databaseFile.copyTo).toHaveBeenCalledTimes(1);
});

test('copies once when the app enters the background during a backup', async () => {
  await Promise.all([cycleBackground(runtime), cycleBackground(runtime)]);

  expect(runtime.services.databaseFile.copyTo).toHaveBeenCalledTimes(1);
});

test('keeps the backup of the day that preceded a restore', async () => {
  await addCardDaily(1);
  commitSql(runtime, 'delete from cards where position > 3');
  await cycleBackground(runtime);
  await restoreContent(runtime);
  commitSql(runtime, `update cards set back = 'Edited'`);

  await cycleBackground(runtime);

  expect(await listBackupCardCounts(runtime)).toEqual([3, 4, 6]);
});

test('saves nothing when only settings exist', async () => {
  const emptyRuntime = await startTestRuntime({ settings: { themeId: 'coast' } });

  await cycleBackground(emptyRuntime);

  expect(await listBackups(emptyRuntime)).toEqual([]);
});

test('saves the records of a user without cards', async () => {
  commitSql(runtime, 'delete from cards');

  await cycleBackground(runtime);

  expect(await listBackupCardCounts(runtime)).toEqual([0]);
});

test('treats a backup as the newest after the clock is set backwards', async () => {
  await addCardDaily(2);
  runtime.services.clock.setTime(new Date(2026, 0, 15, 9).getTime());

  await addCardDaily(1);

  expect(await listBackupCardCounts(runtime)).toEqual([8, 7, 6]);
});

describe('on a full disk', () => {
  test('deletes the oldest backup when that makes room', async () => {
    await addCardDaily(3);
    await limitDiskSpace(3.5);

    await addCardDaily(1);

    expect(await listBackupCardCounts(runtime)).toEqual([9, 8, 7]);
  });

  test('deletes nothing when that cannot make room', async () => {
    await addCardDaily(3);
    await limitDiskSpace(1.5);

    await addCardDaily(1);

    expect(await listBackupCardCounts(runtime)).toEqual([8, 7, 6]);
  });

  test('reports the lack of space', async () => {
    runtime.services.files.getFreeSpaceBytes.mockReturnValue(0);

    await cycleBackground(runtime);

    expect(getFailureCause(runtime)).toBe('insufficientSpace');
  });

  test('still reports it after a restart', async () => {
    runtime.services.files.getFreeSpaceBytes.mockReturnValue(0);
    await cycleBackground(runtime);

    expect(getFailureCause(await restartRuntime(runtime))).toBe('insufficientSpace');
  });

  test('clears the report once a backup succeeds', async () => {
    runtime.services.files.getFreeSpaceBytes.mockReturnValueOnce(0);
    await cycleBackground(runtime);

    await cycleBackground(runtime);

    expect(getFailureCause(runtime)).toBeNull();
  });
});

test('saves data of over 100 MB', async () => {
  commitSql(runtime, `update cards set search_text = hex(zeroblob(10600000))`);

  await cycleBackground(runtime);

  expect((await listBackups(runtime))[0].file.sizeBytes).toBeGreaterThan(104_857_600);
});

test('saves data with an invalid row', async () => {
  commitSql(runtime, 'update sets set flock_size = 0');

  await cycleBackground(runtime);

  expect(await listBackupCardCounts(runtime)).toEqual([5]);
});

describe('with a corrupt page', () => {
  beforeEach(async () => {
    await cycleBackground(runtime);
    addCards(runtime, 1);
    await damageTable(runtime, 'sound_mixes');
    await cycleBackground(runtime);
  });

  test('reports the damage', () => {
    expect(getFailureCause(runtime)).toBe('damagedDatabase');
  });

  test('keeps the last good backup', async () => {
    expect(await listBackupCardCounts(runtime)).toEqual([5]);
  });
});

describe('when the copy is cut short', () => {
  beforeEach(async () => {
    const { backupStorage, databaseFile } = runtime.services;
    databaseFile.copyTo.mockImplementation(async (path) => {
      backupStorage.storedFiles.set(path, databaseFile.exportBytes().slice(0, 8192));
    });
    await cycleBackground(runtime);
  });

  test('leaves no file', () => {
    expect(runtime.services.backupStorage.storedFiles.size).toBe(0);
  });

  test('reports a failed write', () => {
    expect(getFailureCause(runtime)).toBe('writeFailed');
  });
});

test('repeats a killed backup at the next start', async () => {
  runtime.services.backupStorage.moveFile.mockReturnValueOnce(new Promise(() => {}));
  runtime.services.device.setForeground(false);
  await flushPromises();

  expect(await listBackupCardCounts(await restartRuntime(runtime))).toEqual([5]);
});
