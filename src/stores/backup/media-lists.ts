import { parseMediaList } from '@/db/backup/media-references';
import type { BackupPath, BackupStorage } from '@/services/backup-storage/backup-storage';

const MEDIA_LIST_SUFFIX = '.media';
const DIRECTORIES = ['automatic', 'beforeRestore', 'damaged'] as const;

/** Protects the files in `mediaList` from cleaning, on behalf of the database at `databasePath`. */
export function writeMediaList(
  backupStorage: BackupStorage,
  databasePath: BackupPath,
  mediaList: string,
): Promise<void> {
  return backupStorage.writeFile(`${databasePath}${MEDIA_LIST_SUFFIX}`, mediaList);
}

export function copyMediaList(
  backupStorage: BackupStorage,
  sourceDatabasePath: BackupPath,
  targetDatabasePath: BackupPath,
): Promise<void> {
  return backupStorage.copyFile(
    `${sourceDatabasePath}${MEDIA_LIST_SUFFIX}`,
    `${targetDatabasePath}${MEDIA_LIST_SUFFIX}`,
  );
}

/** Returns the members of `fileNames` that no media list protects. */
export async function selectUnlistedMedia(
  backupStorage: BackupStorage,
  fileNames: string[],
): Promise<string[]> {
  const unlistedNames = new Set(fileNames);
  for (const directory of DIRECTORIES) {
    for (const file of await backupStorage.listFiles(directory)) {
      if (unlistedNames.size === 0) return [];
      if (!file.name.endsWith(MEDIA_LIST_SUFFIX)) continue;
      const mediaList = new TextDecoder().decode(await file.readBytes());
      for (const fileName of parseMediaList(mediaList)) unlistedNames.delete(fileName);
    }
  }
  return [...unlistedNames];
}
