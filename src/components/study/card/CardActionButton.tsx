import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Icon } from '@/components/ui/content/Icon';
import type { IconSymbol } from '@/constants/icons';
import { colors, sizes } from '@/constants/theme';

type Props = { symbol: IconSymbol; label: string; onPress: () => void };

/** An icon button that is dimmer than the text of the card. */
export function CardActionButton({ symbol, label, onPress }: Props): ReactNode {
  return (
    <ScalePressable aria-label={label} onPress={() => onPress()} style={styles.button}>
      <Icon symbol={symbol} size={20} color={colors.textSecondary} />
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
