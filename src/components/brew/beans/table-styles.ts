import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

export const tableStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  day: { flex: 5 },
  grind: { flex: 4 },
  time: { flex: 4.4 },
  taste: { flex: 7 },
  rating: { width: 30, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
