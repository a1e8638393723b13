import { use, useEffect, useRef, type ReactNode } from 'react';
import {
  Keyboard,
  ScrollView,
  StyleSheet,
  TextInput,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { sizes, spacing } from '@/constants/theme';

import { ScreenContext } from './screen-context';

/** Space between a focused field and the keyboard, for the field's error and the footer. */
const KEYBOARD_CLEARANCE = 120;

type Props = { contentStyle?: StyleProp<ViewStyle>; children: ReactNode };

/** The scrolling body of a `Screen`, with the standard margins and gaps. */
export function ScrollContent({ contentStyle, children }: Props): ReactNode {
  const { contentBottomPadding } = use(ScreenContext);
  const scrollViewRef = useRef<ScrollView>(null);
  const hasFocusRef = useRef(false);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      const input = TextInput.State.currentlyFocusedInput();
      if (!input || !hasFocusRef.current) return;
      scrollViewRef.current?.scrollResponderScrollNativeHandleToKeyboard(
        input,
        KEYBOARD_CLEARANCE,
        true,
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      onFocus={() => (hasFocusRef.current = true)}
      onBlur={() => (hasFocusRef.current = false)}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      contentContainerStyle={[
        styles.content,
        { paddingBottom: contentBottomPadding },
        contentStyle,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.xs,
    gap: spacing.md,
  },
});
