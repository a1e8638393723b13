import { use } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { radii, sizes, spacing } from '@/constants/theme';
import { useViewport } from '@/hooks/ui/use-viewport';

import { ScreenContext } from './screen-context';

type ScrollStyles = { viewport: StyleProp<ViewStyle>; content: StyleProp<ViewStyle> };

/** Styles the scrolling body of a `Screen`. Its rounded viewport rounds a panel that it cuts off. */
export function useScrollStyles(): ScrollStyles {
  const { hasFooter, bottomPadding } = use(ScreenContext);
  const { contentWidth } = useViewport();
  const content = [styles.content, { paddingBottom: hasFooter ? spacing.xs : bottomPadding }];

  // On a narrow screen the margins are inside the viewport, so that a calendar can extend into them.
  if (contentWidth < sizes.minCalendarWidth) {
    return { viewport: null, content: [content, styles.contentWithMargins] };
  }
  return { viewport: [styles.viewport, hasFooter && styles.viewportAboveFooter], content };
}

const styles = StyleSheet.create({
  viewport: {
    marginHorizontal: sizes.screenMargin,
    borderTopLeftRadius: radii.control,
    borderTopRightRadius: radii.control,
  },
  viewportAboveFooter: {
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
  content: { flexGrow: 1, paddingTop: spacing.xs },
  contentWithMargins: { paddingHorizontal: sizes.screenMargin },
});
