import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';

import { parseBackup } from '@/db/backup/parse-backup';
import { readSettings } from '@/db/settings/settings';

export const BACKUP_FIXTURE_PATH = 'test/fixtures/format-v1/backup.json';

/** Returns the version 1 fixture in the current format. */
export function readBackupFixture() {
  return parseBackup(readFileSync(BACKUP_FIXTURE_PATH));
}

/** Returns raw rows in insertion order. An absent setting equals one stored with its default. */
function dumpRows(database, tableName) {
  if (tableName === 'setting_entries') return readSettings(database);
  return database.all(sql`select * from ${sql.identifier(tableName)} order by rowid`);
}

/** Maps the name of each of the app's tables to its rows. */
export function dumpTables(database) {
  const tables = database.all(
    sql`select name from sqlite_master where type = 'table' and name != '__drizzle_migrations'`,
  );
  return Object.fromEntries(tables.map(({ name }) => [name, dumpRows(database, name)]));
}
