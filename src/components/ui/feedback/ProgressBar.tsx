import { memo, type ReactNode } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';

import { colors, masteryColors, radii } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

const MAX_SEGMENT_COUNT = 30;

type Props = {
  label: string;
  value: number;
  total: number;
  color?: string;
  /** A second, amber share that follows `value`. Only a continuous bar draws it. */
  secondaryValue?: number;
  /** Draws one bar even for a small `total`. */
  isContinuous?: boolean;
  /** Overrides the color of each segment for which it has an entry. */
  segmentColors?: readonly (string | undefined)[];
};

function getShareWidth(value: number, total: number): DimensionValue {
  return `${total > 0 ? Math.min(100, (100 * value) / total) : 0}%`;
}

const Segment = memo(function Segment({ color }: { color: string }): ReactNode {
  return <View style={[styles.segment, { backgroundColor: color }]} />;
});

/** One segment per unit for a small `total`, and a continuous bar for a large one. */
export function ProgressBar({
  label,
  value,
  total,
  color,
  secondaryValue,
  isContinuous,
  segmentColors,
}: Props): ReactNode {
  const { accent } = useTheme();
  const fillColor = color ?? accent;
  const shares = [
    { value, color: fillColor },
    { value: secondaryValue ?? 0, color: masteryColors.learning },
  ].filter((share) => share.value > 0);

  function getSegmentColor(index: number): string {
    return segmentColors?.[index] ?? (index < value ? fillColor : colors.track);
  }

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={total}
      aria-valuenow={Math.min(value, total)}
      style={[styles.bar, isContinuous && styles.thickBar]}
    >
      {isContinuous || total > MAX_SEGMENT_COUNT ? (
        <View style={[styles.segment, styles.track]}>
          {shares.map((share, index) => (
            <View
              key={index}
              style={{ width: getShareWidth(share.value, total), backgroundColor: share.color }}
            />
          ))}
        </View>
      ) : (
        Array.from({ length: total }, (_, index) => (
          <Segment key={index} color={getSegmentColor(index)} />
        ))
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 4, gap: 3 },
  thickBar: { height: 6 },
  segment: { flex: 1, borderRadius: radii.pill },
  track: { flexDirection: 'row', gap: 2, overflow: 'hidden', backgroundColor: colors.track },
});
