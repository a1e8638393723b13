import { useLayoutEffect, useRef, type ReactNode } from 'react';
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

type Props = {
  cardIndex: number;
  /** The card returns to the center when `onNext` or `onPrevious` returns `false`. */
  onNext: () => boolean;
  onPrevious: () => boolean;
  children: ReactNode;
};

/** Makes `children` follow a horizontal drag, and slide in when `cardIndex` changes. */
export function SwipeableCard({ cardIndex, onNext, onPrevious, children }: Props): ReactNode {
  const { width } = useViewport();
  const entryDistance = useReducedMotion() ? 0 : ENTRY_DISTANCE;
  const offset = useSharedValue(0);
  const shownIndexRef = useRef(cardIndex);

  useLayoutEffect(() => {
    offset.set(Math.sign(cardIndex - shownIndexRef.current) * entryDistance);
    offset.set(withSpring(0, SPRING_CONFIG));
    shownIndexRef.current = cardIndex;
  }, [cardIndex, entryDistance, offset]);

  function finishSwipe(isForward: boolean, isFinished?: boolean): void {
    // A button or autoplay that changes the card cancels the exit.
    if (!isFinished) return;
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
        offset.set(
          withTiming(-width, EXIT_TIMING, (isFinished) =>
            scheduleOnRN(finishSwipe, true, isFinished),
          ),
        );
      } else if (distance > MIN_SWIPE_DISTANCE && cardIndex > 0) {
        offset.set(
          withTiming(width, EXIT_TIMING, (isFinished) =>
            scheduleOnRN(finishSwipe, false, isFinished),
          ),
        );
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

const styles = StyleSheet.create({
  card: {
    flex: 1,
    justifyContent: 'center',
    marginHorizontal: sizes.screenMargin,
    marginTop: spacing.lg,
    marginBottom: spacing.xs,
  },
});
