import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors } from '@/constants/theme';
import { useSetting } from '@/hooks/settings/use-settings';
import { buildTheme, ThemeContext } from '@/hooks/ui/use-theme';
import { ViewportContext, type ViewportSize } from '@/hooks/ui/use-viewport';

type Props = { children: ReactNode };

/** Provides the user's theme and the size of the app's root view. */
export function AppearanceProvider({ children }: Props): ReactNode {
  const themeId = useSetting('themeId');
  const paletteId = useSetting('paletteId');
  const theme = useMemo(() => buildTheme(themeId, paletteId), [themeId, paletteId]);
  const windowSize = useWindowDimensions();
  const [rootSize, setRootSize] = useState<ViewportSize | null>(null);
  const { width, height } = rootSize ?? windowSize;
  // A root view that fills the window keeps this value, so its first layout renders no screen again.
  const viewportSize = useMemo(() => ({ width, height }), [width, height]);

  return (
    <View style={styles.root} onLayout={(event) => setRootSize(event.nativeEvent.layout)}>
      <ThemeContext value={theme}>
        <ViewportContext value={viewportSize}>{children}</ViewportContext>
      </ThemeContext>
    </View>
  );
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.background } });
