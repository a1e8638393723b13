import * as v from 'valibot';

import { timestampSchema } from '@/lib/backup/value-schemas';
import { settingsSchema, type Settings } from '@/lib/settings/settings';

import {
  mapBackupTables,
  type BACKUP_TABLES,
  type BackupRecord,
  type TableName,
} from './backup-tables';

export const BACKUP_HEADER = { app: 'nuthatch', formatVersion: 2 } as const;

export type Backup = typeof BACKUP_HEADER & { createdAt: number; settings: Settings } & {
  [Name in TableName]: v.InferOutput<(typeof BACKUP_TABLES)[Name]['recordSchema']>[];
};

/** Described in docs/backup-format.md. Narrowing any part of it invalidates existing backups. */
export const backupSchema = v.object({
  app: v.literal(BACKUP_HEADER.app),
  formatVersion: v.literal(BACKUP_HEADER.formatVersion),
  createdAt: timestampSchema,
  settings: settingsSchema,
  ...mapBackupTables(({ recordSchema }) => v.array(recordSchema)),
});

/** The contents of the database before validation. */
export type Snapshot = Record<TableName, BackupRecord[]> & { settings: object };
