import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import { Text } from '@/components/ui/content/Text';
import type { IconSymbol } from '@/constants/icons';
import { colors, radii, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import type { PressableProps } from './Pressable';
import { ScalePressable } from './ScalePressable';

type Variant = 'primary' | 'secondary' | 'danger' | 'text';
type ButtonColors = { backgroundColor: string; borderColor: string; color: string };

type Props = Omit<PressableProps, 'style' | 'disabled' | 'children' | 'onPress'> & {
  label: string;
  onPress: () => void;
  variant?: Variant;
  symbol?: IconSymbol;
  isDisabled?: boolean;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
};

function useButtonColors(variant: Variant, isDisabled: boolean): ButtonColors {
  const { accent, translucentFill } = useTheme();
  const color = isDisabled ? colors.textTertiary : colors.text;
  if (variant === 'text')
    return { backgroundColor: 'transparent', borderColor: 'transparent', color };
  if (variant === 'secondary' || isDisabled) {
    return { backgroundColor: translucentFill, borderColor: colors.border, color };
  }
  const fillColor = variant === 'danger' ? colors.danger : accent;
  return { backgroundColor: fillColor, borderColor: fillColor, color: colors.onAccent };
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  symbol,
  isDisabled = false,
  isLoading = false,
  style,
  ...pressableProps
}: Props): ReactNode {
  const { color, ...surfaceColors } = useButtonColors(variant, isDisabled);
  return (
    <ScalePressable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[styles.button, variant === 'text' && styles.textButton, surfaceColors, style]}
      {...pressableProps}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {symbol && !isLoading && <Icon symbol={symbol} size={20} color={color} />}
      <Text
        variant="button"
        color={color}
        maxFontSizeMultiplier={1.5}
        isCentered
        style={styles.label}
      >
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.buttonHeight,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  textButton: { minHeight: sizes.touchTarget },
  label: { flexShrink: 1 },
});
