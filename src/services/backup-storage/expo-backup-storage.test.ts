import { Directory, File } from 'expo-file-system';

import { createExpoBackupStorage } from './expo-backup-storage';

jest.mock('expo-file-system', () => {
  class FileSystemPath {
    constructor(...segments) {
      this.uri = segments.map((segment) => segment.uri ?? segment).join('/');
      this.name = segments.at(-1);
    }
  }
  return {
    Paths: { document: 'file:///documents' },
    Directory: class extends FileSystemPath {},
    File: class extends FileSystemPath {},
  };
});

const TEMPORARY_URI = 'file:///documents/backups/automatic/incomplete.tmp';

const storage = createExpoBackupStorage();
let calls;

function createCallRecorder(methodName) {
  return jest.fn(function recordCall(...parameters) {
    calls.push([methodName, this.uri, ...parameters]);
  });
}

beforeEach(() => {
  calls = [];
  Object.assign(Directory.prototype, { exists: true, list: jest.fn() });
  Object.assign(File.prototype, {
    exists: true,
    size: 42,
    bytes: async () => Uint8Array.of(123, 125),
    create: createCallRecorder('create'),
    write: createCallRecorder('write'),
    rename: createCallRecorder('rename'),
    delete: createCallRecorder('delete'),
  });
});

test('renames a temporary file once it is written', async () => {
  await storage.writeFile('automatic', 'backup.json', '{}');

  expect(calls).toEqual([
    ['create', TEMPORARY_URI, { intermediates: true, overwrite: true }],
    ['write', TEMPORARY_URI, '{}'],
    ['rename', TEMPORARY_URI, 'backup.json'],
  ]);
});

test('deletes a partly written file instead of renaming it', async () => {
  File.prototype.write.mockImplementation(() => {
    throw new Error('ENOSPC');
  });

  await expect(storage.writeFile('automatic', 'backup.json', '{}')).rejects.toThrow('ENOSPC');

  expect(calls.slice(1)).toEqual([['delete', TEMPORARY_URI]]);
});

test('lists nothing before the directory exists', async () => {
  Directory.prototype.exists = false;

  expect(await storage.listFiles('automatic')).toEqual([]);
});

test('lists files but no directories', async () => {
  Directory.prototype.list.mockReturnValue([new File('backup.json'), new Directory('nested')]);

  expect(await storage.listFiles('automatic')).toMatchObject([
    { name: 'backup.json', sizeBytes: 42 },
  ]);
});

test('reads the bytes of a listed file', async () => {
  Directory.prototype.list.mockReturnValue([new File('backup.json')]);

  const [file] = await storage.listFiles('automatic');

  expect(await file.readBytes()).toEqual(Uint8Array.of(123, 125));
});

test('deletes a file from the directory of its kind', async () => {
  await storage.deleteFile('beforeRestore', 'backup.json');

  expect(calls).toEqual([['delete', 'file:///documents/backups/beforeRestore/backup.json']]);
});
