import { useRef, useState } from 'react';

import { BackupError, type BackupValidationFailure } from '@/lib/backup/backup-error';
import type { Services } from '@/services/services';

/** Several frames, because an indicator inside a dialog renders late through its portal. */
const PAINT_DELAY_MS = 100;

type TaskKind = 'export' | 'read' | 'restore' | 'rebuild' | 'reset' | 'retry';

/** `fileName` identifies the local backup that a `read` task reads. */
type BackupTask = { kind: TaskKind; fileName?: string };

export type BackupFailure = { kind: TaskKind; validationFailure?: BackupValidationFailure };

export type BackupTasks = {
  runningTask: BackupTask | null;
  failure: BackupFailure | null;
  /** Does nothing while another task runs. Never rejects: an error becomes `failure`. */
  runTask: (task: BackupTask, operation: () => Promise<void>) => Promise<void>;
  setFailure: (failure: BackupFailure | null) => void;
};

/**
 * Runs one task at a time. A task blocks the JavaScript thread, so it starts only after
 * `runningTask` has been rendered as an activity indicator.
 */
export function useBackupTasks({ logError }: Services): BackupTasks {
  const [runningTask, setRunningTask] = useState<BackupTask | null>(null);
  const [failure, setFailure] = useState<BackupFailure | null>(null);
  const isRunningRef = useRef(false);

  async function runTask(task: BackupTask, operation: () => Promise<void>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setRunningTask(task);
    try {
      await new Promise((resolve) => setTimeout(resolve, PAINT_DELAY_MS));
      await operation();
    } catch (error) {
      const validationFailure = error instanceof BackupError ? error.validationFailure : undefined;
      if (!validationFailure) logError(error);
      setFailure({ kind: task.kind, validationFailure });
    } finally {
      isRunningRef.current = false;
      setRunningTask(null);
    }
  }

  return { runningTask, failure, runTask, setFailure };
}
