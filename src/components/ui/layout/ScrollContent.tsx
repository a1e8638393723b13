import { use, type ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

import { ScreenSlotsContext } from './screen-slots';
import { useScrollStyles } from './use-scroll-styles';

type Props = { contentStyle?: StyleProp<ViewStyle>; children: ReactNode };

/** The scrolling body of a `Screen`, with the standard margins and gaps. */
export function ScrollContent({ contentStyle, children }: Props): ReactNode {
  const scrollStyles = useScrollStyles();
  const { ContentScrollView } = use(ScreenSlotsContext);

  return (
    <ContentScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      style={scrollStyles.viewport}
      contentContainerStyle={[scrollStyles.content, styles.content, contentStyle]}
    >
      {children}
    </ContentScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
