import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { Slider } from '@/components/ui/inputs/Slider';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { moduleColors, spacing } from '@/constants/theme';
import { TARGET_RECALL_RANGE_PERCENT } from '@/lib/srs/review-preferences';

type Props = { percent: number; onChange: (percent: number) => void };

export function TargetRecallPanel({ percent, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const label = t('review.settings.targetRecall');

  return (
    <BlurSurface isPadded style={styles.panel}>
      <View style={styles.header}>
        <Text variant="bodyStrong" style={styles.label}>
          {label}
        </Text>
        <Text variant="heading">{t('common.percent', { percent })}</Text>
      </View>
      <Slider
        label={label}
        value={percent}
        {...TARGET_RECALL_RANGE_PERCENT}
        color={moduleColors.study}
        onChange={onChange}
      />
      <Text variant="footnote">{t('review.settings.targetRecallHint')}</Text>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0 },
  header: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  label: { flex: 1 },
});
