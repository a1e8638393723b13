import { use, type ReactNode, type Ref } from 'react';
import {
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps as NativePressableProps,
  type View,
} from 'react-native';

import { AcceptPressContext } from './DoubleTapGuard';

export type PressableProps = NativePressableProps & {
  /** Accepts every tap of a quick series, as a stepper must. */
  isRepeatable?: boolean;
};

/** The base of every control. It ignores the second tap of a double tap. */
export function Pressable({
  isRepeatable = false,
  onPress,
  ...nativeProps
}: PressableProps & { ref?: Ref<View> }): ReactNode {
  const acceptPress = use(AcceptPressContext);

  function forwardPress(event: GestureResponderEvent): void {
    // TalkBack and keyboards send a click without a position. VoiceOver synthesizes a touch.
    const { pageX, pageY } = event?.nativeEvent ?? {};
    if (!pageX || acceptPress({ pageX, pageY, isRepeatable })) onPress?.(event);
  }

  return <NativePressable onPress={onPress && forwardPress} {...nativeProps} />;
}
