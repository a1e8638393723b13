import { sql } from 'drizzle-orm';
import { openDatabaseSync } from 'expo-sqlite';

import { createExpoDatabaseFile } from './expo-database-file';

const mockRenameFile = jest.fn();

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/SQLite',
  openDatabaseSync: jest.fn(),
}));
jest.mock('expo-file-system', () => ({
  File: jest.fn((directoryUri, fileName) => ({
    exists: !fileName.endsWith('-shm'),
    rename: (newName) => mockRenameFile(`${directoryUri}/${fileName}`, newName),
  })),
}));

async function openDatabaseFile() {
  const prepareSync = jest.fn(() => ({ executeSync: () => ({}) }));
  const connection = { prepareSync, execSync: jest.fn(), closeSync: jest.fn() };
  openDatabaseSync.mockReturnValue(connection);
  const databaseFile = createExpoDatabaseFile();
  return { databaseFile, database: await databaseFile.open(), connection, prepareSync };
}

test('enables write-ahead logging', async () => {
  const { connection } = await openDatabaseFile();

  expect(connection.execSync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

test('prepares one statement for queries that differ only in their values', async () => {
  const { database, prepareSync } = await openDatabaseFile();

  database.run(sql`delete from cards where id = ${'card-1'}`);
  database.run(sql`delete from cards where id = ${'card-2'}`);

  expect(prepareSync).toHaveBeenCalledTimes(1);
});

test('closes the previous connection when it opens again', async () => {
  const { databaseFile, connection } = await openDatabaseFile();

  await databaseFile.open();

  expect(connection.closeSync).toHaveBeenCalledTimes(1);
});

test('archives the database together with its write-ahead log', async () => {
  jest.useFakeTimers({ now: 1000 });
  const { databaseFile } = await openDatabaseFile();

  await databaseFile.archive();

  expect(mockRenameFile.mock.calls).toEqual([
    ['file:///data/SQLite/nuthatch.db-wal', 'damaged-1000.db-wal'],
    ['file:///data/SQLite/nuthatch.db', 'damaged-1000.db'],
  ]);
});
