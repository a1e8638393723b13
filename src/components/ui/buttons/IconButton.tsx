import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import type { IconSymbol } from '@/constants/icons';
import { colors, DISABLED_OPACITY, radii, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { ScalePressable } from './ScalePressable';

type Props = {
  symbol: IconSymbol;
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary' | 'plain';
  iconSize?: number;
  isDisabled?: boolean;
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function IconButton({
  symbol,
  label,
  onPress,
  variant = 'secondary',
  iconSize,
  isDisabled,
  isRepeatable,
  style,
}: Props): ReactNode {
  const { accent, translucentFill } = useTheme();
  const variantStyles = {
    primary: { backgroundColor: accent },
    secondary: [styles.bordered, { backgroundColor: translucentFill }],
    plain: null,
  };

  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={() => onPress()}
      style={[styles.button, variantStyles[variant], style]}
    >
      <View style={isDisabled && styles.disabled}>
        <Icon
          symbol={symbol}
          size={iconSize}
          color={variant === 'primary' ? colors.onAccent : colors.text}
        />
      </View>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  bordered: { borderWidth: 1, borderColor: colors.border },
  disabled: { opacity: DISABLED_OPACITY },
});
