import { createMemoryFileStore } from '../../dev/memory-file-store';
import { DATABASE_KEY } from '../../dev/preview/storage-keys';
import { createSqlJsDatabaseFile } from '../../dev/sql-js-storage';
import { loadSqlJs } from '../support/sql-js-connections';

const WRITE_PATTERN = /^(insert|update|delete)/i;

export function spyOnMethods(service) {
  return Object.fromEntries(
    Object.entries(service).map(([name, method]) => [name, jest.fn(method)]),
  );
}

export function createWriteFailures() {
  let failingPattern = null;
  return {
    throwOnFailingQuery(source) {
      if (failingPattern?.test(source)) throw new Error('database or disk is full');
    },
    /** Makes each statement whose SQL text matches `pattern` fail as on a full disk. */
    failWrites(pattern = WRITE_PATTERN) {
      failingPattern = pattern;
    },
    allowWrites() {
      failingPattern = null;
    },
  };
}

/** An in-memory SQLite file whose contents survive `open`, as across an app restart. */
export function createFakeDatabaseFile(initialBytes, backupStorage) {
  const { throwOnFailingQuery, failWrites, allowWrites } = createWriteFailures();
  const databaseFile = createSqlJsDatabaseFile({
    loadSqlJs,
    databaseStore: createMemoryFileStore(new Map([[DATABASE_KEY, initialBytes]])),
    backupStore: backupStorage.fileStore,
    onQuery: throwOnFailingQuery,
  });
  return { ...spyOnMethods(databaseFile), failWrites, allowWrites };
}
