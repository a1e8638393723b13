import { readDataVersion } from '@/db/backup/data-version';
import { getDatabaseSizeBytes } from '@/db/backup/database-size';
import { readMediaList } from '@/db/backup/media-references';
import { countAllCards } from '@/db/cards/cards';
import { isDatabaseIntact } from '@/db/is-database-intact';
import type { AsyncReader } from '@/db/sql/async-reader';
import { BackupError } from '@/lib/backup/backup-error';
import {
  formatBackupFileName,
  parseBackupFileName,
  type LocalBackupMetadata,
} from '@/lib/backup/local-backup-metadata';
import { selectExpiredBackups, type BackupKind } from '@/lib/backup/retention';
import type { ReadableFile } from '@/lib/files/readable-file';
import type { BackupPath, BackupStorage } from '@/services/backup-storage/backup-storage';

import { writeMediaList } from './media-lists';
import { assertFreeSpace, runWithDatabase, runWithTemporaryFile } from './temporary-files';
import type { CoreRuntime } from '../core-runtime';

export type LocalBackup = LocalBackupMetadata & { path: BackupPath; file: ReadableFile };

export async function assertDatabaseIntact(reader: AsyncReader): Promise<void> {
  if (!(await isDatabaseIntact(reader))) throw new BackupError({ cause: 'damagedDatabase' });
}

/** Returns the backups of `kind`, newest first. */
export async function listLocalBackups(
  backupStorage: BackupStorage,
  kind: BackupKind,
): Promise<LocalBackup[]> {
  const files = await backupStorage.listFiles(kind);
  return files
    .flatMap((file) => {
      const metadata = parseBackupFileName(file.name);
      return metadata ? [{ ...metadata, file, path: `${kind}/${file.name}` as const }] : [];
    })
    .sort((first, second) => second.sequenceNumber - first.sequenceNumber);
}

/** Copies the database to the newest backup of `kind`, which is listed only once it is checked. */
export async function saveLocalBackup(
  { database, services }: CoreRuntime,
  kind: BackupKind,
): Promise<void> {
  const { backupStorage, clock, databaseFile } = services;
  const temporaryPath = `temporary/${kind}.db` as const;
  const createdAt = clock.now();
  // A copy is rebuilt row by row, so one of a damaged database can be valid but incomplete.
  await assertDatabaseIntact(databaseFile);
  assertFreeSpace(services, getDatabaseSizeBytes(database));

  await runWithTemporaryFile(services, temporaryPath, async () => {
    await databaseFile.copyTo(temporaryPath);
    const contents = await runWithDatabase(services, temporaryPath, async (copy) => {
      if (!(await isDatabaseIntact(copy))) throw new Error(`${temporaryPath} failed quick_check`);
      return {
        cardCount: countAllCards(copy.database),
        dataVersion: readDataVersion(copy.database),
        mediaList: await readMediaList(copy),
      };
    });

    const [newestBackup] = await listLocalBackups(backupStorage, kind);
    const sequenceNumber = (newestBackup?.sequenceNumber ?? 0) + 1;
    const fileName = formatBackupFileName({ ...contents, sequenceNumber, createdAt });
    await writeMediaList(backupStorage, `${kind}/${fileName}`, contents.mediaList);
    await backupStorage.moveFile(temporaryPath, `${kind}/${fileName}`);
  });
}

/** Deletes `backups`, then each file of `kind` that belongs to no backup, such as a media list. */
export async function deleteLocalBackups(
  backupStorage: BackupStorage,
  kind: BackupKind,
  backups: LocalBackup[],
): Promise<void> {
  for (const { path } of backups) await backupStorage.deleteFile(path);

  const remainingBackups = await listLocalBackups(backupStorage, kind);
  for (const { name } of await backupStorage.listFiles(kind)) {
    const isOrphan = !remainingBackups.some(({ file }) => name.startsWith(file.name));
    if (isOrphan) await backupStorage.deleteFile(`${kind}/${name}`);
  }
}

export async function deleteExpiredBackups(
  backupStorage: BackupStorage,
  kind: BackupKind,
): Promise<void> {
  const backups = await listLocalBackups(backupStorage, kind);
  await deleteLocalBackups(backupStorage, kind, selectExpiredBackups(kind, backups));
}
