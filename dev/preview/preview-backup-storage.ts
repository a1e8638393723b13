import type { BackupStorage } from '@/services/backup-storage/backup-storage';

import { createIndexedDbFileStore, loadSqlJs } from './preview-sql-js';
import { createSqlJsBackupStorage } from '../sql-js-storage';

export const backupStore = createIndexedDbFileStore('backups');

export function createPreviewBackupStorage(): BackupStorage {
  return createSqlJsBackupStorage(loadSqlJs, backupStore);
}
