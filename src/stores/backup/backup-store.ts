import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { isCorruptionError } from '@/db/is-database-intact';
import { getBackupErrorDetail } from '@/lib/backup/backup-error';
import { parseJson } from '@/lib/json/parse-json';
import type { Services } from '@/services/services';

import { saveAutomaticBackup } from './automatic-backups';
import { deleteTemporaryFiles } from './temporary-files';
import type { CoreRuntime } from '../core-runtime';

const STATUS_KEY = 'backupStatus';

const statusSchema = v.object({
  /** The latest of the first launch, an export and a dismissal of the export suggestion. */
  exportIntervalStartedAt: v.number(),
  /** An automatic backup has started and not ended. At launch, it means that one was killed. */
  isSaving: v.boolean(),
  /** Why the last automatic backup failed. */
  failureCause: v.nullable(v.picklist(['insufficientSpace', 'damagedDatabase', 'writeFailed'])),
});

type BackupStatus = v.InferOutput<typeof statusSchema>;

type BackupState = {
  status: BackupStatus;
  /** Saves an automatic backup if one is due. Calls run one at a time and never reject. */
  runAutomaticBackup: () => Promise<void>;
  restartExportInterval: () => void;
};

/** Its status is stored outside the database, so that it survives damage and restores. */
export type BackupStore = StoreApi<BackupState>;

/** Resolves to `undefined` until the app has once started on this device. */
export async function readBackupStatus({
  keyValueStorage,
  logError,
}: Services): Promise<BackupStatus | undefined> {
  const json = await keyValueStorage.getItem(STATUS_KEY).catch(logError);
  return parseJson(json ?? null, statusSchema);
}

function getFailureCause(error: unknown): BackupStatus['failureCause'] {
  if (isCorruptionError(error)) return 'damagedDatabase';
  const cause = getBackupErrorDetail(error)?.cause;
  return cause === 'insufficientSpace' || cause === 'damagedDatabase' ? cause : 'writeFailed';
}

/** Runs an automatic backup whenever the app enters the background. */
export function createBackupStore(core: CoreRuntime): BackupStore {
  const { services, lifecycle } = core;
  const { clock, keyValueStorage, logError } = services;

  const store = createStore<BackupState>(() => ({
    status: { exportIntervalStartedAt: clock.now(), isSaving: false, failureCause: null },
    runAutomaticBackup() {
      lastTask = lastTask.then(saveBackup);
      return lastTask;
    },
    restartExportInterval: () => updateStatus({ exportIntervalStartedAt: clock.now() }),
  }));

  function updateStatus(changes?: Partial<BackupStatus>): void {
    const status = { ...store.getState().status, ...changes };
    store.setState({ status });
    keyValueStorage.setItem(STATUS_KEY, JSON.stringify(status)).catch(logError);
  }

  async function saveBackup(): Promise<void> {
    updateStatus({ isSaving: true });
    try {
      await saveAutomaticBackup(core);
      updateStatus({ isSaving: false, failureCause: null });
    } catch (error) {
      logError(error);
      updateStatus({ isSaving: false, failureCause: getFailureCause(error) });
    }
  }

  async function resumeAfterLaunch(): Promise<void> {
    const storedStatus = await readBackupStatus(services);
    updateStatus(storedStatus);
    await deleteTemporaryFiles(services).catch(logError);
    if (storedStatus?.isSaving || storedStatus?.failureCause) await saveBackup();
  }

  let lastTask = resumeAfterLaunch();
  lifecycle.onBackground(store.getState().runAutomaticBackup);
  return store;
}
