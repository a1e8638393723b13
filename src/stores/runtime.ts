import { hasTables, migrateDatabase } from '@/db/migrate-database';
import type { Services } from '@/services/services';

import { assertFirstLaunch } from './backup/assert-first-launch';
import { createBackupStore, type BackupStore } from './backup/backup-store';
import { createBrewStores, type BrewStores } from './brew/brew-stores';
import { createCoreRuntime, type CoreRuntime } from './core-runtime';
import { readCachedEntitlement } from './pro/entitlement-store';
import { startDailyReminder } from './reminders/daily-reminder';
import { startNewCardQueue } from './review/new-card-queue';
import { createTimerStores, type TimerStores } from './timers/timer-stores';

/** One running instance of the app, outside React, with the stores that Home needs. */
export type Runtime = CoreRuntime & TimerStores & BrewStores & { backupStore: BackupStore };

/** Refreshes the state that other processes own. Start-up does not wait for it. */
function refreshExternalState({ entitlementStore, notificationStore }: CoreRuntime): void {
  void entitlementStore.getState().verifyEntitlement();
  void notificationStore.getState().syncNotifications();
}

/** Opens and migrates the database, then creates the stores. Rejects if the database fails. */
export async function startRuntime(
  services: Services,
  onDatabaseDamage: () => void,
): Promise<Runtime> {
  const [database, cachedEntitlement] = await Promise.all([
    services.databaseFile.open(),
    readCachedEntitlement(services),
  ]);
  if (!hasTables(database)) await assertFirstLaunch(services);
  await migrateDatabase(database);

  const core = createCoreRuntime(services, database, cachedEntitlement, onDatabaseDamage);
  try {
    const runtime = {
      ...core,
      ...createTimerStores(core),
      ...createBrewStores(core),
      backupStore: createBackupStore(core),
    };
    startNewCardQueue(core);
    startDailyReminder(core);
    refreshExternalState(core);
    core.lifecycle.onForeground(() => refreshExternalState(core));
    return runtime;
  } catch (error) {
    core.lifecycle.dispose();
    throw error;
  }
}
