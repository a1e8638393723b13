import { hasUserRecords } from '@/db/backup/record-counts';
import { getDayKey } from '@/lib/time/day-key';

import { deleteExpiredBackups, listLocalBackups, saveLocalBackup } from './local-backups';
import type { CoreRuntime } from '../core-runtime';

async function isBackupDue({ database, services }: CoreRuntime): Promise<boolean> {
  if (!hasUserRecords(database)) return false;
  const [newestBackup] = await listLocalBackups(services.backupStorage, 'automatic');
  // Comparing for inequality keeps backups running after the clock has been set backwards.
  return !newestBackup || getDayKey(newestBackup.createdAt) !== getDayKey(services.clock.now());
}

/**
 * Saves at most one backup per local day, when the app enters the background. It awaits no
 * JavaScript timer, because Android suspends them there.
 */
export function startAutomaticBackups(core: CoreRuntime): void {
  const { backupStorage, logError } = core.services;
  let isSaving = false;

  async function saveBackupIfDue(): Promise<void> {
    if (isSaving) return;
    isSaving = true;
    try {
      if (!(await isBackupDue(core))) return;
      await saveLocalBackup(core, 'automatic');
      await deleteExpiredBackups(backupStorage, 'automatic');
    } catch (error) {
      logError(error);
    } finally {
      isSaving = false;
    }
  }

  core.lifecycle.onBackground(saveBackupIfDue);
}
