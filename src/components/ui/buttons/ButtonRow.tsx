import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

type Props = { children: ReactNode };

/** Lays buttons out at equal widths, or stacks them under large system text. */
export function ButtonRow({ children }: Props): ReactNode {
  const { isLargeText } = useViewport();
  if (isLargeText) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.row}>
      {Children.map(children, (child) => child && <View style={styles.cell}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.sm },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});
