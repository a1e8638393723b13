import { readDataVersion, startGeneration } from '@/db/backup/data-version';
import { getDatabaseSizeBytes } from '@/db/backup/database-size';
import { replaceDeviceRows } from '@/db/backup/device-state';
import { hasUserRecords } from '@/db/backup/record-counts';
import { i18n } from '@/i18n/i18n';
import { isSameDataVersion } from '@/lib/backup/local-backup-metadata';
import type { ReportProgress } from '@/lib/jobs/report-progress';

import { deleteExpiredBackups, listLocalBackups, saveLocalBackup } from './local-backups';
import {
  assertStagedDatabaseExists,
  discardStagedBackup,
  STAGED_DATABASE_PATH,
  type StagedBackup,
} from './stage-backup';
import { assertFreeSpace, deleteTemporaryFiles, runWithDatabase } from './temporary-files';
import type { CoreRuntime } from '../core-runtime';

/** An automatic backup of the same data does not count, because later ones evict it sooner. */
async function hasUncopiedChanges({ database, services }: CoreRuntime): Promise<boolean> {
  const currentVersion = readDataVersion(database);
  if (currentVersion.commitCount === 0 || !hasUserRecords(database)) return false;
  const copies = await listLocalBackups(services.backupStorage, 'beforeRestore');
  return !copies.some(({ dataVersion }) => isSameDataVersion(dataVersion, currentVersion));
}

/** Runs every step that can be cancelled. None of them changes the current data. */
async function prepareSwap(
  core: CoreRuntime,
  backup: StagedBackup,
  reportProgress: ReportProgress,
): Promise<void> {
  const { database, services } = core;
  await assertStagedDatabaseExists(services);
  const shouldSaveCopy = await hasUncopiedChanges(core);
  const currentBytes = getDatabaseSizeBytes(database);
  // The swap writes every page to the write-ahead log, and then grows the database file.
  const swapBytes = backup.sizeBytes + Math.max(0, backup.sizeBytes - currentBytes);
  assertFreeSpace(services, swapBytes + (shouldSaveCopy ? currentBytes : 0));

  if (shouldSaveCopy) await saveLocalBackup(core, 'beforeRestore');
  await reportProgress(1 / 2);
  await runWithDatabase(services, STAGED_DATABASE_PATH, async (staged) =>
    staged.database.transaction(() => replaceDeviceRows(staged.database, database)),
  );
}

function refreshRuntime(core: CoreRuntime): void {
  core.settingsStore.getState().reloadSettings();
  core.revisionStore.getState().incrementRevision();
  core.lifecycle.emitTimeChange();
  // The review queue and the trash react to those events with commits that are not the user's work.
  core.commit(startGeneration);

  if (core.settingsStore.getState().settings.reminderTime !== null) {
    void core.notificationStore.getState().requestPermission();
  }
  core.services.haptics.play('success');
  core.showToast({ message: i18n.t('backup.restored'), tone: 'success' });
}

/**
 * Saves a copy of any new work, then atomically replaces everything but the `DEVICE_TABLES` with
 * `backup`. Rejects, replacing nothing, when either step fails. The free card limit does not apply.
 */
export async function restoreBackup(
  core: CoreRuntime,
  backup: StagedBackup,
  reportProgress: ReportProgress,
): Promise<void> {
  const { services } = core;
  try {
    await prepareSwap(core, backup, reportProgress);
  } catch (error) {
    await discardStagedBackup(services, backup);
    throw error;
  }

  try {
    await services.databaseFile.replaceWith(STAGED_DATABASE_PATH);
    refreshRuntime(core);
  } finally {
    // After a failed swap, start-up cleaning decides from the database which media to delete.
    await deleteTemporaryFiles(services, STAGED_DATABASE_PATH).catch(services.logError);
  }
  await deleteExpiredBackups(services.backupStorage, 'beforeRestore').catch(services.logError);
}
