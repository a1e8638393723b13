import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

type Props = { label: string; maxWidth?: number; children: ReactNode };

export function ChipGroup({ label, maxWidth, children }: Props): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, { maxWidth }]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    columnGap: spacing.sm,
  },
});
