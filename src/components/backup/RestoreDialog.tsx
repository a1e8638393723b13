import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/buttons/Button';
import { Text } from '@/components/ui/content/Text';
import { Dialog } from '@/components/ui/overlays/Dialog';
import { DialogButtons } from '@/components/ui/overlays/DialogButtons';
import { colors, spacing } from '@/constants/theme';
import type { RecordCounts } from '@/db/backup/record-counts';
import { useSingleFlight } from '@/hooks/ui/use-single-flight';
import { formatDate } from '@/lib/time/format-date';
import type { DeviceLocale } from '@/services/device/device';
import type { StagedBackup } from '@/stores/backup/stage-backup';

import { CountComparison } from './CountComparison';

type Props = {
  /** `rebuild` replaces a database that cannot be opened. */
  kind: 'restore' | 'rebuild';
  backup: StagedBackup;
  currentCounts: RecordCounts | null;
  locale: DeviceLocale;
  onConfirm: () => void;
  onCancel: () => void;
};

export function RestoreDialog({
  kind,
  backup,
  currentCounts,
  locale,
  onConfirm,
  onCancel,
}: Props): ReactNode {
  const { t } = useTranslation();
  // Only the first choice counts, because cancelling deletes the files that a restore needs.
  const submitChoice = useSingleFlight((onChoice: () => void) => {
    onChoice();
    return true;
  });

  return (
    <Dialog
      title={t('backup.confirmation.title')}
      message={t('backup.confirmation.createdAt', {
        date: formatDate(backup.createdAt, 'date', locale),
        time: formatDate(backup.createdAt, 'time', locale),
      })}
      onClose={() => submitChoice(onCancel)}
    >
      <View style={styles.details}>
        <CountComparison backupCounts={backup.counts} currentCounts={currentCounts} />
        {backup.missingMediaCount > 0 && (
          <Text variant="footnote" color={colors.warning} isCentered>
            {t('backup.confirmation.missingMedia', { count: backup.missingMediaCount })}
          </Text>
        )}
        <Text variant="footnote" isCentered>
          {t(`backup.confirmation.${kind}.consequence`)}
        </Text>
      </View>
      <DialogButtons>
        <Button
          label={t(`backup.confirmation.${kind}.confirm`)}
          variant={kind === 'restore' ? 'danger' : 'primary'}
          onPress={() => submitChoice(onConfirm)}
        />
        <Button label={t('common.cancel')} variant="text" onPress={() => submitChoice(onCancel)} />
      </DialogButtons>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.md },
});
