import { BackupError } from '@/lib/backup/backup-error';
import { MAX_BACKUP_BYTES } from '@/lib/limits';

import { BACKUP_HEADER, type Snapshot } from './backup-schema';
import { validateBackup } from './validate-backup';

/**
 * Returns the text of a backup file.
 * @throws BackupError when a restore would refuse that file.
 */
export function serializeBackup(snapshot: Snapshot, createdAt: number): string {
  const text = JSON.stringify(validateBackup({ ...BACKUP_HEADER, createdAt, ...snapshot }));
  const sizeBytes = new TextEncoder().encode(text).length;
  if (sizeBytes > MAX_BACKUP_BYTES) throw new BackupError({ cause: 'dataTooLarge' });
  return text;
}
