import type { Services } from '@/services/services';

import { readBackupStatus } from './backup-store';
import { listLocalBackups } from './local-backups';

async function hasLaunchedBefore(services: Services): Promise<boolean> {
  const [status, automaticBackups, preRestoreBackups] = await Promise.all([
    readBackupStatus(services),
    listLocalBackups(services.backupStorage, 'automatic'),
    listLocalBackups(services.backupStorage, 'beforeRestore'),
  ]);
  return status !== undefined || automaticBackups.length > 0 || preRestoreBackups.length > 0;
}

/**
 * Rejects when the app has run on this device. A database without tables is then lost instead of
 * new: SQLite also opens one after a killed recovery, and for a file of 0 bytes.
 */
export async function assertFirstLaunch(services: Services): Promise<void> {
  if (await hasLaunchedBefore(services)) {
    throw new Error('The database has no tables, although the app has run on this device');
  }
}
