import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '@/constants/theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;
const PRESSED_OPACITY = 0.85;

type Props = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
};

/** A button that shrinks on a spring while pressed. */
export function ScalePressable({ style, ...pressableProps }: Props): ReactNode {
  const pressProgress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - pressProgress.get() * (1 - PRESSED_SCALE) }],
  }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => pressProgress.set(withSpring(1, SPRING_CONFIG))}
      onPressOut={() => pressProgress.set(withSpring(0, SPRING_CONFIG))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
