import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Pressable, type PressableProps } from '@/components/ui/buttons/Pressable';
import { colors, DISABLED_OPACITY, sizes, spacing } from '@/constants/theme';

export type RowProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** The layout of every list row. With `onPress` it is a button that is highlighted while pressed. */
export function Row({ onPress, style, children, ...pressableProps }: RowProps): ReactNode {
  if (!onPress) return <View style={[styles.row, style]}>{children}</View>;

  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.row,
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
      {...pressableProps}
    >
      {children}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.rowHeight,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  pressed: { backgroundColor: colors.fill },
  disabled: { opacity: DISABLED_OPACITY },
});
