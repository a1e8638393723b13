import { sql } from 'drizzle-orm';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';

import baselineSchema from './baseline-schema.sql';
import type { Database } from './database';
import migrations from './migrations/migrations';
import { backfillSearchText } from './search/backfill-search-text';
import { updateStreakLengths } from './stats/streak-lengths';

/** Holds the indexes of a large library, which random identifiers touch in no order. */
const MAX_PAGE_CACHE_KILOBYTES = 32 * 1024;

/** The number of migrations whose result `baselineSchema` is. */
const BASELINE_MIGRATION_COUNT = 2;

type MigrationConfig = Parameters<typeof migrate>[1];

/**
 * Returns `migrations` with the first ones squashed into `baselineSchema`. It takes the place of the
 * last of them, so that drizzle records it as applied. Each of their `ALTER TABLE` statements would
 * reload the whole schema.
 */
function squashMigrations(): MigrationConfig {
  const entries = migrations.journal.entries.slice(BASELINE_MIGRATION_COUNT - 1);
  return { journal: { entries }, migrations: { ...migrations.migrations, m0001: baselineSchema } };
}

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
    await migrate(
      database as Parameters<typeof migrate>[0],
      isNewDatabase ? squashMigrations() : migrations,
    );
    database.transaction(() => {
      if (!isNewDatabase) completeMigratedRows(database);
      database.run(sql.raw(`PRAGMA user_version = ${migrationCount}`));
    });
  }
  database.run(sql`PRAGMA foreign_keys = ON`);
}
