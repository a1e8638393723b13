import { backupStore } from './preview-backup-storage';
import { createIndexedDbFileStore, loadSqlJs } from './preview-sql-js';
import { DATABASE_KEY, IN_MEMORY_DATABASE_KEY } from './storage-keys';
import { createSqlJsDatabaseFile } from '../sql-js-storage';

const databaseStore = createIndexedDbFileStore();

let isInTransaction = false;

/** sql.js cannot export during a transaction. The end of that transaction saves instead. */
function saveDatabase(): void {
  if (isInTransaction || localStorage.getItem(IN_MEMORY_DATABASE_KEY)) return;
  void databaseStore.writeFile(DATABASE_KEY, previewDatabaseFile.exportBytes());
}

function saveAfterTransaction(source: string): void {
  if (source === 'begin') isInTransaction = true;
  if (source !== 'commit' && source !== 'rollback') return;
  isInTransaction = false;
  // The microtask runs once the statement has ended.
  queueMicrotask(saveDatabase);
}

/** SQLite compiled to WebAssembly, saved to IndexedDB after each commit. */
export const previewDatabaseFile = createSqlJsDatabaseFile({
  loadSqlJs,
  databaseStore,
  backupStore,
  onQuery: saveAfterTransaction,
});
