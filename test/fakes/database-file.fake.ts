import initSqlJs from 'sql.js/dist/sql-wasm.js';

import { wrapSqlJsConnection } from '../../dev/sql-js-database';

const WRITE_PATTERN = /^(insert|update|delete)/i;

/** An in-memory SQLite file whose contents survive `open`, as across an app restart. */
export function createFakeDatabaseFile(initialBytes?) {
  let bytes = initialBytes;
  let connection = null;
  let failingPattern = null;

  function throwOnFailingQuery(source) {
    if (failingPattern?.test(source)) throw new Error('database or disk is full');
  }

  return {
    open: jest.fn(async () => {
      const sqlJs = await initSqlJs();
      connection ??= wrapSqlJsConnection(new sqlJs.Database(bytes), throwOnFailingQuery);
      return connection.database;
    }),
    archive: jest.fn(async () => {
      bytes = undefined;
      connection = null;
    }),
    exportBytes: () => connection.exportBytes(),
    /** Makes each statement whose SQL text matches `pattern` fail as on a full disk. */
    failWrites(pattern = WRITE_PATTERN) {
      failingPattern = pattern;
    },
    allowWrites() {
      failingPattern = null;
    },
  };
}
