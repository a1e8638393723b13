import { PortalHost, PortalProvider } from '@gorhom/portal';
import { createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useRegistrationCount, type Register } from '@/hooks/ui/use-registration-count';

export const RegisterOverlayContext = createContext<Register | null>(null);
export const HasOverlayContext = createContext(false);

type Props = {
  /** Takes the top of the window from the overlays while one is open. */
  banner?: ReactNode;
  children: ReactNode;
};

/** Renders overlays above `children`, which screen readers skip while an overlay is open. */
export function OverlayProvider({ banner, children }: Props): ReactNode {
  const [overlayCount, registerOverlay] = useRegistrationCount();
  const hasOverlay = overlayCount > 0;

  return (
    <RegisterOverlayContext value={registerOverlay}>
      <PortalProvider shouldAddRootHost={false}>
        <View aria-hidden={hasOverlay} collapsable={false} style={styles.content}>
          <HasOverlayContext value={hasOverlay}>{children}</HasOverlayContext>
        </View>
        <View style={styles.layer}>
          {hasOverlay && banner}
          <View collapsable={false} style={styles.host}>
            <PortalHost name="root" />
          </View>
        </View>
      </PortalProvider>
    </RegisterOverlayContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  layer: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
  host: { flex: 1, pointerEvents: 'box-none' },
});
