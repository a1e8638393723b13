import { calls, Directory } from 'expo-file-system';

import { createExpoBackupStorage } from './expo-backup-storage';

jest.mock('expo-sqlite', () => ({}));
jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/fakes/expo-file-system.fake'),
);

const storage = createExpoBackupStorage();

afterEach(() => jest.restoreAllMocks());

test('lists nothing before the directory exists', async () => {
  jest.spyOn(Directory.prototype, 'exists', 'get').mockReturnValue(false);

  expect(await storage.listFiles('automatic')).toEqual([]);
});

test('lists files but no directories', async () => {
  expect(await storage.listFiles('automatic')).toMatchObject([{ name: 'a.db', sizeBytes: 42 }]);
});

test('keeps backups in the directory that version 1 used', async () => {
  await storage.moveFile('temporary/a.db', 'automatic/b.db');

  expect(calls).toEqual([
    [
      'move',
      'file:///my%20documents/backups/temporary/a.db',
      'file:///my%20documents/backups/automatic/b.db',
    ],
  ]);
});
