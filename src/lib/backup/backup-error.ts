/** Object keys and zero-based array indexes, from the root of a backup to one value. */
export type ValuePath = (string | number)[];

type FileCause = 'fileTooLarge' | 'dataTooLarge' | 'notUtf8' | 'notJson' | 'truncated' | 'otherApp';

export type ValueCause =
  | 'missingValue'
  | 'wrongType'
  | 'outOfRange'
  | 'duplicateId'
  | 'danglingReference'
  | 'stageMismatch';

export type BackupValidationFailure =
  | { cause: FileCause }
  | { cause: 'newerFormat'; formatVersion: number }
  | { cause: ValueCause; path: ValuePath };

export class BackupError extends Error {
  readonly validationFailure: BackupValidationFailure;

  constructor(validationFailure: BackupValidationFailure) {
    super(`Backup failed validation: ${JSON.stringify(validationFailure)}`);
    this.name = 'BackupError';
    this.validationFailure = validationFailure;
  }
}
