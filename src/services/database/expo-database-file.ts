import { drizzle } from 'drizzle-orm/expo-sqlite';
import { File } from 'expo-file-system';
import {
  defaultDatabaseDirectory,
  openDatabaseSync,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { DatabaseFile } from './database-file';

const DATABASE_NAME = 'nuthatch.db';
const DATABASE_FILE_SUFFIXES = ['-wal', '-shm', ''];

/**
 * Makes `connection` reuse one statement per SQL text. drizzle prepares a statement for each query
 * and never finalizes it, which would leak native memory until the connection closes.
 */
function cacheStatements(connection: SQLiteDatabase): void {
  const statements = new Map<string, SQLiteStatement>();
  const prepareStatement = connection.prepareSync.bind(connection);
  connection.prepareSync = (source) => {
    const statement = statements.get(source) ?? prepareStatement(source);
    statements.set(source, statement);
    return statement;
  };
}

export function createExpoDatabaseFile(): DatabaseFile {
  let connection: SQLiteDatabase | null = null;

  function closeConnection(): void {
    connection?.closeSync();
    connection = null;
  }

  return {
    async open() {
      closeConnection();
      connection = openDatabaseSync(DATABASE_NAME);
      connection.execSync('PRAGMA journal_mode = WAL');
      cacheStatements(connection);
      return drizzle(connection);
    },
    async archive() {
      closeConnection();
      const archiveName = `damaged-${Date.now()}.db`;
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        const file = new File(`file://${defaultDatabaseDirectory}`, DATABASE_NAME + suffix);
        if (file.exists) file.rename(archiveName + suffix);
      }
    },
  };
}
