import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

type Props = { label: string; isCentered?: boolean; children: ReactNode };

export function ChipGroup({ label, isCentered, children }: Props): ReactNode {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, isCentered && styles.centered]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  centered: { justifyContent: 'center' },
});
