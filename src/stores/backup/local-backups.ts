import { readSnapshot } from '@/db/backup/read-snapshot';
import { serializeBackup } from '@/db/backup/serialize-backup';
import {
  formatBackupFileName,
  parseBackupFileName,
  selectExpiredBackups,
  type LocalBackupMetadata,
} from '@/lib/backup/local-backup-metadata';
import type { ReadableFile } from '@/lib/files/readable-file';
import type { BackupKind, BackupStorage } from '@/services/backup-storage/backup-storage';

import type { CoreRuntime } from '../core-runtime';

export type LocalBackup = LocalBackupMetadata & { file: ReadableFile };

/** Returns the backups of `kind`, newest first. */
export async function listLocalBackups(
  backupStorage: BackupStorage,
  kind: BackupKind,
): Promise<LocalBackup[]> {
  const files = await backupStorage.listFiles(kind);
  return files
    .flatMap((file) => {
      const metadata = parseBackupFileName(file.name);
      return metadata ? [{ ...metadata, file }] : [];
    })
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** Saves the current data as the newest backup of `kind` and returns its file name. */
export async function saveLocalBackup(
  { database, services: { backupStorage, clock } }: CoreRuntime,
  kind: BackupKind,
): Promise<string> {
  const [newestBackup] = await listLocalBackups(backupStorage, kind);
  const snapshot = readSnapshot(database);
  const createdAt = clock.now();
  const fileName = formatBackupFileName({
    sequenceNumber: (newestBackup?.sequenceNumber ?? 0) + 1,
    createdAt,
    cardCount: snapshot.cards.length,
  });
  await backupStorage.writeFile(kind, fileName, serializeBackup(snapshot, createdAt));
  return fileName;
}

export async function deleteExpiredBackups(
  backupStorage: BackupStorage,
  kind: BackupKind,
): Promise<void> {
  for (const { file } of selectExpiredBackups(await listLocalBackups(backupStorage, kind))) {
    await backupStorage.deleteFile(kind, file.name);
  }
}
