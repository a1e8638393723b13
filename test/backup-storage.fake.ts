// SKELETON
export function createFakeBackupStorage() {
  return {};
}
