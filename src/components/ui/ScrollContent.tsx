import { use, type ReactNode } from 'react';
import { ScrollView, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { sizes, spacing } from '@/constants/theme';
import { useKeyboardScroll } from '@/hooks/use-keyboard-scroll';

import { ScreenContext } from './screen-context';

type Props = { contentStyle?: StyleProp<ViewStyle>; children: ReactNode };

/** The scrolling body of a `Screen`, with the standard margins and gaps. */
export function ScrollContent({ contentStyle, children }: Props): ReactNode {
  const { contentBottomPadding } = use(ScreenContext);
  const keyboardScrollProps = useKeyboardScroll();

  return (
    <ScrollView
      {...keyboardScrollProps}
      tabIndex={0}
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
