import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { ScalePressable } from '@/components/ui/buttons/ScalePressable';
import { Text } from '@/components/ui/content/Text';
import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { colors, DISABLED_OPACITY, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

const TILE_RADIUS = 20;

type Tile = { label: string; icon: ReactNode; color?: string; onPress: () => void };

type Props = { tiles: Tile[]; isDisabled?: boolean };

/** A row of buttons with the icon above the label, or two columns under large system text. */
export function ActionTiles({ tiles, isDisabled }: Props): ReactNode {
  const { isCompact, isLargeText } = useViewport();
  return (
    <View style={[styles.row, isCompact && styles.compactRow]}>
      {tiles.map(({ label, icon, color = colors.text, onPress }, index) => (
        <ScalePressable
          key={index}
          aria-label={label}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={[styles.cell, isLargeText && styles.wideCell]}
        >
          <BlurSurface radius={TILE_RADIUS} style={styles.tile}>
            <View style={isDisabled && styles.disabled}>{icon}</View>
            <Text
              variant="caption"
              color={isDisabled ? colors.textSecondary : color}
              maxFontSizeMultiplier={isLargeText ? 1.5 : 1}
              isCentered
              style={isCompact && styles.compactLabel}
            >
              {label}
            </Text>
          </BlurSurface>
        </ScalePressable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  compactRow: { gap: spacing.xs },
  compactLabel: { fontSize: 11 },
  cell: { flexGrow: 1, flexBasis: '20%' },
  wideCell: { flexBasis: '40%' },
  tile: { flexGrow: 1, alignItems: 'center', gap: spacing.xs, paddingVertical: 10 },
  disabled: { opacity: DISABLED_OPACITY },
});
