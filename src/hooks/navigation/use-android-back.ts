import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useIsScreenFocused } from './use-is-screen-focused';

/** Replaces the action of Android's back button with `onBack` while the caller is on screen. */
export function useAndroidBack(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  const isScreenFocused = useIsScreenFocused();

  useEffect(() => {
    if (Platform.OS !== 'android' || !isScreenFocused) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, [isScreenFocused]);
}
