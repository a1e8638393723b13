import { drizzle } from 'drizzle-orm/expo-sqlite';
import { SQLiteSyncDialect } from 'drizzle-orm/sqlite-core';
import type { File } from 'expo-file-system';
import {
  openDatabaseAsync,
  type SQLiteBindValue,
  type SQLiteDatabase,
  type SQLiteStatement,
} from 'expo-sqlite';

import type { DatabaseConnection } from './database-connection';

/** A commit waits this long for a restore that holds the write lock on another connection. */
const BUSY_TIMEOUT_MS = 30_000;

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

/** Opens a separate connection, because an asynchronous call blocks all others on its own. */
export async function openNativeConnection(file: File): Promise<SQLiteDatabase> {
  const connection = await openDatabaseAsync(
    file.name,
    { useNewConnection: true },
    file.parentDirectory.uri,
  );
  connection.execSync(`PRAGMA busy_timeout = ${BUSY_TIMEOUT_MS}`);
  return connection;
}

export function wrapNativeConnection(connection: SQLiteDatabase): DatabaseConnection {
  cacheStatements(connection);
  return {
    database: drizzle(connection),
    readRows(query) {
      const { sql, params } = new SQLiteSyncDialect().sqlToQuery(query);
      return connection.getAllAsync(sql, params as SQLiteBindValue[]);
    },
    close: () => connection.closeAsync(),
  };
}
