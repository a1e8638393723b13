import type { ReactNode } from 'react';
import { type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { SPRING_CONFIG } from '@/constants/theme';

import { Pressable, type PressableProps } from './Pressable';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

type Props = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
};

/** A button that shrinks on a spring while pressed. */
export function ScalePressable({ style, ...pressableProps }: Props): ReactNode {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => scale.set(withSpring(PRESSED_SCALE, SPRING_CONFIG))}
      onPressOut={() => scale.set(withSpring(1, SPRING_CONFIG))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
