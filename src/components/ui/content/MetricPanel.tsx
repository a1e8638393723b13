import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { colors, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

import { Text } from './Text';

export type Metric = { label: string; value: string; detail?: string };

type Props = { metrics: Metric[] };

/** Two or three labelled figures side by side. */
export function MetricPanel({ metrics }: Props): ReactNode {
  const { isCompact, isLargeText } = useViewport();
  return (
    <BlurSurface style={[styles.panel, isLargeText ? styles.stack : styles.row]}>
      {metrics.map(({ label, value, detail }, index) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={detail ? `${label}: ${value}, ${detail}` : `${label}: ${value}`}
          style={!isLargeText && [styles.cell, index > 0 && styles.dividedCell]}
        >
          <Text variant={isCompact ? 'bodyStrong' : 'heading'} isCentered style={styles.value}>
            {value}
          </Text>
          <Text variant="caption" isCentered>
            {label}
          </Text>
          {detail && (
            <Text variant="footnote" isCentered>
              {detail}
            </Text>
          )}
        </View>
      ))}
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: spacing.lg, paddingHorizontal: spacing.xs },
  row: { flexDirection: 'row' },
  stack: { gap: spacing.md },
  cell: { flex: 1, paddingHorizontal: spacing.xs },
  dividedCell: { borderLeftWidth: 1, borderColor: colors.border },
  value: { fontVariant: ['tabular-nums'] },
});
