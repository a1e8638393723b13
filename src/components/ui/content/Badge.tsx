import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconSymbol } from '@/constants/icons';
import { applyOpacity, colors, radii, spacing } from '@/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

type Props = { label: string; color?: string; symbol?: IconSymbol };

/** A static capsule for a count or a status. */
export function Badge({ label, color = colors.text, symbol }: Props): ReactNode {
  return (
    <View style={[styles.badge, { backgroundColor: applyOpacity(color, 0.14) }]}>
      {symbol && <Icon symbol={symbol} size={14} color={color} />}
      <Text variant="caption" color={color} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
  },
});
