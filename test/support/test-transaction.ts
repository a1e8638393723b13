import { sql } from 'drizzle-orm';

import { migrateDatabase } from '@/db/migrate-database';

import { createTestServices } from './test-services';

let migratedDatabaseBytes;

async function buildMigratedDatabaseBytes() {
  const { databaseFile } = createTestServices();
  await migrateDatabase(await databaseFile.open());
  return databaseFile.exportBytes();
}

/** Creates services on a copy of an empty database that is migrated once per test file. */
export async function createMigratedServices(options = {}) {
  migratedDatabaseBytes ??= await buildMigratedDatabaseBytes();
  return createTestServices({ ...options, databaseBytes: migratedDatabaseBytes.slice() });
}

/** Returns a Pro user's `Transaction` on the migrated database of `services`, or on a new one. */
export async function createTestTransaction(services?) {
  const { databaseFile, clock, generateId } = services ?? (await createMigratedServices());
  const database = await databaseFile.open();
  await migrateDatabase(database);
  // A journal file in sql.js's emulated file system slows each commit.
  database.run(sql`PRAGMA journal_mode = MEMORY`);
  return { database, now: clock.now(), isPro: true, generateId };
}
