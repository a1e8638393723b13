import { DarkTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/shell/AppProviders';
import { useNotificationRouting } from '@/hooks/use-notification-routing';

export { CrashScreen as ErrorBoundary } from '@/components/shell/CrashScreen';

// No route uses a modal presentation: on iOS it would cover the overlay and toast layers.
export default function RootLayout(): ReactNode {
  useNotificationRouting();
  return (
    <AppProviders>
      <ThemeProvider value={DarkTheme}>
        <Stack screenOptions={{ headerShown: false }} />
      </ThemeProvider>
    </AppProviders>
  );
}
