import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ComponentProps, type ReactNode } from 'react';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DatabaseErrorScreen } from '@/components/backup/DatabaseErrorScreen';
import { OverlayProvider } from '@/components/ui/overlays/OverlayProvider';

/** Replaces the routes while there is no runtime. */
export function RecoveryRoot(screenProps: ComponentProps<typeof DatabaseErrorScreen>): ReactNode {
  useEffect(() => hideSplashScreen(), []);

  return (
    <KeyboardProvider preload={false}>
      <OverlayProvider>
        <DatabaseErrorScreen {...screenProps} />
      </OverlayProvider>
    </KeyboardProvider>
  );
}
