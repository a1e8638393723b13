import type { ReadableFile } from '@/lib/files/readable-file';

import type { FileStore } from './sql-js-storage';

export function createByteFile(name: string, bytes: Uint8Array): ReadableFile {
  return {
    name,
    sizeBytes: bytes.length,
    readBytes: async (startOffset, endOffset) => bytes.slice(startOffset, endOffset),
  };
}

export function createMemoryFileStore(storedFiles: Map<string, Uint8Array> = new Map()): FileStore {
  return {
    async openFile(name) {
      const bytes = storedFiles.get(name);
      return bytes ? createByteFile(name, bytes) : null;
    },
    async writeFile(name, bytes) {
      storedFiles.set(name, bytes);
    },
    async deleteFile(name) {
      storedFiles.delete(name);
    },
    listFileNames: async () => [...storedFiles.keys()],
  };
}
