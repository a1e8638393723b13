import { startCleaning } from './backup/start-up-cleaning';
import type { CoreRuntime } from './core-runtime';
import { startTrashExpiry } from './trash/trash-expiry';

/** Android can recreate the activity, and so mount the routes again on a running runtime. */
const maintainedRuntimes = new WeakSet<CoreRuntime>();

/**
 * Starts the cleaning and the trash expiry, once per `runtime`. Home does not wait for them, but
 * they must start before any other screen, whose files and staged cards the cleaning would delete.
 */
export function startMaintenance(runtime: CoreRuntime): void {
  if (maintainedRuntimes.has(runtime)) return;
  maintainedRuntimes.add(runtime);
  try {
    startCleaning(runtime);
    // This can leave a commit open, which the cleaning's direct write must not join.
    startTrashExpiry(runtime);
  } catch (error) {
    runtime.services.logError(error);
    runtime.reportDatabaseDamage();
  }
}
