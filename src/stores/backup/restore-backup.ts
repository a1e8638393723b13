import type { Backup } from '@/db/backup/backup-schema';
import { parseBackup } from '@/db/backup/parse-backup';
import { replaceAllData } from '@/db/backup/replace-all-data';
import { migrateDatabase } from '@/db/migrate-database';
import { i18n } from '@/i18n/i18n';
import { BackupError } from '@/lib/backup/backup-error';
import type { ReadableFile } from '@/lib/files/readable-file';
import { MAX_BACKUP_BYTES } from '@/lib/limits';
import type { Services } from '@/services/services';

import { deleteExpiredBackups, saveLocalBackup } from './local-backups';
import type { CoreRuntime } from '../core-runtime';

/** Rejects with a `BackupError` when `file` is invalid. An oversized file is not read. */
export async function readBackupFile(file: ReadableFile): Promise<Backup> {
  if (file.sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ cause: 'fileTooLarge' });
  return parseBackup(await file.readBytes());
}

/**
 * Saves a copy of the current data, replaces the data with `backup` in one commit, and reports
 * the result of that commit in a toast. Rejects, replacing nothing, when the copy fails.
 */
export async function restoreBackup(core: CoreRuntime, backup: Backup): Promise<void> {
  const { backupStorage, haptics, logError } = core.services;
  const copyFileName = await saveLocalBackup(core, 'beforeRestore');

  const { isCommitted } = core.commit((transaction) => replaceAllData(transaction, backup));
  if (!isCommitted) {
    // The data is unchanged, and redundant copies would later evict those of earlier restores.
    await backupStorage.deleteFile('beforeRestore', copyFileName).catch(logError);
    return;
  }

  core.settingsStore.getState().reloadSettings();
  haptics.play('success');
  core.showToast({ message: i18n.t('backup.restored'), tone: 'success' });
  await deleteExpiredBackups(backupStorage, 'beforeRestore').catch(logError);
}

/** Archives a database file that cannot be opened, and writes `backup` into a new one. */
export async function rebuildDatabase(
  { clock, databaseFile, generateId }: Services,
  backup: Backup,
): Promise<void> {
  await databaseFile.archive();
  const database = await databaseFile.open();
  await migrateDatabase(database);
  database.transaction(() =>
    replaceAllData({ database, now: clock.now(), isPro: false, generateId }, backup),
  );
}
