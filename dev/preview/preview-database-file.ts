import { Asset } from 'expo-asset';
import * as indexedDb from 'idb-keyval';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import type { DatabaseFile } from '@/services/database/database-file';

import { wrapSqlJsConnection } from '../sql-js-database';
import { DATABASE_KEY } from './storage-keys';

/** SQLite compiled to WebAssembly, saved to IndexedDB after each commit. */
export const previewDatabaseFile: DatabaseFile = {
  async open() {
    const [sqlJs, bytes] = await Promise.all([
      initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri }),
      indexedDb.get<Uint8Array>(DATABASE_KEY),
    ]);
    const { database, exportBytes } = wrapSqlJsConnection(new sqlJs.Database(bytes), (source) => {
      // The microtask runs once the synchronous transaction has ended.
      if (/^commit$/i.test(source))
        queueMicrotask(() => indexedDb.set(DATABASE_KEY, exportBytes()));
    });
    return database;
  },
  async archive() {
    await indexedDb.set(`archived-${Date.now()}.db`, await indexedDb.get(DATABASE_KEY));
    await indexedDb.del(DATABASE_KEY);
  },
};
