import * as v from 'valibot';

import { timestampSchema } from '@/lib/backup/value-schemas';
import { settingsSchema } from '@/lib/settings/settings';

import { mapBackupTables } from './backup-tables';

export const BACKUP_HEADER = { app: 'nuthatch', formatVersion: 2 } as const;

/**
 * A JSON backup, or one part of a ZIP backup, as described in docs/backup-format.md. Each record is
 * validated separately, by the `recordSchema` of its table.
 */
export const backupPartSchema = v.object({
  app: v.literal(BACKUP_HEADER.app),
  formatVersion: v.literal(BACKUP_HEADER.formatVersion),
  createdAt: timestampSchema,
  settings: settingsSchema,
  ...mapBackupTables(() => v.custom<unknown[]>(Array.isArray)),
});

export type BackupPart = v.InferOutput<typeof backupPartSchema>;
