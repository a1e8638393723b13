import { useRef, useState } from 'react';

import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import type { ReportProgress } from '@/lib/jobs/report-progress';
import type { Services } from '@/services/services';
import type { LocalBackup } from '@/stores/backup/local-backups';
import {
  discardStagedBackup,
  stageBackupFile,
  stageLocalBackup,
  type StagedBackup,
} from '@/stores/backup/stage-backup';

import type { BackupTasks } from './use-backup-tasks';

type StagedBackupControls = {
  /** The backup that awaits the user's confirmation. */
  stagedBackup: StagedBackup | null;
  openPickedFile: () => Promise<void>;
  openLocalBackup: (backup: LocalBackup) => Promise<void>;
  /** Clears `stagedBackup` and leaves its files to the caller. */
  releaseBackup: () => void;
  discardBackup: () => void;
};

export function useStagedBackup(services: Services, tasks: BackupTasks): StagedBackupControls {
  const [stagedBackup, setStagedBackup] = useState<StagedBackup | null>(null);
  const lastDiscardRef = useRef<Promise<void>>(null);

  async function stageBackup(
    stage: (reportProgress: ReportProgress) => Promise<StagedBackup>,
  ): Promise<void> {
    const backup = await tasks.runJob('read', async (reportProgress) => {
      // An unfinished discard would delete media files that this backup shares with the last one.
      await lastDiscardRef.current;
      return stage(reportProgress);
    });
    if (backup) setStagedBackup(backup);
  }

  const openPickedFile = useSingleFlight(async () => {
    try {
      const file = await services.files.pickFile();
      if (!file) return;
      await stageBackup((reportProgress) => stageBackupFile(services, file, reportProgress));
      services.files.clearCache('picked');
    } catch (error) {
      tasks.reportError('read', error);
    }
  });

  return {
    stagedBackup,
    openPickedFile,
    openLocalBackup: (backup) =>
      stageBackup((reportProgress) => stageLocalBackup(services, backup, reportProgress)),
    releaseBackup: () => setStagedBackup(null),
    discardBackup() {
      if (stagedBackup) lastDiscardRef.current = discardStagedBackup(services, stagedBackup);
      setStagedBackup(null);
    },
  };
}
