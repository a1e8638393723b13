import * as v from 'valibot';

import { BackupError, type ValueCause, type ValuePath } from './backup-error';

const PARSE_CONFIG = { abortEarly: true };

function getIssueCause({ input, kind, type }: v.GenericIssue): ValueCause {
  if (input === undefined) return 'missingValue';
  return kind === 'validation' || type === 'picklist' ? 'outOfRange' : 'wrongType';
}

function getIssuePath({ path }: v.GenericIssue): ValuePath {
  return path?.map(({ key }) => (typeof key === 'number' ? key : String(key))) ?? [];
}

/**
 * Parses `input`, which lies at `inputPath` in its backup.
 * @throws BackupError for the first part of `input` that is invalid under `schema`.
 */
export function parseBackupValue<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
  inputPath: ValuePath = [],
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, PARSE_CONFIG);
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new BackupError({
    cause: getIssueCause(issue),
    path: [...inputPath, ...getIssuePath(issue)],
  });
}
