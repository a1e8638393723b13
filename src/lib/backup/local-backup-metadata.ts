/** Version 1 wrote JSON files, whose names lack the data version. */
const FILE_NAME_PATTERN = /^(\d+)-(\d+)-(\d+)(?:\.json|-(\d+)-([\w-]+)\.db)$/;

/** Identifies one state of the data. */
export type DataVersion = {
  /** Changes whenever the data is replaced as a whole. */
  generationId: string;
  /** The number of commits in this generation. */
  commitCount: number;
};

/** Stored in the file name, so that listing backups reads none of them. */
export type LocalBackupMetadata = {
  /** Orders the backups of one kind, even when the clock has been changed. */
  sequenceNumber: number;
  createdAt: number;
  cardCount: number;
  /** `null` for a JSON backup of version 1. */
  dataVersion: DataVersion | null;
};

export function isSameDataVersion(first: DataVersion | null, second: DataVersion): boolean {
  return first?.generationId === second.generationId && first.commitCount === second.commitCount;
}

export function formatBackupFileName({
  sequenceNumber,
  createdAt,
  cardCount,
  dataVersion: { commitCount, generationId },
}: LocalBackupMetadata & { dataVersion: DataVersion }): string {
  return `${[sequenceNumber, Math.floor(createdAt), cardCount, commitCount, generationId].join('-')}.db`;
}

/** Returns `null` for any other file, such as a media list. */
export function parseBackupFileName(fileName: string): LocalBackupMetadata | null {
  const match = FILE_NAME_PATTERN.exec(fileName);
  if (!match) return null;
  const [, sequenceNumber, createdAt, cardCount, commitCount, generationId] = match;
  return {
    sequenceNumber: Number(sequenceNumber),
    createdAt: Number(createdAt),
    cardCount: Number(cardCount),
    dataVersion: generationId ? { generationId, commitCount: Number(commitCount) } : null,
  };
}
