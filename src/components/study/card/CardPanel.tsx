import type { ComponentProps, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { BlurSurface } from '@/components/ui/layout/BlurSurface';
import { radii, spacing } from '@/constants/theme';

import { CardToolbar } from './CardToolbar';

const INDICATOR_INSETS = { bottom: radii.card };

type Props = ComponentProps<typeof CardToolbar> & {
  /** A new value mounts `children` again and scrolls to their top. The glass and the buttons stay. */
  contentKey?: string;
  scrollViewRef?: Ref<ScrollView>;
  children: ReactNode;
};

/**
 * The glass of a card in any session, with its topic and its speaker, edit and star buttons. It is
 * as tall as `children`, which scroll when the parent is shorter.
 */
export function CardPanel({
  contentKey,
  scrollViewRef,
  children,
  ...toolbarProps
}: Props): ReactNode {
  return (
    <BlurSurface radius={radii.card} style={styles.panel}>
      <CardToolbar {...toolbarProps} />
      <ScrollView
        key={contentKey}
        ref={scrollViewRef}
        tabIndex={0}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        indicatorStyle="white"
        scrollIndicatorInsets={INDICATOR_INSETS}
        style={styles.body}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
    </BlurSurface>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  body: { flexGrow: 0 },
  content: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingBottom: spacing.xl },
});
