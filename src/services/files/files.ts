import type { ReadableFile } from '@/lib/files/readable-file';

/** A cache file that is written in pieces, because it may not fit in memory. */
export type OutputFile = {
  appendBytes: (bytes: Uint8Array) => void;
  /** Closes the file and opens the share sheet, like `shareFile`. */
  share: () => Promise<void>;
  /** Closes and deletes the file. */
  discard: () => void;
};

export type Files = {
  /**
   * Opens the document picker. Resolves to `null` when the user cancels. The file stays readable
   * until another one is picked.
   */
  pickFile: () => Promise<ReadableFile | null>;
  /** Opens the share sheet. Also resolves when the user cancels, so success is unknown. */
  shareFile: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
  createOutputFile: (file: { name: string; mimeType: string }) => OutputFile;
  /** Deletes the cached copies of picked files, or the files written for the share sheet. */
  clearCache: (cacheName: 'picked' | 'shared') => void;
  getFreeSpaceBytes: () => number;
};
