import { migrateDatabase } from '@/db/migrate-database';

import { createTestServices } from './test-services';

/** Returns a Pro user's `Transaction` on the migrated database of `services`. */
export async function createTestTransaction(services = createTestServices()) {
  const database = await services.databaseFile.open();
  await migrateDatabase(database);
  return { database, now: services.clock.now(), isPro: true, generateId: services.generateId };
}
