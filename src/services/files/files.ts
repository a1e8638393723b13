import type { ReadableFile } from '@/lib/files/readable-file';

export type Files = {
  /** Opens the document picker. Resolves to `null` when the user cancels. */
  pickFile: () => Promise<ReadableFile | null>;
  /** Opens the share sheet. Also resolves when the user cancels, so success is unknown. */
  shareFile: (file: { name: string; mimeType: string; text: string }) => Promise<void>;
  getFreeSpaceBytes: () => number;
};
