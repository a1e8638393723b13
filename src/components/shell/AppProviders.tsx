import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { TimerCountdowns } from '@/components/timers/countdown/TimerCountdowns';
import { DoubleTapGuard } from '@/components/ui/buttons/DoubleTapGuard';
import { ScreenSlotsContext, type ScreenSlots } from '@/components/ui/layout/screen-slots';
import { JobDialog } from '@/components/ui/overlays/JobDialog';
import { OverlayProvider } from '@/components/ui/overlays/OverlayProvider';
import { OverlayToast } from '@/components/ui/toasts/OverlayToast';
import { ScreenToast } from '@/components/ui/toasts/ScreenToast';
import { colors } from '@/constants/theme';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { buildTheme, ThemeContext } from '@/hooks/ui/use-theme';
import { useToastTimeout } from '@/hooks/ui/use-toast-timeout';
import { ViewportContext, type ViewportSize } from '@/hooks/ui/use-viewport';

const SCREEN_SLOTS: ScreenSlots = { status: <TimerCountdowns />, toast: <ScreenToast /> };

type Props = { children: ReactNode };

/** Provides the theme, the viewport size, gestures, overlays and toasts to every route. */
export function AppProviders({ children }: Props): ReactNode {
  const { jobStore } = useRuntime();
  const themeId = useSetting('themeId');
  const paletteId = useSetting('paletteId');
  const theme = useMemo(() => buildTheme(themeId, paletteId), [themeId, paletteId]);
  const windowSize = useWindowDimensions();
  const [rootSize, setRootSize] = useState<ViewportSize | null>(null);
  const { width, height } = rootSize ?? windowSize;
  // A root view that fills the window keeps this value, so its first layout renders no screen again.
  const viewportSize = useMemo(() => ({ width, height }), [width, height]);
  useToastTimeout();

  return (
    <GestureHandlerRootView
      style={styles.root}
      onLayout={(event) => setRootSize(event.nativeEvent.layout)}
    >
      <ThemeContext value={theme}>
        <ViewportContext value={viewportSize}>
          <DoubleTapGuard>
            <OverlayProvider banner={<OverlayToast />}>
              <ScreenSlotsContext value={SCREEN_SLOTS}>{children}</ScreenSlotsContext>
              <JobDialog jobStore={jobStore} />
            </OverlayProvider>
          </DoubleTapGuard>
        </ViewportContext>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
