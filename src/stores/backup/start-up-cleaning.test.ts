import { writeDraft } from '@/db/import/draft-entries';
import { EMPTY_DRAFT } from '@/lib/import/draft/import-draft';
import { DAY_MS } from '@/lib/time/units';

import { resetDatabase } from './recover-database';
import { seedBook } from '../../../test/builders/timer-builders';
import {
  commitSql,
  cycleBackground,
  damageTable,
  restoreContent,
  startWithFiveCards,
} from '../../../test/support/backup-runtime';
import { moveSetToTrash } from '../../../test/support/stepped-writes';
import { flushPromises, restartRuntime } from '../../../test/support/test-runtime';

let runtime;

beforeEach(async () => {
  runtime = await startWithFiveCards();
  await runtime.services.mediaStorage.writeFile('a.jpg', Uint8Array.of(1));
});

function setCardMedia(fileNames) {
  commitSql(runtime, `update cards set back_media = '${JSON.stringify(fileNames)}'`);
}

async function listMediaAfterRestart() {
  return (await restartRuntime(runtime)).services.mediaStorage.listFileNames();
}

/** Restarts the app and runs `action` while the cleaning waits for its query. */
async function listMediaAfterRace(action) {
  const { databaseFile, mediaStorage } = runtime.services;
  let resolveQuery;
  databaseFile.readRows.mockReturnValueOnce(new Promise((resolve) => (resolveQuery = resolve)));
  await action(await restartRuntime(runtime));
  resolveQuery([]);
  await flushPromises();
  return mediaStorage.listFileNames();
}

test('deletes a file that nothing refers to', async () => {
  expect(await listMediaAfterRestart()).toEqual([]);
});

test('keeps the file of a card', async () => {
  setCardMedia(['a.jpg']);

  expect(await listMediaAfterRestart()).toEqual(['a.jpg']);
});

test('keeps the file of a trashed card', async () => {
  setCardMedia(['a.jpg']);
  runtime.commit((transaction) => moveSetToTrash(transaction, 'set-1'));

  expect(await listMediaAfterRestart()).toEqual(['a.jpg']);
});

test('keeps a book cover', async () => {
  runtime.commit((transaction) => seedBook(transaction, { coverFileName: 'a.jpg' }));

  expect(await listMediaAfterRestart()).toEqual(['a.jpg']);
});

test('keeps the file of the import draft', async () => {
  writeDraft(runtime.database, { ...EMPTY_DRAFT, imageFileNames: ['a.jpg'] }, EMPTY_DRAFT);

  expect(await listMediaAfterRestart()).toEqual(['a.jpg']);
});

test('keeps a file that only an automatic backup refers to', async () => {
  setCardMedia(['a.jpg']);
  await cycleBackground(runtime);
  setCardMedia([]);

  expect(await listMediaAfterRestart()).toEqual(['a.jpg']);
});

test('keeps it after that backup has been carried over to the next day', async () => {
  setCardMedia(['a.jpg']);
  await cycleBackground(runtime);
  runtime.services.clock.advance(DAY_MS);
  await cycleBackground(runtime);
  setCardMedia([]);

  expect(await listMediaAfterRestart()).toEqual(['a.jpg']);
});

test('keeps a file that only the copy before a restore refers to', async () => {
  setCardMedia(['a.jpg']);
  await restoreContent(runtime);

  expect(await listMediaAfterRestart()).toEqual(['a.jpg']);
});

test('deletes a file once its last backup is gone', async () => {
  setCardMedia(['a.jpg']);
  await cycleBackground(runtime);
  setCardMedia([]);
  await cycleBackground(runtime);

  expect(await listMediaAfterRestart()).toEqual([]);
});

test('deletes the file of a killed first import, while the library is empty', async () => {
  commitSql(runtime, 'delete from folders');

  expect(await listMediaAfterRestart()).toEqual([]);
});

test('deletes nothing when the database is damaged', async () => {
  await damageTable(runtime, 'sound_mixes');

  expect(await listMediaAfterRestart()).toEqual(['a.jpg']);
});

test('deletes nothing when the backups cannot be listed', async () => {
  runtime.services.backupStorage.listFiles.mockRejectedValue(new Error('EIO'));

  expect(await listMediaAfterRestart()).toEqual(['a.jpg']);
});

test('keeps the files of a database that was archived', async () => {
  await resetDatabase(runtime.services);

  expect(await listMediaAfterRestart()).toEqual(['a.jpg']);
});

test('keeps a file that an editor adds during the cleaning', async () => {
  const fileNames = await listMediaAfterRace(({ services }) =>
    services.mediaStorage.writeFile('new.jpg', Uint8Array.of(2)),
  );

  expect(fileNames).toEqual(['new.jpg']);
});

test('stops once a job has run', async () => {
  const fileNames = await listMediaAfterRace(({ jobStore }) =>
    jobStore.getState().runJob({ title: 'Restoring' }, async () => {}),
  );

  expect(fileNames).toEqual(['a.jpg']);
});

test('deletes cached copies of picked and shared files', () => {
  expect(runtime.services.files.clearCache.mock.calls).toEqual([['picked'], ['shared']]);
});
