import { BlurTargetView } from 'expo-blur';
import { use, useMemo, useRef, type ReactNode } from 'react';
import { Image, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { scenes } from '@/constants/scenes';
import { colors, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { useViewport } from '@/hooks/ui/use-viewport';

import { ScreenContext } from './screen-context';
import { ScreenSlotsContext } from './screen-slots';

/** A wider screen crops the bottom of the scene, so that its dark sky stays behind the header. */
const SCENE_ASPECT_RATIO = 0.5;

type Props = {
  header?: ReactNode;
  /** Stays at the bottom, above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Shows the scene almost undimmed. */
  isSceneProminent?: boolean;
  /** Dims the scene to a trace, so that it does not compete with a timer. */
  isSceneCalm?: boolean;
  children: ReactNode;
};

/** The opaque root of every screen: the scene, safe areas, keyboard avoidance and tablet width. */
export function Screen({
  header,
  footer,
  isSceneProminent,
  isSceneCalm,
  children,
}: Props): ReactNode {
  const slots = use(ScreenSlotsContext);
  const { sceneId } = useTheme();
  const { width } = useViewport();
  const insets = useSafeAreaInsets();
  const blurTargetRef = useRef<View>(null);
  const bottomPadding = Math.max(insets.bottom + spacing.xs, spacing.lg);
  const hasFooter = Boolean(footer);
  const context = useMemo(
    () => ({ blurTargetRef, hasFooter, bottomPadding }),
    [hasFooter, bottomPadding],
  );

  return (
    <View style={styles.screen}>
      {/* The blur target mounts before the panels, which resolve its ref when they mount. */}
      <BlurTargetView ref={blurTargetRef} style={StyleSheet.absoluteFill} aria-hidden>
        <Image
          source={scenes[sceneId].image}
          resizeMode="cover"
          fadeDuration={0}
          style={[styles.scene, { minHeight: width / SCENE_ASPECT_RATIO }]}
        />
        <View
          style={[
            styles.dimmer,
            isSceneProminent && styles.lightDimmer,
            isSceneCalm && styles.heavyDimmer,
          ]}
        />
      </BlurTargetView>
      <ScreenContext value={context}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={footer ? spacing.md - bottomPadding : 0}
          style={[
            styles.column,
            {
              paddingTop: Math.max(insets.top, spacing.sm),
              paddingLeft: insets.left,
              paddingRight: insets.right,
            },
          ]}
        >
          {slots.status}
          {header}
          <View style={styles.content}>{children}</View>
          {footer && (
            <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>
          )}
        </KeyboardAvoidingView>
      </ScreenContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  scene: { width: '100%', height: '100%' },
  dimmer: { ...StyleSheet.absoluteFill, backgroundColor: colors.shadow, opacity: 0.4 },
  lightDimmer: { opacity: 0.18 },
  heavyDimmer: { opacity: 0.72 },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { flex: 1 },
  footer: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.md, gap: spacing.md },
});
