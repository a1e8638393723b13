import { Directory, File, Paths } from 'expo-file-system';

import {
  openNativeConnection,
  wrapNativeConnection,
} from '@/services/database-connection/expo-connection';

import type { BackupPath, BackupStorage } from './backup-storage';
import { createExpoReadableFile } from '../files/expo-readable-file';

const ROOT_DIRECTORY_NAME = 'backups';

/** Returns the file at `path`, creating its directory if necessary. */
export function resolveBackupFile(path: BackupPath): File {
  const file = new File(Paths.document, ROOT_DIRECTORY_NAME, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export function createExpoBackupStorage(): BackupStorage {
  return {
    async listFiles(directoryName) {
      const directory = new Directory(Paths.document, ROOT_DIRECTORY_NAME, directoryName);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => createExpoReadableFile(file));
    },
    writeFile: async (path, text) => resolveBackupFile(path).write(text),
    copyFile: async (sourcePath, targetPath) =>
      resolveBackupFile(sourcePath).copy(resolveBackupFile(targetPath)),
    moveFile: async (sourcePath, targetPath) =>
      resolveBackupFile(sourcePath).move(resolveBackupFile(targetPath)),
    deleteFile: async (path) => resolveBackupFile(path).delete(),
    openDatabase: async (path) =>
      wrapNativeConnection(await openNativeConnection(resolveBackupFile(path))),
  };
}
