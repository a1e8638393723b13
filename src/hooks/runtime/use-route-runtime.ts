import { getRouteRuntime, type RouteRuntime } from '@/stores/route-runtime';

import { useRuntime } from './use-runtime';

/** Returns the runtime with the import stores. Home must not call it, because it loads the parser. */
export function useRouteRuntime(): RouteRuntime {
  return getRouteRuntime(useRuntime());
}
