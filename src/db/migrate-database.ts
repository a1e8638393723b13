import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import type { Database } from './database';
import migrations from './migrations/migrations';
import { backfillSearchText } from './search/backfill-search-text';
import { updateStreakLengths } from './stats/streak-lengths';

/** Holds the indexes of a large library, which random identifiers touch in no order. */
const MAX_PAGE_CACHE_KILOBYTES = 32 * 1024;

/** Returns the number of migrations that `database` has completed. */
function readSchemaVersion(database: Database): number {
  return database.all<{ user_version: number }>(sql`PRAGMA user_version`)[0]?.user_version ?? 0;
}

/** Returns `false` for a new or empty file. */
export function hasTables(database: Database): boolean {
  return database.all(sql`select 1 from sqlite_master where name = 'cards'`).length > 0;
}

export function hasNewerSchema(database: Database): boolean {
  return readSchemaVersion(database) > migrations.journal.entries.length;
}

/** Derives the values that SQL migrations cannot, and verifies the references of every row. */
function completeMigratedRows(database: Database): void {
  backfillSearchText(database);
  updateStreakLengths(database);
  const violationCount = database.all(sql`PRAGMA foreign_key_check`).length;
  if (violationCount > 0) {
    throw new Error(`foreign_key_check reported ${violationCount} violations after migration`);
  }
}

/**
 * Applies pending migrations and enables foreign keys. Keys stay off during a migration, because
 * rebuilding a parent table would otherwise cascade to its children.
 */
export async function migrateDatabase(database: Database): Promise<void> {
  const migrationCount = migrations.journal.entries.length;
  database.run(sql.raw(`PRAGMA cache_size = -${MAX_PAGE_CACHE_KILOBYTES}`));

  if (readSchemaVersion(database) !== migrationCount) {
    const isNewDatabase = !hasTables(database);
    database.run(sql`PRAGMA foreign_keys = OFF`);
    await migrate(database as Parameters<typeof migrate>[0], migrations);
    database.transaction(() => {
      if (!isNewDatabase) completeMigratedRows(database);
      database.run(sql.raw(`PRAGMA user_version = ${migrationCount}`));
    });
  }
  database.run(sql`PRAGMA foreign_keys = ON`);
}
