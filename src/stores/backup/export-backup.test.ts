import { sql } from 'drizzle-orm';
import { unzipSync } from 'fflate';

import { writeRunningTimer } from '@/db/timers/running-timers';

import { exportBackup } from './export-backup';
import { seedEveryTable } from '../../../test/builders/backup-builders';
import {
  addCards,
  commitSql,
  exportFile,
  restoreContent,
  startWithFiveCards,
} from '../../../test/support/backup-runtime';
import { dumpTables } from '../../../test/support/backup-support';
import { startTestRuntime } from '../../../test/support/test-runtime';

let runtime;

beforeEach(async () => {
  runtime = await startTestRuntime({ seed: seedEveryTable });
});

async function restoreOnFreshInstall({ bytes }) {
  const freshRuntime = await startTestRuntime();
  await restoreContent(freshRuntime, bytes);
  return freshRuntime;
}

test('writes a JSON file named after the day', async () => {
  expect(await exportFile(runtime)).toMatchObject({
    name: 'nuthatch-backup-2027-03-01.json',
    mimeType: 'application/json',
  });
});

test.each([
  ['cards', 'searchText'],
  ['srsStates', 'setId'],
  ['trashEntries', 'cardCount'],
])('omits the derived column %s.%s', async (tableName, columnName) => {
  const { bytes } = await exportFile(runtime);

  expect(JSON.parse(bytes)[tableName][0]).not.toHaveProperty(columnName);
});

test('omits running timers', async () => {
  runtime.commit((transaction) => writeRunningTimer(transaction, 'tea', { teaId: 'oolong' }));

  expect(String((await exportFile(runtime)).bytes)).not.toContain('oolong');
});

test('ignores a commit that is made during the export', async () => {
  const { file } = await exportBackup(runtime, async () => commitSql(runtime, 'delete from sets'));
  await file.share();

  expect(JSON.parse(runtime.services.files.sharedFiles[0].bytes).cards).toHaveLength(3);
});

test('refuses to start without enough free space', async () => {
  runtime.services.files.getFreeSpaceBytes.mockReturnValue(1000);

  await expect(exportFile(runtime)).rejects.toThrow('insufficientSpace');
});

test('leaves no temporary database', async () => {
  await exportFile(runtime);

  expect(runtime.services.backupStorage.storedFiles.size).toBe(0);
});

describe('with media', () => {
  beforeEach(async () => {
    commitSql(runtime, `update cards set front_media = '["a.jpg"]', back_media = '["b.mp3"]'`);
    commitSql(runtime, `update trashed_cards set back_media = '["c.png"]'`);
    for (const name of ['a.jpg', 'b.mp3', 'c.png']) {
      await runtime.services.mediaStorage.writeFile(name, new Uint8Array(Buffer.from(name)));
    }
  });

  test('writes a ZIP file', async () => {
    expect(await exportFile(runtime)).toMatchObject({
      name: 'nuthatch-backup-2027-03-01.zip',
      mimeType: 'application/zip',
    });
  });

  test('restores the same rows on a fresh install', async () => {
    const { database } = await restoreOnFreshInstall(await exportFile(runtime));

    expect(dumpTables(database)).toEqual(dumpTables(runtime.database));
  });

  test('restores the same files on a fresh install', async () => {
    const { services } = await restoreOnFreshInstall(await exportFile(runtime));

    expect(services.mediaStorage.storedFiles).toEqual(runtime.services.mediaStorage.storedFiles);
  });

  test('exports the other files when one is missing', async () => {
    await runtime.services.mediaStorage.deleteFile('a.jpg');

    const { services } = await restoreOnFreshInstall(await exportFile(runtime));

    expect(await services.mediaStorage.listFileNames()).toEqual(['b.mp3', 'c.png']);
  });

  test('discards the partial file when it is cancelled', async () => {
    const cancelAtEnd = async (fraction) =>
      fraction === 1 && Promise.reject(new Error('Cancelled'));

    await exportBackup(runtime, cancelAtEnd).catch(() => {});

    const [{ value: outputFile }] = runtime.services.files.createOutputFile.mock.results;
    expect(outputFile.discard).toHaveBeenCalled();
  });
});

describe('above 20 MB', () => {
  let largeRuntime;
  let file;

  beforeAll(async () => {
    largeRuntime = await startWithFiveCards();
    addCards(largeRuntime, 1795);
    commitSql(largeRuntime, `update cards set back = '${'鳥'.repeat(4000)}'`);
    file = await exportFile(largeRuntime);
  });

  test('splits the records into the parts of a ZIP file', () => {
    const parts = unzipSync(file.bytes, { filter: ({ name }) => name.startsWith('parts/') });

    const cardCounts = Object.values(parts).map(
      (part) => JSON.parse(Buffer.from(part)).cards.length,
    );

    expect(cardCounts).toEqual([0, 0, 1000, 800]);
  });

  test('restores every card', async () => {
    const { database } = await restoreOnFreshInstall(file);

    expect(dumpTables(database).cards).toHaveLength(1800);
  });
});

describe('with an invalid row', () => {
  function corruptRows(statement) {
    runtime.database.run(sql`PRAGMA foreign_keys = OFF`);
    runtime.database.run(sql.raw(statement));
  }

  test.each([
    ['update srs_states set ease = 3.4', 'srsStates', [{ ease: 3 }]],
    ['update srs_states set reps = 1.6', 'srsStates', [{ reps: 2 }]],
    [`update srs_states set due_at = 'soon'`, 'srsStates', [{ dueAt: 0 }]],
    [`update srs_states set state = 'unknown'`, 'srsStates', [{ state: 'new' }]],
    [`update sets set exam_date = '2027-02-30'`, 'sets', [{ examDate: null }]],
    [`update folders set name = ''`, 'folders', [{ name: '?' }]],
    ['update folders set name = hex(zeroblob(40))', 'folders', [{ name: '0'.repeat(60) }]],
    [`update trashed_cards set front_media = '['`, 'trashedCards', [{ frontMedia: [] }]],
    [
      `update trashed_cards set front_media = '["../a","b.jpg"]'`,
      'trashedCards',
      [{ frontMedia: ['b.jpg'] }],
    ],
    [`update trashed_cards set stage = 'unstudied'`, 'trashedCards', [{ stage: 'scheduled' }]],
    ['delete from trashed_srs_states', 'trashedCards', [{ stage: 'studied' }]],
    [`update reading_sessions set book_id = 'unknown'`, 'readingSessions', [{ bookId: null }]],
    [`update cards set set_id = 'unknown' where stage = 'scheduled'`, 'srsStates', []],
    [`update day_activities set date = 'today'`, 'dayActivities', []],
  ])('writes a restorable file after "%s"', async (statement, tableName, expectedRows) => {
    corruptRows(statement);

    const { database } = await restoreOnFreshInstall(await exportFile(runtime));

    expect(dumpTables(database)[tableName]).toMatchObject(expectedRows);
  });

  test('counts the repaired rows', async () => {
    corruptRows('update cards set position = -1');

    expect((await exportFile(runtime)).repairedCount).toBe(3);
  });

  test('leaves the rows on the device unchanged', async () => {
    corruptRows(`update cards set set_id = 'unknown'`);

    await exportFile(runtime);

    expect(dumpTables(runtime.database).cards).toHaveLength(3);
  });
});
