import { hide as hideSplashScreen } from 'expo-splash-screen';
import {
  createContext,
  use,
  useCallback,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { HomeScreen } from '@/components/home/HomeScreen';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { LaunchHome } from './LaunchHome';

const SetRouterMountedContext = createContext<(isMounted: true) => void>(() => {});
const IsLaunchHomeShownContext = createContext(false);

/** The `wrapper` of `ExpoRoot`, which mounts it together with the first route. */
export function RouterMountReporter({ children }: PropsWithChildren): ReactNode {
  const setIsRouterMounted = use(SetRouterMountedContext);
  useLayoutEffect(() => setIsRouterMounted(true), [setIsRouterMounted]);
  return children;
}

/** The Home route. It stays empty under `LaunchHome`, and replaces it in one commit. */
export function RoutedHome(): ReactNode {
  return use(IsLaunchHomeShownContext) ? null : <HomeScreen />;
}

/**
 * Shows Home before the router, Reanimated and the keyboard library are evaluated. `children` mount
 * the router, whose first route then replaces this Home. A press until then runs at that moment.
 */
export function DeferredRouter({ children }: PropsWithChildren): ReactNode {
  const [hasLaunchLink] = useState(useRuntime().services.device.hasLaunchLink);
  const [isRouterMounted, setIsRouterMounted] = useState(false);
  const [isTouched, setIsTouched] = useState(false);
  // An unmounted view loses its touch. The deferred render first lets in the touch events that were
  // queued while the router mounted, and the press that follows a release.
  const isHandedOver = useDeferredValue(isRouterMounted && !isTouched);
  const isLaunchHomeShown = !hasLaunchLink && !isHandedOver;
  const pendingActionRef = useRef<(() => void) | null>(null);

  const deferAction = useCallback((action: () => void): void => {
    pendingActionRef.current = action;
  }, []);

  useEffect(() => {
    if (!isHandedOver) return;
    pendingActionRef.current?.();
    pendingActionRef.current = null;
  }, [isHandedOver]);

  // A launch for another screen keeps the splash screen instead of showing Home first.
  const hasContent = isRouterMounted || !hasLaunchLink;
  useEffect(() => {
    if (hasContent) hideSplashScreen();
  }, [hasContent]);

  return (
    <SetRouterMountedContext value={setIsRouterMounted}>
      <IsLaunchHomeShownContext value={isLaunchHomeShown}>
        <DeferredContent>{children}</DeferredContent>
      </IsLaunchHomeShownContext>
      {isLaunchHomeShown && <LaunchHome onAction={deferAction} onTouchChange={setIsTouched} />}
    </SetRouterMountedContext>
  );
}
