import { BackupError } from '@/lib/backup/backup-error';
import { isTruncatedJson } from '@/lib/backup/is-truncated-json';

import type { Backup } from './backup-schema';
import { validateBackup } from './validate-backup';

function decodeText(bytes: Uint8Array): string {
  try {
    // `stream` drops an incomplete last character, so that its file is reported as truncated.
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes, { stream: true });
  } catch {
    throw new BackupError({ cause: 'notUtf8' });
  }
}

function parseText(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    throw new BackupError({ cause: isTruncatedJson(text) ? 'truncated' : 'notJson' });
  }
}

/** @throws BackupError unless `bytes` hold a complete, valid backup. */
export function parseBackup(bytes: Uint8Array): Backup {
  return validateBackup(parseText(decodeText(bytes)));
}
