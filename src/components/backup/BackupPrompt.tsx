import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import { countRecords } from '@/db/backup/record-counts';
import { useNow, useQuery } from '@/hooks/runtime/use-query';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { hasEnoughRecordsToExport, isExportOverdue } from '@/lib/backup/export-suggestion';

import { BackupLink } from './BackupLink';

type SuggestionProps = { onDismiss: () => void };

/** A separate component, so that the records are counted only once an export is overdue. */
function ExportSuggestion({ onDismiss }: SuggestionProps): ReactNode {
  const { t } = useTranslation();
  const counts = useQuery(countRecords);
  if (!hasEnoughRecordsToExport(counts)) return null;
  return (
    <BackupLink
      label={t('backup.suggestion.label')}
      symbol={icons.shield}
      symbolColor={colors.textSecondary}
      onDismiss={onDismiss}
    />
  );
}

/** Reports that automatic backups have stopped, or suggests an export. Usually renders nothing. */
export function BackupPrompt(): ReactNode {
  const { t } = useTranslation();
  const { status, restartExportInterval } = useStore(useRuntime().backupStore);
  const now = useNow();

  if (status.failureCause !== null) {
    return (
      <BackupLink
        label={t('backup.stopped.title')}
        symbol={icons.warning}
        symbolColor={colors.warning}
      />
    );
  }
  if (!isExportOverdue(status.exportIntervalStartedAt, now)) return null;
  return <ExportSuggestion onDismiss={restartExportInterval} />;
}
