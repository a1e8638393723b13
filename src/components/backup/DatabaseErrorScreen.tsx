import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { Icon } from '@/components/ui/content/Icon';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { JobDialog } from '@/components/ui/overlays/JobDialog';
import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import { useBackupTasks } from '@/hooks/backup/use-backup-tasks';
import { useLocalBackups } from '@/hooks/backup/use-local-backups';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import type { Services } from '@/services/services';
import { recoverDatabase, resetDatabase } from '@/stores/backup/recover-database';
import type { StagedBackup } from '@/stores/backup/stage-backup';
import { createJobStore } from '@/stores/job-store';

import { FailureDialog } from './FailureDialog';
import { RecoverySuccessScreen } from './RecoverySuccessScreen';
import { RestoreOptions } from './RestoreOptions';

type Props = { services: Services; onRetry: () => Promise<void> };

/** Shown instead of the app when the database is damaged or lost, or cannot be migrated. */
export function DatabaseErrorScreen({ services, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const [jobStore] = useState(() => createJobStore(services));
  const localBackups = useLocalBackups(services);
  const tasks = useBackupTasks(services, jobStore);
  const { failure, reportError, setFailure } = tasks;
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const [isRecovered, setIsRecovered] = useState(false);
  const [isLaunching, setIsLaunching] = useState(false);

  const retryLaunch = useSingleFlight(async () => {
    setIsLaunching(true);
    await onRetry();
    // A successful launch unmounts this screen, so only a failed one shows the message.
    setIsLaunching(false);
    setIsRecovered(false);
    setFailure({ kind: 'retry' });
  });

  async function recoverFromBackup(backup: StagedBackup): Promise<void> {
    await recoverDatabase(services, backup);
    setIsRecovered(true);
  }

  const confirmReset = useSingleFlight(async () => {
    setIsConfirmingReset(false);
    try {
      await resetDatabase(services);
      await retryLaunch();
    } catch (error) {
      reportError('reset', error);
    }
  });

  if (isRecovered)
    return <RecoverySuccessScreen isLaunching={isLaunching} onLaunch={retryLaunch} />;
  return (
    <Screen
      footer={<Button label={t('common.retry')} isLoading={isLaunching} onPress={retryLaunch} />}
    >
      <ScrollContent>
        <EmptyState
          title={t('backup.databaseError.title')}
          message={t('backup.databaseError.message')}
          illustration={<Icon symbol={icons.warning} size={48} color={colors.warning} />}
        />
        <RestoreOptions
          services={services}
          tasks={tasks}
          localBackups={localBackups}
          currentCounts={null}
          onRestore={recoverFromBackup}
        />
        <ListSection>
          <ListRow
            title={t('backup.databaseError.reset.action')}
            subtitle={t('backup.databaseError.reset.hint')}
            symbol={icons.repeat}
            onPress={() => setIsConfirmingReset(true)}
          />
        </ListSection>
      </ScrollContent>
      {isConfirmingReset && (
        <ConfirmationDialog
          title={t('backup.databaseError.reset.title')}
          message={t('backup.databaseError.reset.message')}
          confirmLabel={t('backup.databaseError.reset.confirm')}
          isDestructive
          onConfirm={confirmReset}
          onCancel={() => setIsConfirmingReset(false)}
        />
      )}
      {failure && <FailureDialog failure={failure} onClose={() => setFailure(null)} />}
      <JobDialog jobStore={jobStore} />
    </Screen>
  );
}
