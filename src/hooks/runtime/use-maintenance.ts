import { useLayoutEffect } from 'react';

import { startMaintenance } from '@/stores/maintenance';

import { useRuntime } from './use-runtime';

/** Starts the maintenance in a layout effect, which precedes the first route's passive effects. */
export function useMaintenance(): void {
  const runtime = useRuntime();
  useLayoutEffect(() => startMaintenance(runtime), [runtime]);
}
