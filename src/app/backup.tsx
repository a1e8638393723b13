import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupFailureNotice } from '@/components/backup/BackupFailureNotice';
import { BackupIntro } from '@/components/backup/BackupIntro';
import { ExportButton } from '@/components/backup/ExportButton';
import { FailureDialog } from '@/components/backup/FailureDialog';
import { RestoreOptions } from '@/components/backup/RestoreOptions';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { countRecords } from '@/db/backup/record-counts';
import { useBackupTasks } from '@/hooks/backup/use-backup-tasks';
import { useLocalBackups } from '@/hooks/backup/use-local-backups';
import { useDatabaseCheck } from '@/hooks/runtime/use-database-check';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { restoreBackup } from '@/stores/backup/restore-backup';

export default function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const { services, backupStore, jobStore } = runtime;
  const currentCounts = useQuery(countRecords);
  const localBackups = useLocalBackups(services, backupStore);
  const tasks = useBackupTasks(services, jobStore);
  const { failure, setFailure } = tasks;
  useDatabaseCheck(failure !== null && failure.kind !== 'read');

  return (
    <Screen
      header={<Header title={t('backup.title')} fallbackHref="/settings" />}
      footer={<ExportButton tasks={tasks} />}
    >
      <ScrollContent>
        <BackupFailureNotice lastSavedAt={localBackups.listing.automatic[0]?.createdAt} />
        <BackupIntro counts={currentCounts} />
        <RestoreOptions
          services={services}
          tasks={tasks}
          localBackups={localBackups}
          currentCounts={currentCounts}
          onRestore={(backup, reportProgress) => restoreBackup(runtime, backup, reportProgress)}
        />
      </ScrollContent>
      {failure && <FailureDialog failure={failure} onClose={() => setFailure(null)} />}
    </Screen>
  );
}
