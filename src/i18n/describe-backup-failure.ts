import type { TableName } from '@/db/backup/backup-tables';
import type { BackupErrorDetail, ValuePath } from '@/lib/backup/backup-error';
import { BYTES_PER_MEGABYTE, MAX_BACKUP_BYTES } from '@/lib/limits';

import { backup } from './en/backup';
import { i18n } from './i18n';

/** An unknown key of a map comes from the file, so it can have any length. */
const MAX_FIELD_LENGTH = 40;

function isTableName(key: ValuePath[number] | undefined): key is TableName {
  return key !== undefined && key in backup.records.names;
}

/** Names the record that contains `path`, such as "Card 3". */
function describeRecord([tableName, index]: ValuePath): string {
  if (!isTableName(tableName) || typeof index !== 'number') return i18n.t('backup.records.root');

  const number = index + 1;
  const name = i18n.t(`backup.records.names.${tableName}`);
  return i18n.t('backup.records.numbered', { name, number });
}

/** Says what is wrong, and for an invalid backup also where. */
export function describeBackupFailure(detail: BackupErrorDetail): string {
  if ('path' in detail) {
    const field = detail.path.findLast((key) => typeof key === 'string') ?? '';
    return i18n.t(`backup.causes.${detail.cause}`, {
      record: describeRecord(detail.path),
      field: field.slice(0, MAX_FIELD_LENGTH),
    });
  }
  if (detail.cause === 'newerFormat') {
    return i18n.t('backup.causes.newerFormat', { formatVersion: detail.formatVersion });
  }
  if (detail.cause === 'insufficientSpace') {
    const missingMb = Math.ceil(detail.missingBytes / BYTES_PER_MEGABYTE);
    return i18n.t('backup.causes.insufficientSpace', { missingMb });
  }
  return i18n.t(`backup.causes.${detail.cause}`, {
    limitMb: MAX_BACKUP_BYTES / BYTES_PER_MEGABYTE,
  });
}
