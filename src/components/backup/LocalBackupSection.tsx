import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListSection } from '@/components/ui/lists/ListSection';
import { TaskRow } from '@/components/ui/lists/TaskRow';
import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import type { BackupListing } from '@/hooks/backup/use-local-backups';
import type { ReadableFile } from '@/lib/files/readable-file';
import { formatDate } from '@/lib/time/format-date';
import type { BackupKind } from '@/services/backup-storage/backup-storage';
import type { DeviceLocale } from '@/services/device/device';

const KIND_SYMBOLS = { automatic: icons.history, beforeRestore: icons.undo };

type Props = {
  kind: BackupKind;
  listing: BackupListing;
  locale: DeviceLocale;
  loadingFileName?: string;
  onSelect: (file: ReadableFile) => void;
};

export function LocalBackupSection({
  kind,
  listing,
  locale,
  loadingFileName,
  onSelect,
}: Props): ReactNode {
  const { t } = useTranslation();
  const isLoading = listing.status === 'loading';
  return (
    <ListSection
      title={t(`backup.local.${kind}.title`)}
      footnote={t(`backup.local.${kind}.footnote`)}
    >
      {listing[kind].map(({ file, createdAt, cardCount }) => (
        <TaskRow
          key={file.name}
          title={formatDate(createdAt, 'date', locale)}
          subtitle={t('backup.local.details', {
            time: formatDate(createdAt, 'time', locale),
            count: cardCount,
          })}
          symbol={KIND_SYMBOLS[kind]}
          isLoading={file.name === loadingFileName}
          onPress={() => onSelect(file)}
        />
      ))}
      {listing[kind].length === 0 && (
        <TaskRow
          title={t(isLoading ? 'backup.local.loading' : 'backup.local.empty')}
          titleColor={colors.textSecondary}
          symbol={KIND_SYMBOLS[kind]}
          isLoading={isLoading}
        />
      )}
    </ListSection>
  );
}
