import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import type { IconSymbol } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import type { PressableProps } from './Pressable';
import { ScalePressable } from './ScalePressable';

type Props = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  label: string;
  onPress: () => void;
  symbol?: IconSymbol;
  trailingSymbol?: IconSymbol;
  color?: string;
  symbolColor?: string;
  /** Makes the chip a radio button. Omit it for a chip that performs an action. */
  isSelected?: boolean;
};

/** A small capsule button inside a full-size touch target. */
export function Chip({
  label,
  onPress,
  symbol,
  trailingSymbol,
  color = colors.text,
  symbolColor,
  isSelected,
  ...pressableProps
}: Props): ReactNode {
  const { accent, translucentFill } = useTheme();
  const contentColor = isSelected ? colors.onAccent : color;

  return (
    <ScalePressable
      role={isSelected === undefined ? 'button' : 'radio'}
      aria-label={label}
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={styles.target}
      {...pressableProps}
    >
      <View style={[styles.capsule, { backgroundColor: isSelected ? accent : translucentFill }]}>
        {symbol && <Icon symbol={symbol} size={16} color={symbolColor ?? contentColor} />}
        <Text
          variant="caption"
          color={contentColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.5}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingSymbol && <Icon symbol={trailingSymbol} size={14} color={contentColor} />}
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  target: {
    paddingVertical: spacing.xs,
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.border,
  },
  label: { flexShrink: 1 },
});
