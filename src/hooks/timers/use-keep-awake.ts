import { useEffect, useId } from 'react';

import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';
import { useRuntime } from '@/hooks/runtime/use-runtime';

/** Prevents the screen timeout while `isEnabled` and the screen is focused. */
export function useKeepAwake(isEnabled: boolean): void {
  const { device, logError } = useRuntime().services;
  const tag = useId();
  const shouldKeepAwake = useIsScreenFocused() && isEnabled;

  useEffect(() => {
    if (!shouldKeepAwake) return;
    const activation = device.setKeepAwake(tag, true).catch(logError);
    return () => {
      activation.then(() => device.setKeepAwake(tag, false)).catch(logError);
    };
  }, [device, logError, shouldKeepAwake, tag]);
}
