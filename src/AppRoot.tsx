import { StatusBar } from 'expo-status-bar';
import { Suspense, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import { AppearanceProvider } from '@/components/shell/AppearanceProvider';
import { DoubleTapGuard } from '@/components/ui/buttons/DoubleTapGuard';
import { DatabaseCheckContext } from '@/hooks/runtime/use-database-check';
import { RuntimeContext } from '@/hooks/runtime/use-runtime';
import { i18n } from '@/i18n/i18n';
import type { LaunchStore } from '@/stores/launch-store';

type Props = {
  launchStore: LaunchStore;
  /** Replaces `children` while the database is damaged or lost. */
  recovery: ReactNode;
  children: ReactNode;
};

/**
 * Renders `children` once the runtime is ready. The outer providers mount at once, so that their
 * libraries are evaluated while the database opens.
 */
export function AppRoot({ launchStore, recovery, children }: Props): ReactNode {
  const { runtime, hasFailed, checkDatabase } = useStore(launchStore);

  return (
    <I18nextProvider i18n={i18n}>
      <StatusBar style="light" />
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DoubleTapGuard>
          {runtime && (
            <RuntimeContext value={runtime}>
              <DatabaseCheckContext value={checkDatabase}>
                <AppearanceProvider>{children}</AppearanceProvider>
              </DatabaseCheckContext>
            </RuntimeContext>
          )}
          {hasFailed && <Suspense>{recovery}</Suspense>}
        </DoubleTapGuard>
      </SafeAreaProvider>
    </I18nextProvider>
  );
}
