import { readDataVersion } from '@/db/backup/data-version';
import { hasUserRecords } from '@/db/backup/record-counts';
import { getBackupErrorDetail } from '@/lib/backup/backup-error';
import {
  formatBackupFileName,
  isSameDataVersion,
  type DataVersion,
} from '@/lib/backup/local-backup-metadata';
import { selectEvictableBackups } from '@/lib/backup/retention';
import { getDayKey } from '@/lib/time/day-key';
import type { BackupStorage } from '@/services/backup-storage/backup-storage';
import type { Services } from '@/services/services';

import {
  deleteExpiredBackups,
  deleteLocalBackups,
  listLocalBackups,
  saveLocalBackup,
  type LocalBackup,
} from './local-backups';
import { copyMediaList } from './media-lists';
import type { CoreRuntime } from '../core-runtime';

/** Makes `backup`, which still equals the data, the backup of today without copying it again. */
async function updateBackupDate(
  { backupStorage, clock }: Services,
  backup: LocalBackup & { dataVersion: DataVersion },
): Promise<void> {
  const createdAt = clock.now();
  if (getDayKey(backup.createdAt) === getDayKey(createdAt)) return;
  const newPath = `automatic/${formatBackupFileName({ ...backup, createdAt })}` as const;
  await copyMediaList(backupStorage, backup.path, newPath);
  await backupStorage.moveFile(backup.path, newPath);
}

/** Deletes the oldest backups to free `missingBytes`. If that cannot suffice, deletes none. */
async function evictBackups(backupStorage: BackupStorage, missingBytes: number): Promise<boolean> {
  const backups = await listLocalBackups(backupStorage, 'automatic');
  const candidates = selectEvictableBackups(backups).reverse();
  let freedBytes = 0;
  for (const [index, { file }] of candidates.entries()) {
    freedBytes += file.sizeBytes;
    if (freedBytes < missingBytes) continue;
    await deleteLocalBackups(backupStorage, 'automatic', candidates.slice(0, index + 1));
    return true;
  }
  return false;
}

async function saveWithEviction(core: CoreRuntime): Promise<void> {
  try {
    await saveLocalBackup(core, 'automatic');
  } catch (error) {
    const detail = getBackupErrorDetail(error);
    if (detail?.cause !== 'insufficientSpace') throw error;
    if (!(await evictBackups(core.services.backupStorage, detail.missingBytes))) throw error;
    await saveLocalBackup(core, 'automatic');
  }
}

/**
 * Brings today's backup up to date. Data that is unchanged since a restore is copied only when there
 * is no backup yet. It awaits no JavaScript timer, because Android suspends them in the background.
 */
export async function saveAutomaticBackup(core: CoreRuntime): Promise<void> {
  const { database, services } = core;
  if (!hasUserRecords(database)) return;
  const [newestBackup] = await listLocalBackups(services.backupStorage, 'automatic');
  const dataVersion = readDataVersion(database);

  if (newestBackup && isSameDataVersion(newestBackup.dataVersion, dataVersion)) {
    await updateBackupDate(services, { ...newestBackup, dataVersion }).catch(services.logError);
  } else if (!newestBackup || dataVersion.commitCount > 0) {
    await saveWithEviction(core);
  }
  await deleteExpiredBackups(services.backupStorage, 'automatic').catch(services.logError);
}
