import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

type Props = { columnCount: number; children: ReactNode };

/** Equal columns with the standard gap. A child with `flexGrow: 1` fills the height of its row. */
export function Grid({ columnCount, children }: Props): ReactNode {
  // Rounding down keeps the sum of the widths from exceeding the row and wrapping early.
  const widthPercent = Math.floor(10_000 / columnCount) / 100;
  return (
    <View style={styles.grid}>
      {Children.map(
        children,
        (child) =>
          child && <View style={[styles.cell, { width: `${widthPercent}%` }]}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.md / 2 },
  cell: { padding: spacing.md / 2 },
});
