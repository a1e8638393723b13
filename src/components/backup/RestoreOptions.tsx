import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/feedback/Notice';
import { ListSection } from '@/components/ui/lists/ListSection';
import { TaskRow } from '@/components/ui/lists/TaskRow';
import { icons } from '@/constants/icons';
import type { Backup } from '@/db/backup/backup-schema';
import type { RecordCounts } from '@/db/backup/record-counts';
import type { BackupTasks } from '@/hooks/backup/use-backup-tasks';
import { useLocalBackups } from '@/hooks/backup/use-local-backups';
import type { ReadableFile } from '@/lib/files/readable-file';
import type { Services } from '@/services/services';
import { readBackupFile } from '@/stores/backup/restore-backup';

import { LocalBackupSection } from './LocalBackupSection';
import { RestoreDialog } from './RestoreDialog';

type Props = {
  services: Services;
  tasks: BackupTasks;
  /** `null` when the database cannot be opened. */
  currentCounts: RecordCounts | null;
  /** Receives a valid backup that the user has confirmed. */
  onRestore: (backup: Backup) => Promise<void>;
};

/** Lets the user choose a file or a local backup, validates it and asks. Needs no runtime. */
export function RestoreOptions({ services, tasks, currentCounts, onRestore }: Props): ReactNode {
  const { t } = useTranslation();
  const { runningTask, runTask } = tasks;
  const { listing, reloadListing } = useLocalBackups(services);
  const [locale] = useState(services.device.getLocale);
  const [pendingBackup, setPendingBackup] = useState<Backup | null>(null);
  const restoreKind = currentCounts ? 'restore' : 'rebuild';

  function openPickedFile(): Promise<void> {
    return runTask({ kind: 'read' }, async () => {
      const file = await services.files.pickFile();
      if (file) setPendingBackup(await readBackupFile(file));
    });
  }

  function openLocalFile(file: ReadableFile): Promise<void> {
    return runTask({ kind: 'read', fileName: file.name }, async () =>
      setPendingBackup(await readBackupFile(file)),
    );
  }

  function confirmRestore(backup: Backup): Promise<void> {
    return runTask({ kind: restoreKind }, async () => {
      await onRestore(backup).finally(() => setPendingBackup(null));
      await reloadListing();
    });
  }

  // The empty section announces future backups, which a damaged database cannot provide.
  const shouldShowAutomaticBackups =
    restoreKind === 'restore' ? listing.status !== 'failed' : listing.automatic.length > 0;
  const sectionProps = {
    listing,
    locale,
    loadingFileName: runningTask?.fileName,
    onSelect: openLocalFile,
  };
  return (
    <>
      <ListSection>
        <TaskRow
          title={t('backup.pickFile.title')}
          subtitle={t('backup.pickFile.subtitle')}
          symbol={icons.folder}
          isLoading={runningTask?.kind === 'read' && runningTask.fileName === undefined}
          onPress={openPickedFile}
        />
      </ListSection>
      {listing.beforeRestore.length > 0 && (
        <LocalBackupSection kind="beforeRestore" {...sectionProps} />
      )}
      {listing.status === 'failed' && (
        <Notice
          tone="error"
          message={t('backup.local.failed')}
          action={{ label: t('backup.local.reload'), onPress: reloadListing }}
        />
      )}
      {shouldShowAutomaticBackups && <LocalBackupSection kind="automatic" {...sectionProps} />}
      {pendingBackup && (
        <RestoreDialog
          kind={restoreKind}
          backup={pendingBackup}
          currentCounts={currentCounts}
          locale={locale}
          isRestoring={runningTask?.kind === restoreKind}
          onConfirm={() => confirmRestore(pendingBackup)}
          onCancel={() => setPendingBackup(null)}
        />
      )}
    </>
  );
}
