import type { BackupStorage } from './backup-storage';

// SKELETON
export function createExpoBackupStorage(): BackupStorage {
  return {};
}
