// SKELETON
export type BackupStorage = object;
