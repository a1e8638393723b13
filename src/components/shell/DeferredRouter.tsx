import { hide as hideSplashScreen } from 'expo-splash-screen';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { LaunchHome } from './LaunchHome';

const SetRouterMountedContext = createContext<(isMounted: true) => void>(() => {});

/** The `wrapper` of `ExpoRoot`, which mounts it together with the first route. */
export function RouterMountReporter({ children }: PropsWithChildren): ReactNode {
  const setIsRouterMounted = use(SetRouterMountedContext);
  useLayoutEffect(() => setIsRouterMounted(true), [setIsRouterMounted]);
  return children;
}

/**
 * Shows Home before the router, Reanimated and the keyboard library are evaluated. `children` mount
 * the router, whose first route then replaces this Home. A press until then runs at that moment.
 */
export function DeferredRouter({ children }: PropsWithChildren): ReactNode {
  const [hasLaunchLink] = useState(useRuntime().services.device.hasLaunchLink);
  const [isRouterMounted, setIsRouterMounted] = useState(false);
  const pendingActionRef = useRef<(() => void) | null>(null);

  const deferAction = useCallback((action: () => void): void => {
    pendingActionRef.current = action;
  }, []);

  useEffect(() => {
    if (!isRouterMounted) return;
    pendingActionRef.current?.();
    pendingActionRef.current = null;
  }, [isRouterMounted]);

  // A launch for another screen keeps the splash screen instead of showing Home first.
  const hasContent = isRouterMounted || !hasLaunchLink;
  useEffect(() => {
    if (hasContent) hideSplashScreen();
  }, [hasContent]);

  return (
    <SetRouterMountedContext value={setIsRouterMounted}>
      <DeferredContent>{children}</DeferredContent>
      {!isRouterMounted && !hasLaunchLink && <LaunchHome onAction={deferAction} />}
    </SetRouterMountedContext>
  );
}
