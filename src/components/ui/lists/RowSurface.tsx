import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { Divider } from './Divider';

type Props = { isFirst: boolean; isLast: boolean; children: ReactNode };

/** One row's slice of a grouped panel in a virtualized list, where blur would cost per row. */
export function RowSurface({ isFirst, isLast, children }: Props): ReactNode {
  const { translucentFill } = useTheme();
  return (
    <View
      style={[
        styles.row,
        { backgroundColor: translucentFill },
        isFirst && styles.firstRow,
        isLast && styles.lastRow,
      ]}
    >
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderColor: colors.border, borderLeftWidth: 1, borderRightWidth: 1, overflow: 'hidden' },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.panel,
    borderBottomRightRadius: radii.panel,
  },
});
