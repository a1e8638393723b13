import type { ReadableFile } from '@/lib/files/readable-file';

/** Wraps a browser upload, a stored blob or the result of Node's `openAsBlob`. */
export function createBlobFile(name: string, blob: Blob): ReadableFile {
  return {
    name,
    sizeBytes: blob.size,
    readBytes: async (startOffset, endOffset) =>
      new Uint8Array(await blob.slice(startOffset, endOffset).arrayBuffer()),
  };
}
