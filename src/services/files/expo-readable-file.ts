import { FileMode, type File } from 'expo-file-system';

import type { ReadableFile } from '@/lib/files/readable-file';

export function createExpoReadableFile(file: File, name: string = file.name): ReadableFile {
  const sizeBytes = file.size;
  return {
    name,
    sizeBytes,
    async readBytes(startOffset = 0, endOffset = sizeBytes) {
      // Unlike a file handle, `bytes` reads off the JavaScript thread.
      if (startOffset === 0 && endOffset === sizeBytes) return file.bytes();
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = startOffset;
        return handle.readBytes(endOffset - startOffset);
      } finally {
        handle.close();
      }
    },
  };
}
