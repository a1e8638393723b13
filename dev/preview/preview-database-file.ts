import { backupStore } from './preview-backup-storage';
import { createIndexedDbFileStore, loadSqlJs } from './preview-sql-js';
import { DATABASE_KEY } from './storage-keys';
import { createSqlJsDatabaseFile } from '../sql-js-storage';

const databaseStore = createIndexedDbFileStore();

function saveAfterCommit(source: string): void {
  if (!/^commit$/i.test(source)) return;
  // The microtask runs once the synchronous transaction has ended.
  queueMicrotask(() => databaseStore.writeFile(DATABASE_KEY, previewDatabaseFile.exportBytes()));
}

/** SQLite compiled to WebAssembly, saved to IndexedDB after each commit. */
export const previewDatabaseFile = createSqlJsDatabaseFile({
  loadSqlJs,
  databaseStore,
  backupStore,
  onQuery: saveAfterCommit,
});
