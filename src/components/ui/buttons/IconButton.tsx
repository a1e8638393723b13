import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '@/components/ui/content/Icon';
import type { IconSymbol } from '@/constants/icons';
import { colors, DISABLED_OPACITY, radii, sizes } from '@/constants/theme';
import { useStableHandler } from '@/hooks/ui/use-stable-handler';
import { useTheme } from '@/hooks/ui/use-theme';

import { ScalePressable } from './ScalePressable';

const ICON_STYLES = {
  primary: { color: colors.onAccent, size: 22 },
  secondary: { color: colors.text, size: 22 },
  plain: { color: colors.text, size: 22 },
  muted: { color: colors.textSecondary, size: 20 },
};

type Props = {
  /** A system symbol, or a drawing for an icon that the system lacks. */
  symbol: IconSymbol | ReactElement;
  label: string;
  onPress: () => void;
  /** `muted` is smaller and dimmer than the text beside it. */
  variant?: keyof typeof ICON_STYLES;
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
  const handlePress = useStableHandler(onPress);
  const variantStyles = {
    primary: { backgroundColor: accent },
    secondary: [styles.bordered, { backgroundColor: translucentFill }],
    plain: null,
    muted: null,
  };
  const { color, size } = ICON_STYLES[variant];

  return (
    <ScalePressable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={handlePress}
      style={[styles.button, variantStyles[variant], style]}
    >
      <View style={isDisabled && styles.disabled}>
        {'ios' in symbol ? <Icon symbol={symbol} size={iconSize ?? size} color={color} /> : symbol}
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
