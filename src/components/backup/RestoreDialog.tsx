import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Text } from '@/components/ui/content/Text';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { DialogButtons } from '@/components/ui/overlays/DialogButtons';
import { spacing } from '@/constants/theme';
import type { Backup } from '@/db/backup/backup-schema';
import { countBackupRecords, type RecordCounts } from '@/db/backup/record-counts';
import { formatDate } from '@/lib/time/format-date';
import type { DeviceLocale } from '@/services/device/device';

import { CountComparison } from './CountComparison';

type Props = {
  /** `rebuild` replaces a database that cannot be opened. */
  kind: 'restore' | 'rebuild';
  backup: Backup;
  currentCounts: RecordCounts | null;
  locale: DeviceLocale;
  isRestoring: boolean;
  onConfirm: () => void;
  onCancel: () => void;
};

export function RestoreDialog({
  kind,
  backup,
  currentCounts,
  locale,
  isRestoring,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();

  function cancelUnlessRestoring(): void {
    if (!isRestoring) onCancel();
  }

  return (
    <Dialog
      title={t('backup.confirmation.title')}
      message={t('backup.confirmation.createdAt', {
        date: formatDate(backup.createdAt, 'date', locale),
        time: formatDate(backup.createdAt, 'time', locale),
      })}
      onClose={cancelUnlessRestoring}
    >
      <View style={styles.details}>
        <CountComparison backupCounts={countBackupRecords(backup)} currentCounts={currentCounts} />
        <Text variant="footnote" isCentered>
          {t(`backup.confirmation.${kind}.consequence`)}
        </Text>
      </View>
      <DialogButtons>
        <Button
          label={t(
            isRestoring ? 'backup.confirmation.restoring' : `backup.confirmation.${kind}.confirm`,
          )}
          variant={kind === 'restore' ? 'danger' : 'primary'}
          isLoading={isRestoring}
          onPress={onConfirm}
        />
        <Button
          label={t('common.cancel')}
          variant="text"
          isDisabled={isRestoring}
          onPress={onCancel}
        />
      </DialogButtons>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
});
