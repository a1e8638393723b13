import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconSymbol } from '@/constants/icons';
import { applyOpacity } from '@/constants/theme';

import { Icon } from './Icon';

type Props = { symbol: IconSymbol; color: string; size?: number };

/** An icon on a rounded square of its own color. */
export function IconBadge({ symbol, color, size = 44 }: Props): ReactNode {
  const shape = { width: size, height: size, borderRadius: size / 3 };
  return (
    <View style={[styles.badge, shape, { backgroundColor: applyOpacity(color, 0.16) }]}>
      <Icon symbol={symbol} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
