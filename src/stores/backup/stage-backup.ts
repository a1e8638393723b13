import { startGeneration } from '@/db/backup/data-version';
import { getDatabaseSizeBytes } from '@/db/backup/database-size';
import { replaceDeviceRows } from '@/db/backup/device-state';
import { parseMediaList, readMediaList } from '@/db/backup/media-references';
import { countRecords, type RecordCounts } from '@/db/backup/record-counts';
import { hasNewerSchema, hasTables, migrateDatabase } from '@/db/migrate-database';
import { clearExpiryObservations } from '@/db/trash/trash-expiry';
import { BackupError } from '@/lib/backup/backup-error';
import type { ReadableFile } from '@/lib/files/readable-file';
import type { ReportProgress } from '@/lib/jobs/report-progress';
import type { DatabaseConnection } from '@/services/database-connection/database-connection';
import type { Services } from '@/services/services';

import { loadBackupFile } from './load-backup-file';
import { assertDatabaseIntact, type LocalBackup } from './local-backups';
import { assertFreeSpace, deleteTemporaryFiles, runWithDatabase } from './temporary-files';

export const STAGED_DATABASE_PATH = 'temporary/restore.db';

/** A valid backup that waits, as a complete database at `STAGED_DATABASE_PATH`, to be restored. */
export type StagedBackup = {
  createdAt: number;
  counts: RecordCounts;
  sizeBytes: number;
  /** Every media file that its records refer to. */
  mediaFileNames: string[];
  /** The media files that staging has added to the storage. */
  addedMediaFileNames: string[];
  missingMediaCount: number;
};

/** Removes everything that staging wrote. Never rejects, since start-up cleaning does the same. */
export async function discardStagedBackup(
  services: Services,
  { addedMediaFileNames }: Pick<StagedBackup, 'addedMediaFileNames'>,
): Promise<void> {
  const { mediaStorage, scheduler, logError } = services;
  await deleteTemporaryFiles(services, STAGED_DATABASE_PATH).catch(logError);
  for (const fileName of addedMediaFileNames) {
    await mediaStorage.deleteFile(fileName).catch(logError);
    await scheduler.yieldToInterface();
  }
}

async function finishStaging(
  { generateId, mediaStorage }: Services,
  staged: DatabaseConnection,
): Promise<Omit<StagedBackup, 'createdAt' | 'addedMediaFileNames'>> {
  const { database } = staged;
  database.transaction(() => {
    replaceDeviceRows(database, null);
    clearExpiryObservations(database);
    startGeneration({ database, generateId });
  });

  const mediaFileNames = parseMediaList(await readMediaList(staged));
  const storedNames = new Set(await mediaStorage.listFileNames());
  return {
    counts: countRecords(database),
    sizeBytes: getDatabaseSizeBytes(database),
    mediaFileNames,
    missingMediaCount: mediaFileNames.filter((fileName) => !storedNames.has(fileName)).length,
  };
}

/** Stages a JSON or ZIP file. Rejects with a `BackupError` when it is invalid. */
export async function stageBackupFile(
  services: Services,
  file: ReadableFile,
  reportProgress: ReportProgress,
): Promise<StagedBackup> {
  const addedMediaFileNames: string[] = [];
  const onAddMedia = (fileName: string): number => addedMediaFileNames.push(fileName);
  try {
    await deleteTemporaryFiles(services, STAGED_DATABASE_PATH);
    return await runWithDatabase(services, STAGED_DATABASE_PATH, async (target) => {
      const createdAt = await loadBackupFile(file, {
        services,
        target,
        onAddMedia,
        reportProgress,
      });
      return { ...(await finishStaging(services, target)), createdAt, addedMediaFileNames };
    });
  } catch (error) {
    await discardStagedBackup(services, { addedMediaFileNames });
    throw error;
  }
}

/** Stages a copy of a local backup, migrating it if it is older. Rejects like `stageBackupFile`. */
export async function stageLocalBackup(
  services: Services,
  { path, file, createdAt, dataVersion }: LocalBackup,
  reportProgress: ReportProgress,
): Promise<StagedBackup> {
  if (dataVersion === null) return stageBackupFile(services, file, reportProgress);
  try {
    await deleteTemporaryFiles(services, STAGED_DATABASE_PATH);
    assertFreeSpace(services, file.sizeBytes);
    await services.backupStorage.copyFile(path, STAGED_DATABASE_PATH);
    await reportProgress(1 / 3);
    return await runWithDatabase(services, STAGED_DATABASE_PATH, async (staged) => {
      await assertDatabaseIntact(staged);
      if (!hasTables(staged.database)) throw new BackupError({ cause: 'damagedDatabase' });
      if (hasNewerSchema(staged.database)) throw new BackupError({ cause: 'newerDatabase' });
      await reportProgress(2 / 3);
      await migrateDatabase(staged.database);
      return { ...(await finishStaging(services, staged)), createdAt, addedMediaFileNames: [] };
    });
  } catch (error) {
    await discardStagedBackup(services, { addedMediaFileNames: [] });
    throw error;
  }
}

/** Opening a missing file would create an empty database, which must never replace the data. */
export async function assertStagedDatabaseExists({ backupStorage }: Services): Promise<void> {
  const files = await backupStorage.listFiles('temporary');
  if (!files.some(({ name }) => `temporary/${name}` === STAGED_DATABASE_PATH)) {
    throw new Error(`${STAGED_DATABASE_PATH} no longer exists`);
  }
}
