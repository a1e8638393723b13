import { openDatabaseAsync } from 'expo-sqlite';

import { expoScratchDatabases } from './expo-scratch-databases';

const mockCalls = [];

jest.mock('expo-crypto', () => ({ randomUUID: () => 'id' }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: { uri: 'file:///cache' } },
  FileMode: { WriteOnly: 'w' },
  Directory: jest.fn((parent, name) => ({
    uri: `${parent.uri}/${name}`,
    exists: true,
    delete: () => mockCalls.push(`delete ${name}`),
  })),
  File: jest.fn(() => ({
    create() {},
    open: () => ({
      writeBytes: (bytes) => mockCalls.push(`write ${bytes}`),
      close: () => mockCalls.push('close file'),
    }),
  })),
}));

beforeEach(() => {
  mockCalls.length = 0;
  openDatabaseAsync.mockImplementation(async (name, _options, directoryUri) => {
    mockCalls.push(`open ${directoryUri}/${name}`);
    return { closeAsync: async () => mockCalls.push('close database') };
  });
});

test('opens the database once its file is complete', async () => {
  await expoScratchDatabases.open(async (appendChunk) => appendChunk(Uint8Array.of(1, 2)));

  expect(mockCalls).toEqual([
    'write 1,2',
    'close file',
    'open file:///cache/scratch-databases/id/scratch.db',
  ]);
});

test('deletes the files after closing the database', async () => {
  const connection = await expoScratchDatabases.open(async () => {});

  await connection.close();

  expect(mockCalls.slice(-2)).toEqual(['close database', 'delete id']);
});

test('deletes a file that failed to be written', async () => {
  await expect(
    expoScratchDatabases.open(() => Promise.reject(new Error('ENOSPC'))),
  ).rejects.toThrow('ENOSPC');

  expect(mockCalls).toEqual(['close file', 'delete id']);
});
