import type { SqlJsStatic } from 'sql.js';

import type { BackupStorage } from '@/services/backup-storage/backup-storage';
import type { DatabaseFile } from '@/services/database/database-file';
import type { MediaStorage } from '@/services/media/media-storage';

import { DATABASE_KEY } from './preview/storage-keys';
import { wrapSqlJsConnection, type SqlJsConnectionWrapper } from './sql-js-database';

/** Stands in for a file system. Its names can contain slashes. */
export type FileStore = Pick<
  MediaStorage,
  'openFile' | 'writeFile' | 'deleteFile' | 'listFileNames'
>;

type LoadSqlJs = () => Promise<SqlJsStatic>;

type DatabaseFileOptions = {
  loadSqlJs: LoadSqlJs;
  /** Holds the database under `DATABASE_KEY`. */
  databaseStore: FileStore;
  backupStore: FileStore;
  onQuery?: (source: string) => void;
};

async function readOptionalFile(store: FileStore, name: string): Promise<Uint8Array | undefined> {
  return (await store.openFile(name))?.readBytes();
}

async function readFile(store: FileStore, name: string): Promise<Uint8Array> {
  const bytes = await readOptionalFile(store, name);
  if (!bytes) throw new Error(`File "${name}" does not exist`);
  return bytes;
}

export function createSqlJsBackupStorage(
  loadSqlJs: LoadSqlJs,
  store: FileStore,
  onQuery?: (source: string) => void,
): BackupStorage {
  async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
    if (await store.openFile(targetPath)) throw new Error(`File "${targetPath}" already exists`);
    await store.writeFile(targetPath, await readFile(store, sourcePath));
  }

  return {
    async listFiles(directory) {
      const prefix = `${directory}/`;
      const paths = (await store.listFileNames()).filter((path) => path.startsWith(prefix));
      const files = await Promise.all(paths.map(store.openFile));
      return files.flatMap((file) =>
        file ? { ...file, name: file.name.slice(prefix.length) } : [],
      );
    },
    writeFile: (path, text) => store.writeFile(path, new TextEncoder().encode(text)),
    copyFile,
    async moveFile(sourcePath, targetPath) {
      await copyFile(sourcePath, targetPath);
      await store.deleteFile(sourcePath);
    },
    deleteFile: (path) => store.deleteFile(path),
    async openDatabase(path) {
      const sqlJs = await loadSqlJs();
      const connection = new sqlJs.Database(await readOptionalFile(store, path));
      const { database, exportBytes } = wrapSqlJsConnection(connection, onQuery);
      return {
        database,
        readRows: async (query) => database.all(query),
        async close() {
          // `export` refuses an open transaction. The savepoint makes the rollback valid without one.
          connection.run('SAVEPOINT closing; ROLLBACK');
          const bytes = exportBytes();
          connection.close();
          await store.writeFile(path, bytes);
        },
      };
    },
  };
}

/** Keeps the database in memory once it is opened. `exportBytes` lets the caller persist it. */
export function createSqlJsDatabaseFile({
  loadSqlJs,
  databaseStore,
  backupStore,
  onQuery,
}: DatabaseFileOptions): DatabaseFile & { exportBytes: () => Uint8Array } {
  let wrapper: SqlJsConnectionWrapper | null = null;

  async function openConnection(): Promise<SqlJsConnectionWrapper> {
    if (wrapper) return wrapper;
    const [sqlJs, bytes] = await Promise.all([
      loadSqlJs(),
      readOptionalFile(databaseStore, DATABASE_KEY),
    ]);
    wrapper ??= wrapSqlJsConnection(new sqlJs.Database(bytes), onQuery);
    return wrapper;
  }

  const exportBytes = (): Uint8Array => wrapper?.exportBytes() ?? new Uint8Array();

  return {
    exportBytes,
    open: async () => (await openConnection()).database,
    readRows: async (query) => (await openConnection()).database.all(query),
    copyTo: (path) => backupStore.writeFile(path, exportBytes()),
    async archive() {
      const bytes = await readOptionalFile(databaseStore, DATABASE_KEY);
      if (bytes) await databaseStore.writeFile(`archived-${Date.now()}.db`, bytes);
      await databaseStore.deleteFile(DATABASE_KEY);
      wrapper = null;
    },
    async replaceWith(path) {
      const [sqlJs, bytes] = await Promise.all([loadSqlJs(), readFile(backupStore, path)]);
      await databaseStore.writeFile(DATABASE_KEY, bytes);
      wrapper?.replaceConnection(new sqlJs.Database(bytes));
    },
  };
}
