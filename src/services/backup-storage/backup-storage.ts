import type { BackupKind } from '@/lib/backup/retention';
import type { ReadableFile } from '@/lib/files/readable-file';
import type { DatabaseConnection } from '@/services/database-connection/database-connection';

/** `temporary` holds unfinished files, and `damaged` the media lists of archived databases. */
type BackupDirectory = BackupKind | 'temporary' | 'damaged';

export type BackupPath = `${BackupDirectory}/${string}`;

/** Backup files in the app's private storage. Works without the database. */
export type BackupStorage = {
  /** Lists every file in `directory`, in no particular order. */
  listFiles: (directory: BackupDirectory) => Promise<ReadableFile[]>;
  writeFile: (path: BackupPath, text: string) => Promise<void>;
  /** `targetPath` must be unused. */
  copyFile: (sourcePath: BackupPath, targetPath: BackupPath) => Promise<void>;
  /** `targetPath` must be unused. */
  moveFile: (sourcePath: BackupPath, targetPath: BackupPath) => Promise<void>;
  deleteFile: (path: BackupPath) => Promise<void>;
  /** Opens or creates the SQLite file at `path`, with foreign keys off. */
  openDatabase: (path: BackupPath) => Promise<DatabaseConnection>;
};
