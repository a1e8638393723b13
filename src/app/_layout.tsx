import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { RouteProviders } from '@/components/shell/RouteProviders';
import { renderScreenLayout } from '@/components/shell/screen-layout';
import { useNotificationRouting } from '@/hooks/navigation/use-notification-routing';
import { useMaintenance } from '@/hooks/runtime/use-maintenance';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

/** From iOS 26 the back swipe starts anywhere by default, and would take over sliders and cards. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// No route uses a modal presentation: on iOS it would cover the overlay and toast layers.
export default function RootLayout(): ReactNode {
  useMaintenance();
  useNotificationRouting();
  return (
    <RouteProviders>
      <ThemeProvider value={DarkTheme}>
        <Stack screenLayout={renderScreenLayout} screenOptions={SCREEN_OPTIONS} />
      </ThemeProvider>
    </RouteProviders>
  );
}
