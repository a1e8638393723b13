import { BlurTargetView } from 'expo-blur';
import { use, useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, sceneDimOpacities, sizes, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { SceneBackground } from './SceneBackground';
import { ScreenContext } from './screen-context';
import { ScreenSlotsContext } from './screen-slots';

type SceneProps = {
  /** Shows the scene almost undimmed. */
  isSceneProminent?: boolean;
  /** Dims the scene to a trace, so that it does not compete with a timer. */
  isSceneCalm?: boolean;
};

type Props = SceneProps & {
  header?: ReactNode;
  /** Stays at the bottom, above the home indicator and the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
};

function getDimOpacity({ isSceneProminent, isSceneCalm }: SceneProps): number {
  if (isSceneCalm) return sceneDimOpacities.calm;
  return isSceneProminent ? sceneDimOpacities.prominent : sceneDimOpacities.standard;
}

/** The opaque root of every screen: the scene, safe areas, keyboard avoidance and tablet width. */
export function Screen({ header, footer, children, ...sceneProps }: Props): ReactNode {
  const slots = use(ScreenSlotsContext);
  const hasScene = useTheme().sceneId !== null;
  const insets = useSafeAreaInsets();
  const blurTargetRef = useRef<View>(null);
  const bottomPadding = Math.max(insets.bottom + spacing.xs, spacing.lg);
  const hasFooter = Boolean(footer);
  const context = { blurTargetRef: hasScene ? blurTargetRef : null, hasFooter, bottomPadding };
  const columnStyle = [
    styles.column,
    {
      paddingTop: Math.max(insets.top, spacing.sm),
      paddingLeft: insets.left,
      paddingRight: insets.right,
    },
  ];

  return (
    <View style={styles.screen}>
      {/* The blur target mounts before the panels, which resolve its ref when they mount. */}
      <BlurTargetView ref={blurTargetRef} style={StyleSheet.absoluteFill} aria-hidden>
        <SceneBackground dimOpacity={getDimOpacity(sceneProps)} />
      </BlurTargetView>
      <ScreenContext value={context}>
        <slots.ColumnView
          behavior="padding"
          keyboardVerticalOffset={footer ? spacing.md - bottomPadding : 0}
          style={columnStyle}
        >
          {slots.status}
          {header}
          <View style={styles.content}>{children}</View>
          {slots.toast}
          {footer && (
            <View style={[styles.footer, { paddingBottom: bottomPadding }]}>{footer}</View>
          )}
        </slots.ColumnView>
      </ScreenContext>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  content: { flex: 1 },
  footer: { paddingHorizontal: sizes.screenMargin, paddingTop: spacing.md, gap: spacing.md },
});
