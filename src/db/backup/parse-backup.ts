import * as v from 'valibot';

import { BackupError } from '@/lib/backup/backup-error';
import { isTruncatedJson } from '@/lib/backup/is-truncated-json';
import { parseBackupValue } from '@/lib/backup/parse-backup-value';

import { BACKUP_HEADER, backupPartSchema, type BackupPart } from './backup-schema';
import { upgradeBackup } from './upgrade-backup';

const ownFileSchema = v.object({ app: v.literal(BACKUP_HEADER.app) });
const versionedFileSchema = v.object({ formatVersion: v.pipe(v.number(), v.integer()) });

/** Returns `null` unless `bytes` are UTF-8. */
function decodeUtf8(bytes: Uint8Array, options?: { stream: boolean }): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, options);
  } catch {
    return null;
  }
}

function decodeText(bytes: Uint8Array): string {
  // `stream` drops an incomplete last character, so that its file is reported as truncated. It is
  // only the fallback, because it bypasses the fast path of Expo's decoder.
  const text = decodeUtf8(bytes) ?? decodeUtf8(bytes, { stream: true });
  if (text === null) throw new BackupError({ cause: 'notUtf8' });
  return text;
}

function parseText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({ cause: isTruncatedJson(text) ? 'truncated' : 'notJson' });
  }
}

/**
 * Returns the part in `bytes` in the current format. Its records are not yet validated.
 * @throws BackupError for the first rule of the format that the rest of it breaks.
 */
export function parseBackupPart(bytes: Uint8Array): BackupPart {
  const input = parseText(decodeText(bytes));
  if (!v.is(ownFileSchema, input)) throw new BackupError({ cause: 'otherApp' });
  if (v.is(versionedFileSchema, input) && input.formatVersion > BACKUP_HEADER.formatVersion) {
    throw new BackupError({ cause: 'newerFormat', formatVersion: input.formatVersion });
  }
  return parseBackupValue(backupPartSchema, upgradeBackup(input));
}
