import { sql } from 'drizzle-orm';
import { calls } from 'expo-file-system';
import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { createExpoDatabaseFile } from './expo-database-file';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/data/SQLite',
  openDatabaseAsync: jest.fn(),
  backupDatabaseAsync: jest.fn(),
}));
jest.mock('expo-file-system', () =>
  jest.requireActual('../../../test/fakes/expo-file-system.fake'),
);

let connections;
let prepareSync;
let execAsync;
let databaseFile;
let database;

beforeEach(async () => {
  connections = [];
  prepareSync = jest.fn(() => ({ executeSync: () => ({}) }));
  execAsync = jest.fn(async () => {});
  openDatabaseAsync.mockImplementation(async (name, _, directory) => {
    const methods = {
      execSync: jest.fn(),
      runAsync: jest.fn(),
      closeSync: jest.fn(),
      closeAsync: jest.fn(),
    };
    connections.push({ uri: `${directory}/${name}`, prepareSync, execAsync, ...methods });
    return connections.at(-1);
  });
  databaseFile = createExpoDatabaseFile();
  database = await databaseFile.open();
});

test('opens the file that version 1 used', () => {
  expect(connections[0].uri).toBe('file:///data/SQLite/nuthatch.db');
});

test('enables write-ahead logging', () => {
  expect(connections[0].execSync).toHaveBeenCalledWith('PRAGMA journal_mode = WAL');
});

test('prepares one statement for queries that differ only in their values', () => {
  database.run(sql`delete from cards where id = ${'card-1'}`);
  database.run(sql`delete from cards where id = ${'card-2'}`);

  expect(prepareSync).toHaveBeenCalledTimes(1);
});

test('closes the previous connection when it opens again', async () => {
  await databaseFile.open();

  expect(connections[0].closeSync).toHaveBeenCalledTimes(1);
});

test('archives the database before its write-ahead log', async () => {
  jest.useFakeTimers({ now: 1000 });

  await databaseFile.archive();

  expect(calls).toEqual([
    ['rename', 'file:///data/SQLite/nuthatch.db', 'damaged-1000.db'],
    ['rename', 'file:///data/SQLite/nuthatch.db-wal', 'damaged-1000.db-wal'],
    ['rename', 'file:///data/SQLite/nuthatch.db-shm', 'damaged-1000.db-shm'],
  ]);
});

test('copies to a plain path on a second connection', async () => {
  await databaseFile.copyTo('temporary/a.db');

  expect(connections[1].runAsync).toHaveBeenCalledWith(
    'VACUUM INTO ?',
    '/my documents/backups/temporary/a.db',
  );
});

test('replaces its contents with those of the given file', async () => {
  await databaseFile.replaceWith('temporary/a.db');

  expect(backupDatabaseAsync.mock.lastCall[0]).toMatchObject({
    sourceDatabase: { uri: 'file:///my%20documents/backups/temporary/a.db' },
    destDatabase: { uri: 'file:///data/SQLite/nuthatch.db' },
  });
});

test('closes the connections of a failed replacement', async () => {
  backupDatabaseAsync.mockRejectedValueOnce(new Error('database or disk is full'));

  await databaseFile.replaceWith('temporary/a.db').catch(() => {});

  expect(connections.map(({ closeAsync }) => closeAsync.mock.calls.length)).toEqual([0, 1, 1]);
});

test('completes a replacement whose checkpoint fails', async () => {
  execAsync.mockRejectedValue(new Error('database or disk is full'));

  await expect(databaseFile.replaceWith('temporary/a.db')).resolves.toBeUndefined();
});
