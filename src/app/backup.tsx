import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupIntro } from '@/components/backup/BackupIntro';
import { FailureDialog } from '@/components/backup/FailureDialog';
import { RestoreOptions } from '@/components/backup/RestoreOptions';
import { Button } from '@/components/ui/buttons/Button';
import { Header } from '@/components/ui/layout/Header';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { icons } from '@/constants/icons';
import { countCurrentRecords } from '@/db/backup/record-counts';
import { useBackupTasks } from '@/hooks/backup/use-backup-tasks';
import { useDatabaseCheck } from '@/hooks/runtime/use-database-check';
import { useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { exportBackup } from '@/stores/backup/export-backup';
import { restoreBackup } from '@/stores/backup/restore-backup';

export default function BackupScreen(): ReactNode {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const currentCounts = useQuery(countCurrentRecords);
  const tasks = useBackupTasks(runtime.services);
  const { runningTask, failure, runTask, setFailure } = tasks;
  useDatabaseCheck(failure !== null && failure.validationFailure === undefined);

  return (
    <Screen
      header={<Header title={t('backup.title')} fallbackHref="/settings" />}
      footer={
        <Button
          label={t('backup.export')}
          symbol={icons.share}
          isLoading={runningTask?.kind === 'export'}
          onPress={() => runTask({ kind: 'export' }, () => exportBackup(runtime))}
        />
      }
    >
      <ScrollContent>
        <BackupIntro counts={currentCounts} />
        <RestoreOptions
          services={runtime.services}
          tasks={tasks}
          currentCounts={currentCounts}
          onRestore={(backup) => restoreBackup(runtime, backup)}
        />
      </ScrollContent>
      {failure && <FailureDialog failure={failure} onClose={() => setFailure(null)} />}
    </Screen>
  );
}
