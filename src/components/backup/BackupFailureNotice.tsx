import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Notice } from '@/components/ui/feedback/Notice';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useLocale } from '@/hooks/ui/use-locale';
import { formatDate } from '@/lib/time/format-date';

type Props = { lastSavedAt: number | undefined };

/** Says why automatic backups have stopped, and offers the remedy. */
export function BackupFailureNotice({ lastSavedAt }: Props): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { backupStore, reportDatabaseDamage } = useRuntime();
  const { status, runAutomaticBackup } = useStore(backupStore);
  if (status.failureCause === null) return null;

  const lastSuccess =
    lastSavedAt === undefined
      ? t('backup.stopped.neverSaved')
      : t('backup.stopped.lastSaved', { date: formatDate(lastSavedAt, 'date', locale) });
  const retryLabel = t(status.isSaving ? 'backup.stopped.saving' : 'backup.stopped.retry');
  return (
    <Notice
      tone="warning"
      title={t('backup.stopped.title')}
      message={t(`backup.stopped.causes.${status.failureCause}`, { lastSuccess })}
      action={
        status.failureCause === 'damagedDatabase'
          ? { label: t('backup.stopped.recover'), onPress: reportDatabaseDamage }
          : { label: retryLabel, onPress: runAutomaticBackup }
      }
    />
  );
}
