import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/hooks/ui/use-theme';
import { useViewport } from '@/hooks/ui/use-viewport';

const BIRD_PATH =
  'M0 9C7 1 18 0 24 12C30 0 41 1 48 9C39 5 31 8 25.6 18.6Q24 21.4 22.4 18.6C17 8 9 5 0 9Z';
/** Column offsets from the center of a V formation. */
const COLUMN_OFFSETS = [0, -1, 1, -2, 2, -3, 3, -4, 4];
const FLIGHT_TIMING = { duration: 1600, easing: Easing.linear };
const ROW_DELAY_MS = 70;
const WINGBEAT_COUNT = 4;

function Bird({ columnOffset }: { columnOffset: number }): ReactNode {
  const { accent } = useTheme();
  const { width: flightDistance, isCompact } = useViewport();
  const progress = useSharedValue(useReducedMotion() ? 1 : 0);
  const rowIndex = Math.abs(columnOffset);
  const width = (isCompact ? 36 : 52) * (1 - rowIndex * 0.11);

  useEffect(() => {
    progress.set(withDelay(rowIndex * ROW_DELAY_MS, withTiming(1, FLIGHT_TIMING)));
  }, [progress, rowIndex]);

  const flightStyle = useAnimatedStyle(() => {
    const remainingFraction = (1 - progress.get()) ** 3;
    return {
      transform: [
        { translateX: -remainingFraction * flightDistance },
        { translateY: remainingFraction * 90 },
        { rotate: `${remainingFraction * 24}deg` },
        { scaleY: 0.6 + 0.4 * Math.cos(2 * Math.PI * WINGBEAT_COUNT * progress.get()) },
      ],
    };
  });

  return (
    <Animated.View
      style={[
        styles.bird,
        {
          left: `${50 + columnOffset * 11}%`,
          top: `${rowIndex * 21}%`,
          marginLeft: -width / 2,
          opacity: 1 - rowIndex * 0.16,
        },
        flightStyle,
      ]}
    >
      <Svg width={width} height={width / 2} viewBox="0 0 48 24">
        <Path d={BIRD_PATH} fill={accent} />
      </Svg>
    </Animated.View>
  );
}

/** Birds that fly in across the screen and hold a formation. They are static under reduced motion. */
export function SummaryIllustration(): ReactNode {
  const { isCompact, isLargeText } = useViewport();
  // Large text needs the height for the results.
  if (isLargeText) return null;
  return (
    <View aria-hidden style={[styles.illustration, { height: isCompact ? 60 : 128 }]}>
      {COLUMN_OFFSETS.map((columnOffset) => (
        <Bird key={columnOffset} columnOffset={columnOffset} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center', width: '100%', maxWidth: 320 },
  bird: { position: 'absolute' },
});
