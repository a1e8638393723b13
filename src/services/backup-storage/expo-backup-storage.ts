import { Directory, File, Paths } from 'expo-file-system';

import type { BackupKind, BackupStorage } from './backup-storage';

/** A fixed name, so that the next write replaces the remainder of an interrupted one. */
const TEMPORARY_FILE_NAME = 'incomplete.tmp';

function getDirectory(kind: BackupKind): Directory {
  return new Directory(Paths.document, 'backups', kind);
}

export function createExpoBackupStorage(): BackupStorage {
  return {
    async listFiles(kind) {
      const directory = getDirectory(kind);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map((file) => ({ name: file.name, sizeBytes: file.size, readBytes: () => file.bytes() }));
    },
    async writeFile(kind, fileName, text) {
      const file = new File(getDirectory(kind), TEMPORARY_FILE_NAME);
      try {
        file.create({ intermediates: true, overwrite: true });
        await file.write(text);
        // On both platforms `rename` throws instead of replacing an existing file.
        file.rename(fileName);
      } catch (error) {
        // A partial file would occupy the space that the database needs on a nearly full disk.
        if (file.exists) file.delete();
        throw error;
      }
    },
    async deleteFile(kind, fileName) {
      new File(getDirectory(kind), fileName).delete();
    },
  };
}
