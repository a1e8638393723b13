import { drizzle } from 'drizzle-orm/sql-js';
import type { Database as SqlJsConnection, Statement } from 'sql.js';

import type { Database } from '@/db/database';

export type SqlJsDatabase = {
  database: Database;
  /** Returns the contents of the SQLite file. */
  exportBytes: () => Uint8Array;
};

export type SqlJsConnectionWrapper = SqlJsDatabase & {
  /** Closes the current connection, and keeps `database` valid on `nextConnection`. */
  replaceConnection: (nextConnection: SqlJsConnection) => void;
};

/** expo-sqlite is compiled with this as its default. */
const TEMP_STORE_PRAGMA = 'PRAGMA temp_store = MEMORY';

/**
 * Wraps `initialConnection` in drizzle with one cached statement per SQL text, as on a phone.
 * `onQuery` runs before each query.
 */
export function wrapSqlJsConnection(
  initialConnection: SqlJsConnection,
  onQuery?: (source: string) => void,
): SqlJsConnectionWrapper {
  let connection = initialConnection;
  const statements = new Map<string, Statement>();
  connection.run(TEMP_STORE_PRAGMA);

  function prepareStatement(source: string): Partial<Statement> {
    onQuery?.(source);
    const statement = statements.get(source) ?? connection.prepare(source);
    statements.set(source, statement);
    return {
      bind: (values) => statement.bind(values),
      step: () => statement.step(),
      run: (values) => statement.run(values),
      get: (values) => statement.get(values),
      getAsObject: (values) => statement.getAsObject(values),
      // drizzle frees a statement after each query; a reset keeps it usable.
      free() {
        statement.reset();
        return true;
      },
    };
  }

  return {
    database: drizzle({ prepare: prepareStatement } as SqlJsConnection),
    exportBytes() {
      // `export` reopens the connection, which frees its statements and resets its pragmas.
      const bytes = connection.export();
      statements.clear();
      connection.run(`${TEMP_STORE_PRAGMA}; PRAGMA foreign_keys = ON`);
      return bytes;
    },
    replaceConnection(nextConnection) {
      connection.close();
      statements.clear();
      connection = nextConnection;
      connection.run(`${TEMP_STORE_PRAGMA}; PRAGMA foreign_keys = ON`);
    },
  };
}
