import type { Database } from '@/db/database';
import type { Entitlement } from '@/lib/pro/entitlement';
import type { Services } from '@/services/services';

import { createCommitter, type Committer } from './commit';
import { createJobStore, type JobStore } from './job-store';
import { createLifecycle, type Lifecycle } from './lifecycle';
import { createNotificationStore, type NotificationStore } from './notification-store';
import { createEntitlementStore, type EntitlementStore } from './pro/entitlement-store';
import { createPendingActionStore, type PendingActionStore } from './pro/pending-action-store';
import { createRevisionStore, type RevisionStore } from './revision-store';
import { createSettingsStore, type SettingsStore } from './settings-store';
import { createToastStore, type Toast, type ToastStore } from './toast-store';

/** The services and stores on which every feature depends. */
export type CoreRuntime = Committer & {
  services: Services;
  database: Database;
  showToast: (toast: Toast) => void;
  /** Stops this runtime and shows the recovery screen. */
  reportDatabaseDamage: () => void;
  lifecycle: Lifecycle;
  entitlementStore: EntitlementStore;
  jobStore: JobStore;
  notificationStore: NotificationStore;
  pendingActionStore: PendingActionStore;
  revisionStore: RevisionStore;
  settingsStore: SettingsStore;
  toastStore: ToastStore;
};

export function createCoreRuntime(
  services: Services,
  database: Database,
  cachedEntitlement: Entitlement | null,
  reportDatabaseDamage: () => void,
): CoreRuntime {
  const entitlementStore = createEntitlementStore(services, cachedEntitlement);
  const notificationStore = createNotificationStore(services);
  const revisionStore = createRevisionStore(services);
  const toastStore = createToastStore();
  const { showToast } = toastStore.getState();
  const committer = createCommitter({
    services,
    database,
    isProActive: () => entitlementStore.getState().isPro,
    refreshQueries: revisionStore.getState().incrementRevision,
    showToast,
    reportDatabaseDamage,
  });
  const { commit, getOpenCommit } = committer;
  const settingsStore = createSettingsStore(database, commit);

  const lifecycle = createLifecycle(services);
  lifecycle.onTimeChange(entitlementStore.getState().checkExpiry);
  lifecycle.onTimeChange(() => {
    // Queries would see uncommitted rows. The end of the open commit refreshes the time.
    if (!getOpenCommit()) revisionStore.getState().refreshTime();
  });
  // In the background Android suspends the timers between steps, and a kill would undo the write.
  lifecycle.onBackground(() => getOpenCommit()?.finish());
  lifecycle.onDispose(() => getOpenCommit()?.rollBack());

  return {
    ...committer,
    services,
    database,
    showToast,
    reportDatabaseDamage,
    lifecycle,
    entitlementStore,
    jobStore: createJobStore(services),
    notificationStore,
    pendingActionStore: createPendingActionStore(),
    revisionStore,
    settingsStore,
    toastStore,
  };
}
