import type { ReadableFile } from '@/lib/files/readable-file';

/** Each kind has its own directory, so that neither evicts the other. */
export type BackupKind = 'automatic' | 'beforeRestore';

/** Backup files in the app's private storage. Works without the database. */
export type BackupStorage = {
  /** Lists every file of `kind`, in no particular order. */
  listFiles: (kind: BackupKind) => Promise<ReadableFile[]>;
  /** Creates `fileName`, which must be unused. It exists only once all of `text` is written. */
  writeFile: (kind: BackupKind, fileName: string, text: string) => Promise<void>;
  deleteFile: (kind: BackupKind, fileName: string) => Promise<void>;
};
