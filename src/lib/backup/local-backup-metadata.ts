const FILE_NAME_PATTERN = /^(\d+)-(\d+)-(\d+)\.json$/;
const RETAINED_BACKUP_COUNT = 7;

/** Stored in the file name, so that listing backups reads none of them. */
export type LocalBackupMetadata = {
  /** Orders the backups of one kind, even when the clock has been changed. */
  sequenceNumber: number;
  createdAt: number;
  cardCount: number;
};

export function formatBackupFileName(metadata: LocalBackupMetadata): string {
  return `${metadata.sequenceNumber}-${metadata.createdAt}-${metadata.cardCount}.json`;
}

/** Returns `null` for any other file, such as the remainder of an interrupted write. */
export function parseBackupFileName(fileName: string): LocalBackupMetadata | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (!match) return null;
  return {
    sequenceNumber: Number(match[1]),
    createdAt: Number(match[2]),
    cardCount: Number(match[3]),
  };
}

/**
 * Returns the members of `backups`, which is ordered newest first, to delete. Only a newer backup
 * with cards can evict a backup with cards.
 */
export function selectExpiredBackups<Item extends LocalBackupMetadata>(backups: Item[]): Item[] {
  const retainedBackups = new Set([
    ...backups.slice(0, RETAINED_BACKUP_COUNT),
    ...backups.filter(({ cardCount }) => cardCount > 0).slice(0, RETAINED_BACKUP_COUNT),
  ]);
  return backups.filter((backup) => !retainedBackups.has(backup));
}
