import { createWriteFailures, spyOnMethods } from './database-file.fake';
import { createMemoryFileStore } from '../../dev/memory-file-store';
import { createSqlJsBackupStorage } from '../../dev/sql-js-storage';
import { loadSqlJs } from '../support/sql-js-connections';

/** `storedFiles` maps each path, such as "automatic/1-0-3.json", to its bytes. */
export function createFakeBackupStorage() {
  const storedFiles = new Map();
  const fileStore = createMemoryFileStore(storedFiles);
  const { throwOnFailingQuery, failWrites } = createWriteFailures();
  return {
    ...spyOnMethods(createSqlJsBackupStorage(loadSqlJs, fileStore, throwOnFailingQuery)),
    storedFiles,
    fileStore,
    failWrites,
  };
}
