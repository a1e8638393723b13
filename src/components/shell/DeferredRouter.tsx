import type { Href, ImperativeRouter } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import {
  createContext,
  use,
  useDeferredValue,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { HomeScreen } from '@/components/home/HomeScreen';
import { DeferredContent } from '@/components/ui/layout/DeferredContent';
import { useRuntime } from '@/hooks/runtime/use-runtime';

import { LaunchHome } from './LaunchHome';

export const SetRouterContext = createContext<(router: ImperativeRouter) => void>(() => {});
const IsLaunchHomeShownContext = createContext(false);

/** The Home route. It stays empty under `LaunchHome`, and replaces it in one commit. */
export function RoutedHome(): ReactNode {
  return use(IsLaunchHomeShownContext) ? null : <HomeScreen />;
}

/**
 * Shows Home before the router, Reanimated and the keyboard library are evaluated. `children` mount
 * the router, whose first route then replaces this Home. The last `requestedHref` opens after that.
 */
export function DeferredRouter({ children }: PropsWithChildren): ReactNode {
  const [hasLaunchLink] = useState(useRuntime().services.device.hasLaunchLink);
  const [router, setRouter] = useState<ImperativeRouter | null>(null);
  const isRouterMounted = router !== null;
  const [isTouched, setIsTouched] = useState(false);
  // An unmounted view loses its touch. The deferred render first lets in the touch events that were
  // queued while the router mounted, and the press that follows a release.
  const isHandedOver = useDeferredValue(isRouterMounted && !isTouched);
  const isLaunchHomeShown = !hasLaunchLink && !isHandedOver;
  // A purchase continues to its locked tile through this state, after `LaunchHome` has unmounted.
  const [requestedHref, setRequestedHref] = useState<Href | null>(null);

  useEffect(() => {
    if (isHandedOver && requestedHref) router?.navigate(requestedHref);
  }, [isHandedOver, requestedHref, router]);

  // A launch for another screen keeps the splash screen instead of showing Home first.
  const hasContent = isRouterMounted || !hasLaunchLink;
  useEffect(() => {
    if (hasContent) hideSplashScreen();
  }, [hasContent]);

  return (
    <SetRouterContext value={setRouter}>
      <IsLaunchHomeShownContext value={isLaunchHomeShown}>
        <DeferredContent>{children}</DeferredContent>
      </IsLaunchHomeShownContext>
      {isLaunchHomeShown && (
        <LaunchHome onNavigate={setRequestedHref} onTouchChange={setIsTouched} />
      )}
    </SetRouterContext>
  );
}
