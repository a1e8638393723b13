import type { ReadableFile } from '@/lib/files/readable-file';

/** The images and sounds of cards and books. Each `fileName` comes from `buildMediaFileName`. */
export type MediaStorage = {
  writeFile: (fileName: string, bytes: Uint8Array) => Promise<void>;
  /** Resolves to `null` when the file is missing. */
  openFile: (fileName: string) => Promise<ReadableFile | null>;
  /** Resolves to a URI for an image view or a player, or to `null` when the file is missing. */
  getUri: (fileName: string) => Promise<string | null>;
  listFileNames: () => Promise<string[]>;
  /** Does nothing when the file is missing. */
  deleteFile: (fileName: string) => Promise<void>;
};
