import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Text } from '@/components/ui/content/Text';
import { colors, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

type Props = {
  label: string;
  isSelected: boolean;
  onSelect: () => void;
  /** The number of options in a row. */
  columnCount: number;
  /** The size and radius of the selection ring around `children`. */
  ringStyle: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function ThemeOption({
  label,
  isSelected,
  onSelect,
  columnCount,
  ringStyle,
  children,
}: Props): ReactNode {
  const { accent } = useTheme();
  // Just under an equal share, so that rounding never wraps a row early.
  const basisPercent = 99 / columnCount;
  return (
    <ScalePressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onSelect}
      style={[styles.option, { flexBasis: `${basisPercent}%` }]}
    >
      <View aria-hidden style={[styles.ring, ringStyle, isSelected && { borderColor: accent }]}>
        {children}
      </View>
      <Text
        variant="caption"
        color={isSelected ? colors.text : undefined}
        maxFontSizeMultiplier={1.4}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  option: { flexGrow: 1, alignItems: 'center', gap: spacing.xs },
  // On a 320-point screen the longest label is slightly wider than its column.
  label: { marginHorizontal: -spacing.xs, maxWidth: '115%' },
  ring: { padding: spacing.xxs, borderWidth: 2, borderColor: 'transparent' },
});
