import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, type StyleProp, type ViewStyle } from 'react-native';

import { SPRING_CONFIG } from '@/constants/theme';

import { Pressable, type PressableProps } from './Pressable';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE = 0.97;

type Props = Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> & {
  'aria-label': string;
  style?: StyleProp<ViewStyle>;
};

/** A button that shrinks on a spring while pressed. It avoids Reanimated, which start-up defers. */
export function ScalePressable({ style, ...pressableProps }: Props): ReactNode {
  const [scale] = useState(() => new Animated.Value(1));

  async function animateScale(toValue: number): Promise<void> {
    if (await AccessibilityInfo.isReduceMotionEnabled()) scale.setValue(toValue);
    else Animated.spring(scale, { ...SPRING_CONFIG, toValue, useNativeDriver: true }).start();
  }

  return (
    <AnimatedPressable
      role="button"
      onPressIn={() => void animateScale(PRESSED_SCALE)}
      onPressOut={() => void animateScale(1)}
      style={[style, { transform: [{ scale }] }]}
      {...pressableProps}
    />
  );
}
