import { createContext, use } from 'react';

import type { RouteRuntime } from '@/stores/route-runtime';
import type { Runtime } from '@/stores/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

/** The import stores exist only inside `RouteProviders`, so Home must not use them. */
export function useRuntime(): RouteRuntime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside a RuntimeContext provider');
  return runtime as RouteRuntime;
}
