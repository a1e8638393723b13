import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import { RouterMountReporter } from '@/components/shell/RouterMountReporter';

const routeContext = require.context('./app');

/** Kept apart from the entry's side effects, so that Fast Refresh can update the route context. */
export function AppRoutes(): ReactNode {
  return <ExpoRoot context={routeContext} wrapper={RouterMountReporter} />;
}
