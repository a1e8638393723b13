import { use, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardAwareScrollView, useKeyboardState } from 'react-native-keyboard-controller';

import { spacing } from '@/constants/theme';

import { ScreenContext } from './screen-context';
import { useScrollStyles } from './use-scroll-styles';

/** Space between the caret and the keyboard, for the field's error and the footer. */
const KEYBOARD_CLEARANCE = 128;

function FormScrollView(scrollViewProps: ScrollViewProps): ReactNode {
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

type Props = { contentStyle?: StyleProp<ViewStyle>; children: ReactNode };

/** The scrolling body of a `Screen`, with the standard margins and gaps. */
export function ScrollContent({ contentStyle, children }: Props): ReactNode {
  const scrollStyles = useScrollStyles();
  const Container = use(ScreenContext).isKeyboardAware ? FormScrollView : ScrollView;

  return (
    <Container
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={scrollStyles.viewport}
      contentContainerStyle={[scrollStyles.content, styles.content, contentStyle]}
    >
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
