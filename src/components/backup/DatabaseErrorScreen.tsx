import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/buttons/Button';
import { Icon } from '@/components/ui/content/Icon';
import { EmptyState } from '@/components/ui/feedback/EmptyState';
import { Screen } from '@/components/ui/layout/Screen';
import { ScrollContent } from '@/components/ui/layout/ScrollContent';
import { ListSection } from '@/components/ui/lists/ListSection';
import { TaskRow } from '@/components/ui/lists/TaskRow';
import { ConfirmationDialog } from '@/components/ui/overlays/ConfirmationDialog';
import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import type { Backup } from '@/db/backup/backup-schema';
import { useBackupTasks } from '@/hooks/backup/use-backup-tasks';
import type { Services } from '@/services/services';
import { rebuildDatabase } from '@/stores/backup/restore-backup';

import { FailureDialog } from './FailureDialog';
import { RecoverySuccessScreen } from './RecoverySuccessScreen';
import { RestoreOptions } from './RestoreOptions';

type Props = { services: Services; onRetry: () => Promise<void> };

/** Shown instead of the app when the database cannot be opened or migrated. */
export function DatabaseErrorScreen({ services, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const tasks = useBackupTasks(services);
  const { runningTask, failure, runTask, setFailure } = tasks;
  const [isConfirmingReset, setIsConfirmingReset] = useState(false);
  const [isRecovered, setIsRecovered] = useState(false);
  const isLaunching = runningTask?.kind === 'retry';

  async function relaunchApp(): Promise<void> {
    await onRetry();
    // A successful launch unmounts this screen, so only a failed one shows the message.
    setFailure({ kind: 'retry' });
    setIsRecovered(false);
  }

  function retryLaunch(): Promise<void> {
    return runTask({ kind: 'retry' }, relaunchApp);
  }

  async function recoverFromBackup(backup: Backup): Promise<void> {
    await rebuildDatabase(services, backup);
    setIsRecovered(true);
  }

  function confirmReset(): Promise<void> {
    setIsConfirmingReset(false);
    return runTask({ kind: 'reset' }, async () => {
      await services.databaseFile.archive();
      await relaunchApp();
    });
  }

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
          currentCounts={null}
          onRestore={recoverFromBackup}
        />
        <ListSection>
          <TaskRow
            title={t('backup.databaseError.reset.action')}
            subtitle={t('backup.databaseError.reset.hint')}
            symbol={icons.repeat}
            isLoading={runningTask?.kind === 'reset'}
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
    </Screen>
  );
}
