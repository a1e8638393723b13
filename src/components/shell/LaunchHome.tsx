import { Component, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { HomeScreen } from '@/components/home/HomeScreen';
import { HOME_ROUTE_NAME, TimerCountdowns } from '@/components/timers/countdown/TimerCountdowns';
import { DEFAULT_SCREEN_SLOTS, ScreenSlotsContext } from '@/components/ui/layout/screen-slots';
import { NavigateContext, type Navigate } from '@/hooks/navigation/use-navigate';

const SCREEN_SLOTS = {
  ...DEFAULT_SCREEN_SLOTS,
  status: <TimerCountdowns routeName={HOME_ROUTE_NAME} />,
};

type Props = {
  onNavigate: Navigate;
  /** Reports the start and the end of each touch or mouse press. */
  onTouchChange: (isTouched: boolean) => void;
};
type State = { hasFailed: boolean };

/**
 * Home outside the router. It is its own error boundary: the routed Home then throws the same
 * error, and gets the crash screen.
 */
export class LaunchHome extends Component<Props, State> {
  override state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (this.state.hasFailed) return null;
    const { onNavigate, onTouchChange } = this.props;
    const startTouch = (): void => onTouchChange(true);
    const endTouch = (): void => onTouchChange(false);
    return (
      <View
        style={StyleSheet.absoluteFill}
        onTouchStart={startTouch}
        onTouchEnd={endTouch}
        onTouchCancel={endTouch}
        onPointerDown={startTouch}
        onPointerUp={endTouch}
      >
        <NavigateContext value={onNavigate}>
          <ScreenSlotsContext value={SCREEN_SLOTS}>
            <HomeScreen />
          </ScreenSlotsContext>
        </NavigateContext>
      </View>
    );
  }
}
