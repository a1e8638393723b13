import { sql } from 'drizzle-orm';

import { TABLE_NAMES } from '@/db/backup/backup-tables';
import { checkIntegrity } from '@/db/backup/check-integrity';
import { parseMediaList, readMediaList } from '@/db/backup/media-references';
import { parseBackupPart } from '@/db/backup/parse-backup';
import { createRecordWriter } from '@/db/backup/record-writer';
import type { Database } from '@/db/database';
import { migrateDatabase } from '@/db/migrate-database';
import { writeSettings } from '@/db/settings/settings';
import { updateStreakLengths } from '@/db/stats/streak-lengths';
import { updateTrashCardCounts } from '@/db/trash/trash-entries';
import type { ReadableFile } from '@/lib/files/readable-file';
import { scaleProgress, type ReportProgress } from '@/lib/jobs/report-progress';
import type { DatabaseConnection } from '@/services/database-connection/database-connection';
import type { Services } from '@/services/services';

import { openBackupReader, type BackupReader } from './backup-reader';
import { assertFreeSpace } from './temporary-files';

const BATCH_SIZE = 250;
/** Search text and indexes can make the database twice as large as its JSON. */
const DATABASE_BYTES_PER_JSON_BYTE = 2;

type LoadOptions = {
  services: Services;
  /** An empty database. */
  target: DatabaseConnection;
  /** Called before a media file is written under a name that was unused. */
  onAddMedia: (fileName: string) => void;
  reportProgress: ReportProgress;
};

/** Holds one part in memory at a time. Resolves to the backup's `createdAt`. */
async function insertParts(
  { generateId }: Services,
  reader: BackupReader,
  database: Database,
  reportProgress: ReportProgress,
): Promise<number> {
  const insertRecords = createRecordWriter(database);
  let createdAt = 0;
  for (let partIndex = 0; partIndex < reader.partCount; partIndex++) {
    const part = parseBackupPart(await reader.readPart(partIndex));
    if (partIndex === 0) {
      createdAt = part.createdAt;
      writeSettings({ database, now: createdAt, isPro: false, generateId }, part.settings);
    }

    const recordCount = TABLE_NAMES.reduce((sum, name) => sum + part[name].length, 0);
    let insertedCount = 0;
    for (const tableName of TABLE_NAMES) {
      for (let startIndex = 0; startIndex < part[tableName].length; startIndex += BATCH_SIZE) {
        await reportProgress((partIndex + insertedCount / recordCount) / reader.partCount);
        const batch = part[tableName].slice(startIndex, startIndex + BATCH_SIZE);
        insertRecords(tableName, batch);
        insertedCount += batch.length;
      }
    }
  }
  updateTrashCardCounts(database);
  updateStreakLengths(database);
  return createdAt;
}

/** Stores only files that a validated record names, so no entry name becomes a path. */
async function extractMedia(
  reader: BackupReader,
  { services: { mediaStorage }, target, onAddMedia, reportProgress }: LoadOptions,
): Promise<void> {
  const fileNames = parseMediaList(await readMediaList(target));
  for (const [index, fileName] of fileNames.entries()) {
    await reportProgress(index / fileNames.length);
    const bytes = await reader.readMediaFile(fileName);
    if (!bytes) continue;
    const storedFile = await mediaStorage.openFile(fileName);
    if (!storedFile) onAddMedia(fileName);
    // A name never changes its content, so a shorter file is the remainder of a killed write.
    if (!storedFile || storedFile.sizeBytes < bytes.length) {
      await mediaStorage.writeFile(fileName, bytes);
    }
  }
}

/**
 * Validates the exported backup `file` while loading it into `options.target` and the media storage.
 * Resolves to its `createdAt`, and rejects with a `BackupError` when it is invalid.
 */
export async function loadBackupFile(file: ReadableFile, options: LoadOptions): Promise<number> {
  const { services, target, reportProgress } = options;
  const reader = await openBackupReader(file, services.scheduler.yieldToInterface);
  const databaseBytes = DATABASE_BYTES_PER_JSON_BYTE * reader.totalPartBytes;
  const totalBytes = databaseBytes + reader.totalMediaBytes;
  assertFreeSpace(services, totalBytes);
  const recordFraction = databaseBytes / Math.max(1, totalBytes);

  const { database } = target;
  await migrateDatabase(database);
  database.run(sql`PRAGMA foreign_keys = OFF`);
  // Nothing else uses this connection, so its transaction can stay open across `await`.
  database.run(sql`begin`);
  const reportRecordProgress = scaleProgress(reportProgress, 0, recordFraction);
  const createdAt = await insertParts(services, reader, database, reportRecordProgress);
  database.run(sql`commit`);
  await checkIntegrity(target);

  const reportMediaProgress = scaleProgress(reportProgress, recordFraction, 1);
  await extractMedia(reader, { ...options, reportProgress: reportMediaProgress });
  return createdAt;
}
