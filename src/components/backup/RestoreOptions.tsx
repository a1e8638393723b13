import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/feedback/Notice';
import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { icons } from '@/constants/icons';
import type { RecordCounts } from '@/db/backup/record-counts';
import type { BackupTasks } from '@/hooks/backup/use-backup-tasks';
import type { LocalBackups } from '@/hooks/backup/use-local-backups';
import { useStagedBackup } from '@/hooks/backup/use-staged-backup';
import type { ReportProgress } from '@/lib/jobs/report-progress';
import type { Services } from '@/services/services';
import type { StagedBackup } from '@/stores/backup/stage-backup';

import { LocalBackupSection } from './LocalBackupSection';
import { RestoreDialog } from './RestoreDialog';

type Props = {
  services: Services;
  tasks: BackupTasks;
  localBackups: LocalBackups;
  /** `null` when the database cannot be opened. */
  currentCounts: RecordCounts | null;
  /** Receives a valid backup that the user has confirmed. */
  onRestore: (backup: StagedBackup, reportProgress: ReportProgress) => Promise<void>;
};

/** Lets the user choose a file or a local backup, validates it and asks. Needs no runtime. */
export function RestoreOptions({
  services,
  tasks,
  localBackups: { listing, reloadListing },
  currentCounts,
  onRestore,
}: Props): ReactNode {
  const { t } = useTranslation();
  const [locale] = useState(services.device.getLocale);
  const { stagedBackup, openPickedFile, openLocalBackup, releaseBackup, discardBackup } =
    useStagedBackup(services, tasks);
  const restoreKind = currentCounts ? 'restore' : 'rebuild';

  async function confirmRestore(backup: StagedBackup): Promise<void> {
    releaseBackup();
    await tasks.runJob(restoreKind, (reportProgress) => onRestore(backup, reportProgress));
    await reloadListing();
  }

  // The empty section announces future backups, which a damaged database cannot provide.
  const shouldShowAutomaticBackups =
    restoreKind === 'restore' ? listing.status !== 'failed' : listing.automatic.length > 0;
  const sectionProps = { listing, locale, onSelect: openLocalBackup };
  return (
    <>
      <ListSection>
        <ListRow
          title={t('backup.pickFile.title')}
          subtitle={t('backup.pickFile.subtitle')}
          symbol={icons.folder}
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
      {stagedBackup && (
        <RestoreDialog
          kind={restoreKind}
          backup={stagedBackup}
          currentCounts={currentCounts}
          locale={locale}
          onConfirm={() => confirmRestore(stagedBackup)}
          onCancel={discardBackup}
        />
      )}
    </>
  );
}
