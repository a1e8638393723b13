import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { sizes, spacing, SPRING_CONFIG } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

const ACTIVATION_DISTANCE = 12;
const MIN_SWIPE_DISTANCE = 100;
/** The duration over which the release velocity is extrapolated to a final offset. */
const PROJECTION_SEC = 0.12;
const ENTRY_DISTANCE = 56;
const MAX_ROTATION_DEG = 8;
const EXIT_TIMING = { duration: 140 };

type SurfaceProps = {
  hasPrevious: boolean;
  /** The card returns to the center when `onNext` or `onPrevious` returns `false`. */
  onNext: () => boolean;
  onPrevious: () => boolean;
  children: ReactNode;
};

function SwipeSurface({
  entryOffset,
  hasPrevious,
  onNext,
  onPrevious,
  children,
}: SurfaceProps & { entryOffset: number }): ReactNode {
  const { width } = useViewport();
  const offset = useSharedValue(useReducedMotion() ? 0 : entryOffset);

  useEffect(() => {
    offset.set(withSpring(0, SPRING_CONFIG));
  }, [offset]);

  function finishSwipe(isForward: boolean): void {
    const hasMoved = isForward ? onNext() : onPrevious();
    if (!hasMoved) offset.set(withSpring(0, SPRING_CONFIG));
  }

  const panGesture = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onUpdate(({ translationX }) => offset.set(translationX))
    .onEnd(({ translationX, velocityX }, isReleased) => {
      const distance = isReleased ? translationX + velocityX * PROJECTION_SEC : 0;
      if (distance < -MIN_SWIPE_DISTANCE) {
        offset.set(withTiming(-width, EXIT_TIMING, () => scheduleOnRN(finishSwipe, true)));
      } else if (distance > MIN_SWIPE_DISTANCE && hasPrevious) {
        offset.set(withTiming(width, EXIT_TIMING, () => scheduleOnRN(finishSwipe, false)));
      } else {
        offset.set(withSpring(0, SPRING_CONFIG));
      }
    });

  // The card never fades, because iOS cannot blur inside a translucent view.
  const swipeStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offset.get() },
      { rotate: `${(offset.get() / width) * MAX_ROTATION_DEG}deg` },
    ],
  }));

  return (
    <GestureDetector gesture={panGesture} touchAction="pan-y">
      <Animated.View style={[styles.card, swipeStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}

type Props = Omit<SurfaceProps, 'hasPrevious'> & { cardIndex: number };

/** Makes `children` follow a horizontal drag. Each `cardIndex` mounts anew and slides in. */
export function SwipeableCard({ cardIndex, ...surfaceProps }: Props): ReactNode {
  const [entry, setEntry] = useState({ cardIndex, direction: 0 });
  if (entry.cardIndex !== cardIndex)
    setEntry({ cardIndex, direction: Math.sign(cardIndex - entry.cardIndex) });

  return (
    <SwipeSurface
      key={cardIndex}
      entryOffset={entry.direction * ENTRY_DISTANCE}
      hasPrevious={cardIndex > 0}
      {...surfaceProps}
    />
  );
}

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: sizes.screenMargin,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
  },
});
