import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/content/Text';
import { applyOpacity, colors, spacing } from '@/constants/theme';

const MAX_BAR_HEIGHT = 80;
const MAX_LABEL_FONT_SCALE = 1.2;
const PAST_BAR_OPACITY = 0.45;

export type Bar = { value: number; axisLabel: string; textAlternative: string };

type Props = { bar: Bar; maxValue: number; color: string; isCurrent: boolean };

export function BarColumn({ bar, maxValue, color, isCurrent }: Props): ReactNode {
  const { value, axisLabel, textAlternative } = bar;
  const backgroundColor = isCurrent ? color : applyOpacity(color, PAST_BAR_OPACITY);
  const labelProps = {
    color: isCurrent ? colors.text : colors.textSecondary,
    maxFontSizeMultiplier: MAX_LABEL_FONT_SCALE,
    isCentered: true,
  };

  return (
    <View accessible role="img" aria-label={textAlternative} style={styles.column}>
      {value > 0 && (
        <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit {...labelProps}>
          {value}
        </Text>
      )}
      <View
        style={[
          styles.bar,
          value > 0 && { height: (MAX_BAR_HEIGHT * value) / maxValue, backgroundColor },
        ]}
      />
      <Text variant="caption" numberOfLines={1} adjustsFontSizeToFit {...labelProps}>
        {axisLabel}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, justifyContent: 'flex-end', gap: spacing.xs },
  bar: {
    minHeight: spacing.xs,
    marginHorizontal: spacing.xs,
    borderRadius: spacing.sm,
    backgroundColor: colors.track,
  },
});
