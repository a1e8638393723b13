import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { DoubleTapGuard } from '@/components/ui/buttons/DoubleTapGuard';
import { JobDialog } from '@/components/ui/overlays/JobDialog';
import { OverlayProvider } from '@/components/ui/overlays/OverlayProvider';
import { ToastLayer } from '@/components/ui/overlays/ToastLayer';
import { colors } from '@/constants/theme';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { useSetting } from '@/hooks/settings/use-settings';
import { buildTheme, ThemeContext } from '@/hooks/ui/use-theme';
import { ViewportContext, type ViewportSize } from '@/hooks/ui/use-viewport';

type Props = { children: ReactNode };

/** Provides the theme, the viewport size, gestures, overlays and toasts to every route. */
export function AppProviders({ children }: Props): ReactNode {
  const { jobStore } = useRuntime();
  const sceneId = useSetting('themeId');
  const paletteId = useSetting('paletteId');
  const theme = useMemo(() => buildTheme(sceneId, paletteId), [sceneId, paletteId]);
  const [viewportSize, setViewportSize] = useState<ViewportSize | null>(null);

  return (
    <GestureHandlerRootView
      style={styles.root}
      onLayout={(event) => setViewportSize(event.nativeEvent.layout)}
    >
      <ThemeContext value={theme}>
        <ViewportContext value={viewportSize}>
          <DoubleTapGuard>
            <OverlayProvider>
              {children}
              <JobDialog jobStore={jobStore} />
            </OverlayProvider>
            <ToastLayer />
          </DoubleTapGuard>
        </ViewportContext>
      </ThemeContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
