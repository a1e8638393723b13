import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconBadge } from '@/components/ui/content/IconBadge';
import { MetricPanel } from '@/components/ui/content/MetricPanel';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { icons } from '@/constants/icons';
import { moduleColors, spacing } from '@/constants/theme';
import type { RecordCounts } from '@/db/backup/record-counts';

const METRIC_KEYS = ['cards', 'sessions', 'brews'] as const;

type Props = { counts: RecordCounts };

export function BackupIntro({ counts }: Props): ReactNode {
  const { t } = useTranslation();
  const metrics = METRIC_KEYS.map((key) => ({
    label: t(`backup.counts.${key}`),
    value: t('common.number', { value: counts[key] }),
  }));

  return (
    <>
      <BlurSurface isPadded>
        <View style={styles.header}>
          <IconBadge symbol={icons.shield} color={moduleColors.study} />
          <Text role="heading" variant="bodyStrong" style={styles.title}>
            {t('backup.intro.title')}
          </Text>
        </View>
        <Text variant="secondary">{t('backup.intro.message')}</Text>
      </BlurSurface>
      {METRIC_KEYS.some((key) => counts[key] > 0) && <MetricPanel metrics={metrics} />}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
