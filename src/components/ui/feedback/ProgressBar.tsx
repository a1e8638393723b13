import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

const MAX_SEGMENT_COUNT = 30;

type Props = { label: string; value: number; total: number; color?: string };

/** One segment per unit for a small `total`, and a continuous bar for a large one. */
export function ProgressBar({ label, value, total, color }: Props): ReactNode {
  const { accent } = useTheme();
  const fillStyle = { backgroundColor: color ?? accent };

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.min(value, total)}
      style={styles.bar}
    >
      {total <= MAX_SEGMENT_COUNT ? (
        Array.from({ length: total }, (_, index) => (
          <View key={index} style={[styles.segment, index < value && fillStyle]} />
        ))
      ) : (
        <View style={styles.segment}>
          <View
            style={[
              styles.segment,
              fillStyle,
              { width: `${Math.min(100, (100 * value) / total)}%` },
            ]}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 4, gap: 3 },
  segment: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.track },
});
