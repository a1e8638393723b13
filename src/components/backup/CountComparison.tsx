import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { colors, radii, spacing } from '@/constants/theme';
import type { RecordCounts } from '@/db/backup/record-counts';
import { useViewport } from '@/hooks/ui/use-viewport';

const ROW_KEYS = ['cards', 'sets', 'sessions', 'brews'] as const;

type RowProps = { label: string; backupCount: number; currentCount?: number };

function CountRow({ label, backupCount, currentCount }: RowProps): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();
  const description =
    currentCount === undefined
      ? t('backup.confirmation.row', { label, backupCount })
      : t('backup.confirmation.comparedRow', { label, backupCount, currentCount });
  const backupColor = backupCount < (currentCount ?? 0) ? colors.warning : colors.text;

  if (isLargeText) {
    return (
      <Text variant="secondary" color={backupColor} aria-label={description}>
        {currentCount === undefined
          ? t('backup.confirmation.shortRow', { label, backupCount })
          : t('backup.confirmation.shortComparedRow', { label, backupCount, currentCount })}
      </Text>
    );
  }
  return (
    <View accessible role="group" aria-label={description} style={styles.row}>
      <Text variant="secondary" color={colors.text} style={styles.label}>
        {label}
      </Text>
      {currentCount !== undefined && (
        <Text variant="secondary" style={styles.cell}>
          {t('common.number', { value: currentCount })}
        </Text>
      )}
      <Text variant="button" color={backupColor} style={styles.cell}>
        {t('common.number', { value: backupCount })}
      </Text>
    </View>
  );
}

type Props = { backupCounts: RecordCounts; currentCounts: RecordCounts | null };

/** A table of what a backup holds. A count that a restore would lower has the warning color. */
export function CountComparison({ backupCounts, currentCounts }: Props): ReactNode {
  const { t } = useTranslation();
  const { isLargeText } = useViewport();
  return (
    <View style={styles.table}>
      {currentCounts && !isLargeText && (
        <View aria-hidden style={styles.row}>
          <Text variant="label" style={styles.cell}>
            {t('backup.confirmation.currentColumn')}
          </Text>
          <Text variant="label" style={styles.cell}>
            {t('backup.confirmation.backupColumn')}
          </Text>
        </View>
      )}
      {ROW_KEYS.map((key) => (
        <CountRow
          key={key}
          label={t(`backup.counts.${key}`)}
          backupCount={backupCounts[key]}
          currentCount={currentCounts?.[key]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    gap: spacing.xs,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.sheen,
  },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  label: { flexGrow: 1 },
  cell: { minWidth: '33%', textAlign: 'right', fontVariant: ['tabular-nums'] },
});
