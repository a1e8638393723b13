import { createContext, use } from 'react';

import type { Runtime } from '@/stores/runtime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside a RuntimeContext provider');
  return runtime;
}
