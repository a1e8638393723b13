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
  grind: { flex: 4.6 },
  grindAndDay: { flex: 11 },
  time: { flex: 4.2 },
  taste: { flex: 7 },
  rating: { width: 28, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
