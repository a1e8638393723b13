import * as v from 'valibot';

import { BackupError, type ValueCause, type ValuePath } from './backup-error';
import { BACKUP_HEADER, backupSchema, type Backup } from './backup-schema';
import { checkIntegrity } from './check-integrity';

const ownFileSchema = v.pick(backupSchema, ['app']);
const versionedFileSchema = v.object({ formatVersion: v.pipe(v.number(), v.integer()) });

function getIssueCause({ input, kind, type }: v.GenericIssue): ValueCause {
  if (input === undefined) return 'missingValue';
  return kind === 'validation' || type === 'picklist' ? 'outOfRange' : 'wrongType';
}

function getIssuePath({ path }: v.GenericIssue): ValuePath {
  return path?.map(({ key }) => (typeof key === 'number' ? key : String(key))) ?? [];
}

/**
 * Returns `input` without its unknown keys.
 * @throws BackupError for the first rule of the format that `input` breaks.
 */
export function validateBackup(input: unknown): Backup {
  if (!v.is(ownFileSchema, input)) throw new BackupError({ cause: 'otherApp' });
  if (v.is(versionedFileSchema, input) && input.formatVersion > BACKUP_HEADER.formatVersion) {
    throw new BackupError({ cause: 'newerFormat', formatVersion: input.formatVersion });
  }

  const result = v.safeParse(backupSchema, input, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    throw new BackupError({ cause: getIssueCause(issue), path: getIssuePath(issue) });
  }
  checkIntegrity(result.output);
  return result.output;
}
