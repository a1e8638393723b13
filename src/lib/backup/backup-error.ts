/** Object keys and zero-based array indexes, from the root of a backup to one value. */
export type ValuePath = (string | number)[];

type FileCause =
  | 'fileTooLarge'
  | 'notUtf8'
  | 'notJson'
  | 'truncated'
  | 'otherApp'
  | 'damagedArchive'
  | 'damagedDatabase'
  | 'newerDatabase';

export type ValueCause =
  | 'missingValue'
  | 'wrongType'
  | 'outOfRange'
  | 'duplicateId'
  | 'danglingReference'
  | 'stageMismatch';

export type BackupErrorDetail =
  | { cause: FileCause }
  | { cause: 'newerFormat'; formatVersion: number }
  | { cause: 'insufficientSpace'; missingBytes: number }
  | { cause: ValueCause; path: ValuePath };

/** A failure whose cause can be explained to the user. */
export class BackupError extends Error {
  readonly detail: BackupErrorDetail;

  constructor(detail: BackupErrorDetail) {
    super(`Backup operation failed: ${JSON.stringify(detail)}`);
    this.name = 'BackupError';
    this.detail = detail;
  }
}

/** Returns `undefined` unless `error` is a `BackupError`. */
export function getBackupErrorDetail(error: unknown): BackupErrorDetail | undefined {
  return error instanceof BackupError ? error.detail : undefined;
}
