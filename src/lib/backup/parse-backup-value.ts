import * as v from 'valibot';

import { BackupError, type ValueCause, type ValuePath } from './backup-error';

function getIssueCause({ input, kind, type }: v.GenericIssue): ValueCause {
  if (input === undefined) return 'missingValue';
  return kind === 'validation' || type === 'picklist' ? 'outOfRange' : 'wrongType';
}

function getIssuePath({ path }: v.GenericIssue): ValuePath {
  return path?.map(({ key }) => (typeof key === 'number' ? key : String(key))) ?? [];
}

/** @throws BackupError for the first part of `input` that is invalid under `schema`. */
export function parseBackupValue<Schema extends v.GenericSchema>(
  schema: Schema,
  input: unknown,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, input, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  throw new BackupError({ cause: getIssueCause(issue), path: getIssuePath(issue) });
}
