import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import { icons } from '@/constants/icons';
import { applyOpacity, colors, moduleColors, sizes, spacing } from '@/constants/theme';

const STATUS_ICONS = {
  completed: { symbol: icons.checkCircle, color: moduleColors.brew },
  current: { symbol: icons.circleDot, color: moduleColors.brew },
  upcoming: { symbol: icons.circle, color: colors.textTertiary },
};

type Props = { label: string; value: string; index: number; currentIndex: number };

function getStepStatus(index: number, currentIndex: number): keyof typeof STATUS_ICONS {
  if (index === currentIndex) return 'current';
  return index < currentIndex ? 'completed' : 'upcoming';
}

export function StepRow({ label, value, index, currentIndex }: Props): ReactNode {
  const { t } = useTranslation();
  const status = getStepStatus(index, currentIndex);
  const isCurrent = status === 'current';
  const variant = isCurrent ? 'bodyStrong' : 'body';
  const color = isCurrent ? colors.text : colors.textSecondary;

  return (
    <View
      accessible
      role="group"
      aria-label={[label, value, t(`brew.timer.stepStatus.${status}`)].join(', ')}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <Icon {...STATUS_ICONS[status]} />
      <View style={styles.labels}>
        <Text variant={variant} color={color} style={styles.label}>
          {label}
        </Text>
        <Text variant={variant} color={color} style={styles.value}>
          {value}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  currentRow: { backgroundColor: applyOpacity(moduleColors.brew, 0.1) },
  labels: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  label: { flexGrow: 1, flexShrink: 1 },
  value: { fontVariant: ['tabular-nums'] },
});
