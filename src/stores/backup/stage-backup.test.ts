import { unzipSync, zipSync } from 'fflate';

import { discardStagedBackup, stageBackupFile, stageLocalBackup } from './stage-backup';
import { createMemoryFile } from '../../../test/fakes/files.fake';
import {
  commitSql,
  cycleBackground,
  exportFile,
  ignoreProgress,
  listBackups,
  stageContent,
  startWithFiveCards,
} from '../../../test/support/backup-runtime';
import { readBackupFixture } from '../../../test/support/backup-support';
import { createTestServices } from '../../../test/support/test-services';

let services;

beforeEach(() => {
  services = createTestServices();
});

describe('a JSON file', () => {
  test('is read at exactly 100 MB', async () => {
    const file = createMemoryFile('a.json', JSON.stringify(readBackupFixture()), 104_857_600);

    expect((await stageBackupFile(services, file, ignoreProgress)).counts.cards).toBe(3);
  });

  test('is refused unread when it is larger', async () => {
    const file = createMemoryFile('a.json', '', 104_857_601);
    file.readBytes.mockRejectedValue(new Error('The file was read'));

    await expect(stageBackupFile(services, file, ignoreProgress)).rejects.toThrow('fileTooLarge');
  });

  test('is refused without enough free space', async () => {
    services.files.getFreeSpaceBytes.mockReturnValue(1000);

    await expect(stageContent(services)).rejects.toThrow('insufficientSpace');
  });

  test('leaves no file when the disk fills up', async () => {
    services.backupStorage.failWrites(/^insert into "cards"/);

    await stageContent(services).catch(() => {});

    expect(services.backupStorage.storedFiles.size).toBe(0);
  });
});

describe('a ZIP file', () => {
  const IMAGE_BYTES = new Uint8Array(Buffer.from('image bytes'));
  let archiveBytes;

  beforeAll(async () => {
    const runtime = await startWithFiveCards();
    commitSql(runtime, `update cards set front_media = '["a.jpg","b.jpg"]'`);
    await runtime.services.mediaStorage.writeFile('a.jpg', IMAGE_BYTES);
    await runtime.services.mediaStorage.writeFile('b.jpg', Uint8Array.of(1));
    archiveBytes = (await exportFile(runtime)).bytes;
  });

  function flipBitIn(text) {
    const bytes = Buffer.from(archiveBytes);
    bytes[bytes.indexOf(text)] ^= 1;
    return bytes;
  }

  test('is read after another tool has compressed it', async () => {
    const { counts } = await stageContent(services, zipSync(unzipSync(archiveBytes)));

    expect(counts.cards).toBe(5);
  });

  test('is refused when it is cut short', async () => {
    await expect(stageContent(services, archiveBytes.subarray(0, -30))).rejects.toThrow(
      'damagedArchive',
    );
  });

  test('is refused when one bit of a card has changed', async () => {
    await expect(stageContent(services, flipBitIn('Answer 3'))).rejects.toThrow('damagedArchive');
  });

  test('is refused when its last part is missing', async () => {
    const entries = unzipSync(archiveBytes, { filter: ({ name }) => name !== 'parts/00003.json' });

    await expect(stageContent(services, zipSync(entries))).rejects.toThrow('damagedArchive');
  });

  test('is refused when another app made it', async () => {
    const bytes = zipSync({ 'collection.anki2': Uint8Array.of(1) });

    await expect(stageContent(services, bytes)).rejects.toThrow('otherApp');
  });

  test('counts a damaged picture as missing', async () => {
    expect((await stageContent(services, flipBitIn('image bytes'))).missingMediaCount).toBe(1);
  });

  test('stores no entry that the records do not name', async () => {
    const entries = { ...unzipSync(archiveBytes), 'media/../c.jpg': Uint8Array.of(1) };

    await stageContent(services, zipSync(entries));

    expect(await services.mediaStorage.listFileNames()).toEqual(['a.jpg', 'b.jpg']);
  });

  test('replaces the remainder of a killed media write', async () => {
    await services.mediaStorage.writeFile('a.jpg', IMAGE_BYTES.slice(0, 3));

    await stageContent(services, archiveBytes);

    expect(services.mediaStorage.storedFiles.get('a.jpg')).toEqual(IMAGE_BYTES);
  });

  test('removes only the media that it added when it is discarded', async () => {
    await services.mediaStorage.writeFile('a.jpg', IMAGE_BYTES);

    await discardStagedBackup(services, await stageContent(services, archiveBytes));

    expect(await services.mediaStorage.listFileNames()).toEqual(['a.jpg']);
  });

  test('removes its media when it is cancelled', async () => {
    const { storedFiles } = services.mediaStorage;
    const cancelAfterFirstFile = async () => storedFiles.size > 0 && Promise.reject(new Error());
    const file = createMemoryFile('a.zip', archiveBytes);

    await stageBackupFile(services, file, cancelAfterFirstFile).catch(() => {});

    expect(storedFiles.size).toBe(0);
  });
});

const USER_VERSION_OFFSET = 63;

test.each([
  ['a corrupt page', (bytes) => bytes.fill(7, 40_960, 45_056), 'damagedDatabase'],
  ['0 bytes', () => new Uint8Array(), 'damagedDatabase'],
  ['a newer schema', (bytes) => bytes.with(USER_VERSION_OFFSET, 99), 'newerDatabase'],
])('refuses a local backup with %s', async (_, changeBytes, cause) => {
  const runtime = await startWithFiveCards();
  await cycleBackground(runtime);
  const [backup] = await listBackups(runtime);
  const { storedFiles } = runtime.services.backupStorage;
  storedFiles.set(backup.path, changeBytes(storedFiles.get(backup.path)));

  await expect(stageLocalBackup(runtime.services, backup, ignoreProgress)).rejects.toThrow(cause);
});
