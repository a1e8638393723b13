import { NavigationContext } from 'expo-router/react-navigation';
import { use, useCallback, useSyncExternalStore } from 'react';

/** Like `useIsFocused`, but returns `true` outside a navigator instead of throwing. */
export function useIsScreenFocused(): boolean {
  const navigation = use(NavigationContext);
  const subscribeToFocus = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', listener);
      const removeBlurListener = navigation?.addListener('blur', listener);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribeToFocus, () => navigation?.isFocused() ?? true);
}
