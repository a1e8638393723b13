import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { mapBackupTables } from '@/db/backup/backup-tables';
import { parseBackupPart } from '@/db/backup/parse-backup';
import { readSettings } from '@/db/settings/settings';

export const BACKUP_FIXTURE_PATH = 'test/fixtures/format-v1/backup.json';

/** Returns the version 1 fixture in the current format. */
export function readBackupFixture() {
  return parseBackupPart(readFileSync(BACKUP_FIXTURE_PATH));
}

/** Returns the settings, and every column of each table of a backup, in insertion order. */
export function dumpTables(database) {
  return {
    settings: readSettings(database),
    ...mapBackupTables(({ table }) =>
      database
        .select()
        .from(table)
        .orderBy(sql`rowid`)
        .all(),
    ),
  };
}
