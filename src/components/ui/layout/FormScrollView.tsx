import type { ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

/** Space between the caret and the keyboard, for the field's error and the footer. */
const KEYBOARD_CLEARANCE = 128;

/** Scrolls the focused text field into view. */
export function FormScrollView(scrollViewProps: ScrollViewProps): ReactNode {
  const keyboardHeight = useKeyboardState((state) => state.height);
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      // `Screen` already ends above the keyboard, so this cancels the inset of the same height.
      extraKeyboardSpace={-keyboardHeight}
      {...scrollViewProps}
    />
  );
}
