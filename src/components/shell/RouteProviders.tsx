import { router } from 'expo-router';
import { useRoute } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardProvider } from 'react-native-keyboard-controller';

import { TimerCountdowns } from '@/components/timers/countdown/TimerCountdowns';
import { FormScrollView } from '@/components/ui/layout/FormScrollView';
import { ScreenSlotsContext, type ScreenSlots } from '@/components/ui/layout/screen-slots';
import { JobDialog } from '@/components/ui/overlays/JobDialog';
import { OverlayProvider } from '@/components/ui/overlays/OverlayProvider';
import { OverlayToast } from '@/components/ui/toasts/OverlayToast';
import { ScreenToast } from '@/components/ui/toasts/ScreenToast';
import { NavigateContext } from '@/hooks/navigation/use-navigate';
import { useRouteRuntime } from '@/hooks/runtime/use-route-runtime';
import { useToastTimeout } from '@/hooks/ui/use-toast-timeout';

function RouteCountdowns(): ReactNode {
  return <TimerCountdowns routeName={useRoute().name} />;
}

const SCREEN_SLOTS: ScreenSlots = {
  status: <RouteCountdowns />,
  toast: <ScreenToast />,
  ColumnView: KeyboardAvoidingView,
  ContentScrollView: FormScrollView,
};

type Props = { children: ReactNode };

/** Starts the import stores, and provides gestures, keyboard avoidance, navigation and overlays. */
export function RouteProviders({ children }: Props): ReactNode {
  const { jobStore } = useRouteRuntime();
  useToastTimeout();

  return (
    <GestureHandlerRootView>
      <KeyboardProvider preload={false}>
        <NavigateContext value={router.navigate}>
          <OverlayProvider banner={<OverlayToast />}>
            <ScreenSlotsContext value={SCREEN_SLOTS}>{children}</ScreenSlotsContext>
            <JobDialog jobStore={jobStore} />
          </OverlayProvider>
        </NavigateContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}
