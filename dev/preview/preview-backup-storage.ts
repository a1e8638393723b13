import type { BackupStorage } from '@/services/backup-storage/backup-storage';

// SKELETON
export function createPreviewBackupStorage(): BackupStorage {
  return {};
}
