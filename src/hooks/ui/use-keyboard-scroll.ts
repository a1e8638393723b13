import { useEffect, useRef, type RefObject } from 'react';
import { Keyboard, TextInput, type ScrollView, type ScrollViewProps } from 'react-native';

/** Space between a focused field and the keyboard, for the field's error and the footer. */
const KEYBOARD_CLEARANCE = 112;

type KeyboardScrollProps = ScrollViewProps & { ref: RefObject<ScrollView | null> };

/** Returns `ScrollView` props that scroll its focused field above the keyboard when it opens. */
export function useKeyboardScroll(): KeyboardScrollProps {
  const scrollViewRef = useRef<ScrollView>(null);
  const scrollOffsetRef = useRef(0);
  const hasFocusRef = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', ({ endCoordinates }) => {
      if (!hasFocusRef.current) return;
      TextInput.State.currentlyFocusedInput()?.measureInWindow((_left, top, _width, height) => {
        const overlap = top + height + KEYBOARD_CLEARANCE - endCoordinates.screenY;
        if (overlap > 0) scrollViewRef.current?.scrollTo({ y: scrollOffsetRef.current + overlap });
      });
    });
    return () => subscription.remove();
  }, []);

  return {
    ref: scrollViewRef,
    scrollEventThrottle: 50,
    onScroll(event) {
      scrollOffsetRef.current = event.nativeEvent.contentOffset.y;
    },
    // Focus events bubble up from the fields inside the scroll view.
    onFocus() {
      hasFocusRef.current = true;
    },
    onBlur() {
      hasFocusRef.current = false;
    },
  };
}
