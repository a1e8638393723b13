import { router } from 'expo-router';
import { use, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';

import { SetRouterContext } from './DeferredRouter';

/** The `wrapper` of `ExpoRoot`, which mounts it together with the first route. */
export function RouterMountReporter({ children }: PropsWithChildren): ReactNode {
  const setRouter = use(SetRouterContext);
  useLayoutEffect(() => setRouter(router), [setRouter]);
  return children;
}
