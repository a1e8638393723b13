import * as indexedDb from 'idb-keyval';

import type { MediaStorage } from '@/services/media/media-storage';

import { createBlobFile } from '../blob-file';

/** Stores each media file as a blob in IndexedDB. */
export function createPreviewMediaStorage(): MediaStorage {
  const store = indexedDb.createStore('media', 'files');

  return {
    writeFile(fileName, bytes) {
      // A browser detects every other image type from its content.
      const type = fileName.endsWith('.svg') ? 'image/svg+xml' : '';
      return indexedDb.set(fileName, new Blob([bytes.slice()], { type }), store);
    },
    async openFile(fileName) {
      const blob = await indexedDb.get<Blob>(fileName, store);
      return blob ? createBlobFile(fileName, blob) : null;
    },
    async getUri(fileName) {
      const blob = await indexedDb.get<Blob>(fileName, store);
      return blob ? URL.createObjectURL(blob) : null;
    },
    listFileNames: () => indexedDb.keys<string>(store),
    deleteFile: (fileName) => indexedDb.del(fileName, store),
  };
}
