import { Asset } from 'expo-asset';
import * as indexedDb from 'idb-keyval';
import type { SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmAsset from 'sql.js/dist/sql-wasm-browser.wasm';

import { createByteFile } from '../memory-file-store';
import type { FileStore } from '../sql-js-storage';

export function loadSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs({ locateFile: () => Asset.fromModule(wasmAsset).uri });
}

/** Without `databaseName`, uses the default database of idb-keyval. */
export function createIndexedDbFileStore(databaseName?: string): FileStore {
  const store = databaseName ? indexedDb.createStore(databaseName, 'files') : undefined;
  return {
    async openFile(name) {
      const bytes = await indexedDb.get<Uint8Array>(name, store);
      return bytes ? createByteFile(name, bytes) : null;
    },
    writeFile: (name, bytes) => indexedDb.set(name, bytes, store),
    deleteFile: (name) => indexedDb.del(name, store),
    listFileNames: () => indexedDb.keys<string>(store),
  };
}
