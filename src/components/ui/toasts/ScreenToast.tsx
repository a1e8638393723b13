import { use, type ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useStore } from 'zustand';

import { ScreenContext } from '@/components/ui/layout/screen-context';
import { HasOverlayContext } from '@/components/ui/overlays/OverlayProvider';
import { sizes, spacing } from '@/constants/theme';
import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { ToastCapsule } from './ToastCapsule';

const RESIZE_DURATION_MS = 180;

/** Opens a gap for the toast above the focused screen's footer, so that it covers no control. */
export function ScreenToast(): ReactNode {
  const { toast, dismissToast } = useStore(useRuntime().toastStore);
  const { hasFooter, bottomPadding } = use(ScreenContext);
  const hasOverlay = use(HasOverlayContext);
  const isScreenFocused = useIsScreenFocused();
  const height = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({ height: height.get() }));

  function resizeGap({ nativeEvent }: LayoutChangeEvent): void {
    height.set(withTiming(nativeEvent.layout.height, { duration: RESIZE_DURATION_MS }));
  }

  return (
    <Animated.View style={[styles.gap, heightStyle]}>
      <View onLayout={resizeGap} style={styles.content}>
        {toast && isScreenFocused && !hasOverlay && (
          <View style={[styles.toast, !hasFooter && { paddingBottom: bottomPadding }]}>
            <ToastCapsule toast={toast} onDismiss={dismissToast} />
          </View>
        )}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  gap: { overflow: 'hidden' },
  content: { position: 'absolute', top: 0, left: 0, right: 0 },
  toast: { paddingTop: spacing.md, paddingHorizontal: sizes.screenMargin },
});
