import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';

export const BACKUP_FIXTURE_PATH = 'test/fixtures/format-v1/backup.json';

export function readBackupFixture() {
  return JSON.parse(readFileSync(BACKUP_FIXTURE_PATH, 'utf8'));
}

/** Returns raw rows in insertion order, which is significant in every table but the settings. */
function dumpRows(database, tableName) {
  const sortColumn = tableName === 'setting_entries' ? sql`key` : sql`rowid`;
  return database.all(sql`select * from ${sql.identifier(tableName)} order by ${sortColumn}`);
}

/** Maps the name of each of the app's tables to its rows. */
export function dumpTables(database) {
  const tables = database.all(
    sql`select name from sqlite_master where type = 'table' and name != '__drizzle_migrations'`,
  );
  return Object.fromEntries(tables.map(({ name }) => [name, dumpRows(database, name)]));
}
