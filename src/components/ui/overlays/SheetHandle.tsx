import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';

export function SheetHandle(): ReactNode {
  return <View style={styles.handle} />;
}

const styles = StyleSheet.create({
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.textTertiary,
    opacity: 0.6,
  },
});
