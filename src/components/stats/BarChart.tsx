import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { spacing } from '@/constants/theme';

import { BarColumn, type Bar } from './BarColumn';

type Props = {
  title: string;
  summary: string;
  /** Replaces `summary` when every value is 0. */
  emptyMessage: string;
  /** Oldest first. The last bar is the current period, which is highlighted. */
  bars: Bar[];
  color: string;
};

export function BarChart({ title, summary, emptyMessage, bars, color }: Props): ReactNode {
  const maxValue = Math.max(...bars.map((bar) => bar.value));
  const isEmpty = maxValue === 0;

  return (
    <BlurSurface isPadded style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {!isEmpty && <Text variant="caption">{summary}</Text>}
      </View>
      {isEmpty && <Text variant="footnote">{emptyMessage}</Text>}
      <View style={styles.columns}>
        {bars.map((bar, index) => (
          <BarColumn
            key={index}
            bar={bar}
            maxValue={maxValue}
            color={color}
            isCurrent={index === bars.length - 1}
          />
        ))}
      </View>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 1, gap: spacing.xs },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  columns: {
    flexGrow: 1,
    flexDirection: 'row',
    marginTop: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
});
