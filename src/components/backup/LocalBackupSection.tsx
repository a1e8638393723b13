import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/lists/ListRow';
import { ListSection } from '@/components/ui/lists/ListSection';
import { TaskRow } from '@/components/ui/lists/TaskRow';
import { icons } from '@/constants/icons';
import { colors } from '@/constants/theme';
import type { BackupListing } from '@/hooks/backup/use-local-backups';
import type { BackupKind } from '@/lib/backup/retention';
import { formatDate } from '@/lib/time/format-date';
import type { DeviceLocale } from '@/services/device/device';
import type { LocalBackup } from '@/stores/backup/local-backups';

const KIND_SYMBOLS = { automatic: icons.history, beforeRestore: icons.undo };

type Props = {
  kind: BackupKind;
  listing: BackupListing;
  locale: DeviceLocale;
  onSelect: (backup: LocalBackup) => void;
};

export function LocalBackupSection({ kind, listing, locale, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const isLoading = listing.status === 'loading';
  return (
    <ListSection
      title={t(`backup.local.${kind}.title`)}
      footnote={t(`backup.local.${kind}.footnote`)}
    >
      {listing[kind].map((backup) => (
        <ListRow
          key={backup.path}
          title={formatDate(backup.createdAt, 'date', locale)}
          subtitle={t('backup.local.details', {
            time: formatDate(backup.createdAt, 'time', locale),
            count: backup.cardCount,
          })}
          symbol={KIND_SYMBOLS[kind]}
          onPress={() => onSelect(backup)}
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
