import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { DatabaseErrorScreen } from '@/components/backup/DatabaseErrorScreen';
import { DoubleTapGuard } from '@/components/ui/buttons/DoubleTapGuard';
import { i18n } from '@/i18n/i18n';
import type { Services } from '@/services/services';
import type { LaunchStore } from '@/stores/launch-store';

import { OverlayProvider } from './components/ui/overlays/OverlayProvider';
import { DatabaseCheckContext } from './hooks/runtime/use-database-check';
import { RuntimeContext } from './hooks/runtime/use-runtime';

type Props = { services: Services; launchStore: LaunchStore; children: ReactNode };

/**
 * Keeps the splash screen until the runtime is ready, then renders `children`. The providers mount
 * at once, so that their libraries are evaluated while the database opens.
 */
export function AppRoot({ services, launchStore, children }: Props): ReactNode {
  const { runtime, hasFailed, launchApp, checkDatabase } = useStore(launchStore);
  const isReady = runtime !== null || hasFailed;

  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar style="light" />
      <KeyboardProvider preload={false}>
        {runtime && (
          <RuntimeContext value={runtime}>
            <DatabaseCheckContext value={checkDatabase}>{children}</DatabaseCheckContext>
          </RuntimeContext>
        )}
        {hasFailed && (
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <DoubleTapGuard>
              <OverlayProvider>
                <DatabaseErrorScreen services={services} onRetry={launchApp} />
              </OverlayProvider>
            </DoubleTapGuard>
          </SafeAreaProvider>
        )}
      </KeyboardProvider>
    </I18nextProvider>
  );
}
