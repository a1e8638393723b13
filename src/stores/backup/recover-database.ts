import { startGeneration } from '@/db/backup/data-version';
import { migrateDatabase } from '@/db/migrate-database';
import type { Services } from '@/services/services';

import { writeMediaList } from './media-lists';
import {
  assertStagedDatabaseExists,
  STAGED_DATABASE_PATH,
  type StagedBackup,
} from './stage-backup';
import { assertFreeSpace, deleteTemporaryFiles } from './temporary-files';

/** The archived file cannot be queried, so every media file but `releasedNames` is kept for it. */
async function archiveDatabase(services: Services, releasedNames: Set<string>): Promise<void> {
  const { backupStorage, clock, databaseFile, mediaStorage } = services;
  const keptNames = (await mediaStorage.listFileNames()).filter((name) => !releasedNames.has(name));
  await writeMediaList(backupStorage, `damaged/${clock.now()}`, keptNames.join('\n'));
  await databaseFile.archive();
}

/** Archives a database that cannot be used, and puts `backup` in its place. */
export async function recoverDatabase(services: Services, backup: StagedBackup): Promise<void> {
  try {
    await assertStagedDatabaseExists(services);
    assertFreeSpace(services, backup.sizeBytes);
    await archiveDatabase(services, new Set(backup.mediaFileNames));
    await services.databaseFile.replaceWith(STAGED_DATABASE_PATH);
  } finally {
    await deleteTemporaryFiles(services, STAGED_DATABASE_PATH).catch(services.logError);
  }
}

/** Archives the database and creates one without data. */
export async function resetDatabase(services: Services): Promise<void> {
  await archiveDatabase(services, new Set());
  const database = await services.databaseFile.open();
  await migrateDatabase(database);
  database.transaction(() => startGeneration({ database, generateId: services.generateId }));
}
