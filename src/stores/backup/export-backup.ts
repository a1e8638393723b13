import { BACKUP_HEADER } from '@/db/backup/backup-schema';
import { mapBackupTables } from '@/db/backup/backup-tables';
import { getDatabaseSizeBytes } from '@/db/backup/database-size';
import { parseMediaList, readMediaList } from '@/db/backup/media-references';
import { readRecordBatches } from '@/db/backup/read-records';
import { countAllRecords } from '@/db/backup/record-counts';
import type { Database } from '@/db/database';
import { readSettings } from '@/db/settings/settings';
import type { AsyncReader } from '@/db/sql/async-reader';
import type { ReadableFile } from '@/lib/files/readable-file';
import { scaleProgress, type ReportProgress } from '@/lib/jobs/report-progress';
import type { OutputFile } from '@/services/files/files';
import type { Services } from '@/services/services';

import { createBackupWriter, type BackupWriter } from './backup-writer';
import { assertDatabaseIntact } from './local-backups';
import { assertFreeSpace, runWithDatabase, runWithTemporaryFile } from './temporary-files';
import type { CoreRuntime } from '../core-runtime';

const COPY_PATH = 'temporary/export.db';

type ExportedBackup = {
  file: OutputFile;
  /** The invalid rows that the file holds in a corrected form, or omits. */
  repairedCount: number;
};

/** Omits a file that is missing, as its card already shows. */
async function openMediaFiles(
  { mediaStorage }: Services,
  copy: AsyncReader,
  reportProgress: ReportProgress,
): Promise<ReadableFile[]> {
  const files: ReadableFile[] = [];
  for (const fileName of parseMediaList(await readMediaList(copy))) {
    const file = await mediaStorage.openFile(fileName);
    if (file) files.push(file);
    await reportProgress(0);
  }
  return files;
}

/** Resolves to the number of repaired rows. */
async function writeRecords(
  writer: BackupWriter,
  copy: Database,
  reportProgress: ReportProgress,
): Promise<number> {
  const recordCount = countAllRecords(copy);
  let writtenCount = 0;
  let repairedCount = 0;
  for (const batch of readRecordBatches(copy)) {
    if (batch.records.length > 0) await writer.addPart({ [batch.tableName]: batch.records });
    writtenCount += batch.records.length;
    repairedCount += batch.repairedCount;
    await reportProgress(writtenCount / Math.max(1, recordCount));
  }
  return repairedCount;
}

/** Writes the records and media of the database at `COPY_PATH`, like `writeRecords`. */
function writeContents(
  services: Services,
  writer: BackupWriter,
  reportProgress: ReportProgress,
): Promise<number> {
  return runWithDatabase(services, COPY_PATH, async (copy) => {
    const mediaFiles = await openMediaFiles(services, copy, reportProgress);
    // The records take about as much space in JSON as in the database.
    const recordBytes = getDatabaseSizeBytes(copy.database);
    const totalBytes = mediaFiles.reduce((sum, { sizeBytes }) => sum + sizeBytes, recordBytes);
    assertFreeSpace(services, totalBytes);

    const reportRecordProgress = scaleProgress(reportProgress, 0, recordBytes / totalBytes);
    const repairedCount = await writeRecords(writer, copy.database, reportRecordProgress);
    let writtenBytes = recordBytes;
    for (const file of mediaFiles) {
      await writer.addMediaFile(file.name, await file.readBytes());
      writtenBytes += file.sizeBytes;
      await reportProgress(writtenBytes / totalBytes);
    }
    return repairedCount;
  });
}

/**
 * Writes a backup file for the caller to share. It reads a copy of the database, so that a timer's
 * commit cannot change the data between two batches. Leaves no file behind when it rejects.
 */
export async function exportBackup(
  { database, services }: Pick<CoreRuntime, 'database' | 'services'>,
  reportProgress: ReportProgress,
): Promise<ExportedBackup> {
  const { clock, databaseFile, files, scheduler } = services;
  files.clearCache('shared');
  await assertDatabaseIntact(databaseFile);
  assertFreeSpace(services, 2 * getDatabaseSizeBytes(database));

  const emptyPart = {
    ...BACKUP_HEADER,
    createdAt: clock.now(),
    settings: readSettings(database),
    ...mapBackupTables(() => []),
  };
  const writer = createBackupWriter(files, emptyPart, scheduler.yieldToInterface);
  try {
    const repairedCount = await runWithTemporaryFile(services, COPY_PATH, async () => {
      await databaseFile.copyTo(COPY_PATH);
      return writeContents(services, writer, reportProgress);
    });
    return { file: await writer.finishFile(), repairedCount };
  } catch (error) {
    writer.discardFile();
    throw error;
  }
}
