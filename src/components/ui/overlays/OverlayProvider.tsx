import { PortalProvider } from '@gorhom/portal';
import { createContext, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Registers an open overlay and returns the function that unregisters it. */
export const OverlayContext = createContext<(() => () => void) | null>(null);

type Props = { children: ReactNode };

/** Renders overlays above `children`, which screen readers skip while an overlay is open. */
export function OverlayProvider({ children }: Props): ReactNode {
  const [overlayCount, setOverlayCount] = useState(0);
  const registerOverlay = useCallback(() => {
    setOverlayCount((count) => count + 1);
    return () => setOverlayCount((count) => count - 1);
  }, []);

  return (
    <OverlayContext value={registerOverlay}>
      <PortalProvider>
        <View aria-hidden={overlayCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OverlayContext>
  );
}

const styles = StyleSheet.create({ content: { flex: 1 } });
