import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PanelHeading } from '@/components/ui/content/PanelHeading';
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
      <PanelHeading title={title} detail={isEmpty ? undefined : summary} />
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
  columns: {
    flexGrow: 1,
    flexDirection: 'row',
    marginTop: spacing.sm,
    marginHorizontal: -spacing.xs,
  },
});
