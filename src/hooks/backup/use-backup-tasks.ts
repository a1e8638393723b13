import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getBackupErrorDetail, type BackupErrorDetail } from '@/lib/backup/backup-error';
import type { ReportProgress } from '@/lib/jobs/report-progress';
import type { Services } from '@/services/services';
import type { JobStore } from '@/stores/job-store';

type JobKind = 'export' | 'read' | 'restore' | 'rebuild';
type TaskKind = JobKind | 'reset' | 'retry';

export type BackupFailure = { kind: TaskKind; detail?: BackupErrorDetail };

export type BackupTasks = {
  failure: BackupFailure | null;
  setFailure: (failure: BackupFailure | null) => void;
  reportError: (kind: TaskKind, error: unknown) => void;
  /** Resolves to `undefined` when the job is cancelled, or when it fails and sets `failure`. */
  runJob: <Value>(
    kind: JobKind,
    work: (reportProgress: ReportProgress) => Promise<Value>,
  ) => Promise<Value | undefined>;
};

export function useBackupTasks({ logError }: Services, jobStore: JobStore): BackupTasks {
  const { t } = useTranslation();
  const [failure, setFailure] = useState<BackupFailure | null>(null);

  function reportError(kind: TaskKind, error: unknown): void {
    const detail = getBackupErrorDetail(error);
    if (!detail) logError(error);
    setFailure({ kind, detail });
  }

  return {
    failure,
    setFailure,
    reportError,
    async runJob(kind, work) {
      const options = { title: t(`backup.jobs.${kind}`), isCancellable: kind !== 'rebuild' };
      const result = await jobStore.getState().runJob(options, work);
      if (result.status === 'failed') reportError(kind, result.error);
      return result.status === 'completed' ? result.value : undefined;
    },
  };
}
