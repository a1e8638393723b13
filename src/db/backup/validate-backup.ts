import * as v from 'valibot';

import { BackupError } from '@/lib/backup/backup-error';
import { parseBackupValue } from '@/lib/backup/parse-backup-value';

import { BACKUP_HEADER, backupSchema, type Backup } from './backup-schema';
import { checkIntegrity } from './check-integrity';
import { upgradeBackup } from './upgrade-backup';

const ownFileSchema = v.object({ app: v.literal(BACKUP_HEADER.app) });
const versionedFileSchema = v.object({ formatVersion: v.pipe(v.number(), v.integer()) });

/**
 * Returns `input` in the current format, without its unknown keys.
 * @throws BackupError for the first rule of the format that `input` breaks.
 */
export function validateBackup(input: unknown): Backup {
  if (!v.is(ownFileSchema, input)) throw new BackupError({ cause: 'otherApp' });
  if (v.is(versionedFileSchema, input) && input.formatVersion > BACKUP_HEADER.formatVersion) {
    throw new BackupError({ cause: 'newerFormat', formatVersion: input.formatVersion });
  }

  const backup = parseBackupValue(backupSchema, upgradeBackup(input)) as Backup;
  checkIntegrity(backup);
  return backup;
}
