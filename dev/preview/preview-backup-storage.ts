import * as indexedDb from 'idb-keyval';

import type { BackupKind, BackupStorage } from '@/services/backup-storage/backup-storage';

/** Stores each backup as a blob, in one IndexedDB database per kind. */
export function createPreviewBackupStorage(): BackupStorage {
  const stores: Record<BackupKind, indexedDb.UseStore> = {
    automatic: indexedDb.createStore('automatic-backups', 'files'),
    beforeRestore: indexedDb.createStore('before-restore-backups', 'files'),
  };

  return {
    async listFiles(kind) {
      const entries = await indexedDb.entries<string, Blob>(stores[kind]);
      return entries.map(([name, blob]) => ({
        name,
        sizeBytes: blob.size,
        readBytes: async () => new Uint8Array(await blob.arrayBuffer()),
      }));
    },
    writeFile: (kind, fileName, text) => indexedDb.set(fileName, new Blob([text]), stores[kind]),
    deleteFile: (kind, fileName) => indexedDb.del(fileName, stores[kind]),
  };
}
