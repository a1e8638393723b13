import { File } from 'expo-file-system';
import { backupDatabaseAsync, defaultDatabaseDirectory, type SQLiteDatabase } from 'expo-sqlite';

import { BYTES_PER_MEGABYTE } from '@/lib/limits';
import {
  openNativeConnection,
  wrapNativeConnection,
} from '@/services/database-connection/expo-connection';

import type { DatabaseFile } from './database-file';
import { resolveBackupFile } from '../backup-storage/expo-backup-storage';

const DATABASE_NAME = 'nuthatch.db';
/** The main file moves first: left without its log, it would open with its last commits missing. */
const DATABASE_FILE_SUFFIXES = ['', '-wal', '-shm'];
/** Without a limit, the write-ahead log keeps the size of the largest transaction. */
const LOG_SIZE_LIMIT_BYTES = 8 * BYTES_PER_MEGABYTE;

function getDatabaseFile(suffix: string = ''): File {
  return new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix);
}

async function runWithConnection<Result>(
  file: File,
  work: (connection: SQLiteDatabase) => Promise<Result>,
): Promise<Result> {
  const connection = await openNativeConnection(file);
  try {
    return await work(connection);
  } finally {
    await connection.closeAsync();
  }
}

export function createExpoDatabaseFile(): DatabaseFile {
  let mainConnection: SQLiteDatabase | null = null;

  function closeMainConnection(): void {
    const connection = mainConnection;
    mainConnection = null;
    connection?.closeSync();
  }

  return {
    async open() {
      closeMainConnection();
      mainConnection = await openNativeConnection(getDatabaseFile());
      mainConnection.execSync('PRAGMA journal_mode = WAL');
      mainConnection.execSync(`PRAGMA journal_size_limit = ${LOG_SIZE_LIMIT_BYTES}`);
      return wrapNativeConnection(mainConnection).database;
    },

    async archive() {
      closeMainConnection();
      const archiveName = `damaged-${Date.now()}.db`;
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        const file = getDatabaseFile(suffix);
        if (file.exists) file.rename(archiveName + suffix);
      }
    },

    readRows: (query) =>
      runWithConnection(getDatabaseFile(), (connection) =>
        wrapNativeConnection(connection).readRows(query),
      ),

    copyTo: (path) =>
      runWithConnection(getDatabaseFile(), async (connection) => {
        const targetPath = decodeURIComponent(resolveBackupFile(path).uri.replace('file://', ''));
        await connection.runAsync('VACUUM INTO ?', targetPath);
      }),

    // SQLite's backup is one transaction on its destination. Renaming files would not be atomic,
    // because expo-file-system deletes the target of a move first.
    replaceWith: async (path) =>
      runWithConnection(resolveBackupFile(path), (sourceDatabase) =>
        runWithConnection(getDatabaseFile(), async (destDatabase) => {
          await backupDatabaseAsync({ sourceDatabase, destDatabase });
          // The data is already committed to the log, and a later commit retries the checkpoint.
          await destDatabase.execAsync('PRAGMA wal_checkpoint').catch(() => {});
        }),
      ),
  };
}
