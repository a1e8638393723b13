import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { BlurSurface } from '@/components/ui/BlurSurface';
import { Text } from '@/components/ui/Text';
import { applyOpacity, colors, spacing } from '@/constants/theme';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 80;
const VALUE_LABEL_HEIGHT = 26;
const MAX_LABEL_FONT_SCALE = 1.2;

type Bar = { value: number; axisLabel: string; textAlternative: string };

type Props = {
  title: string;
  summary: string;
  /** Replaces the bars when every value is 0. */
  emptyMessage: string;
  /** Oldest first. The last bar is the current period, which is highlighted. */
  bars: Bar[];
  color: string;
};

function Bars({ bars, color }: Pick<Props, 'bars' | 'color'>): ReactNode {
  const maxValue = Math.max(...bars.map((bar) => bar.value));

  return (
    <View style={styles.columns}>
      {bars.map(({ value, axisLabel, textAlternative }, index) => {
        const isCurrent = index === bars.length - 1;
        const height = Math.max(MIN_BAR_HEIGHT, (MAX_BAR_HEIGHT * value) / maxValue);
        const backgroundColor =
          value === 0 ? colors.track : applyOpacity(color, isCurrent ? 1 : 0.45);
        const labelProps = {
          variant: 'caption',
          color: isCurrent ? colors.text : undefined,
          maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
          isCentered: true,
        } as const;
        return (
          <View
            key={index}
            accessible
            role="img"
            aria-label={textAlternative}
            style={styles.column}
          >
            <View style={styles.plot}>
              <Text {...labelProps} numberOfLines={1} adjustsFontSizeToFit>
                {value > 0 && value}
              </Text>
              <View style={[styles.bar, { height, backgroundColor }]} />
            </View>
            <Text {...labelProps}>{axisLabel}</Text>
          </View>
        );
      })}
    </View>
  );
}

export function BarChart({ title, summary, emptyMessage, bars, color }: Props): ReactNode {
  const hasValues = bars.some((bar) => bar.value > 0);

  return (
    <BlurSurface isPadded style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" variant="bodyStrong">
          {title}
        </Text>
        {hasValues && <Text variant="caption">{summary}</Text>}
      </View>
      {hasValues ? (
        <Bars bars={bars} color={color} />
      ) : (
        <Text variant="footnote">{emptyMessage}</Text>
      )}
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
  columns: { flexDirection: 'row', marginHorizontal: -spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  plot: {
    minHeight: MAX_BAR_HEIGHT + VALUE_LABEL_HEIGHT,
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
  bar: { marginHorizontal: 5, borderRadius: spacing.sm },
});
