import { useEffect, useEffectEvent, useRef } from 'react';

import { useRuntime } from '@/hooks/runtime/use-runtime';

const SAVE_DELAY_MS = 1000;

/**
 * Calls `saveValue` once `value` has stayed unchanged for `SAVE_DELAY_MS`, or sooner if the caller
 * unmounts or the app enters the background. A `value` of `undefined` is not saved.
 */
export function useDebouncedSave<Value>(
  value: Value | undefined,
  saveValue: (value: Value) => void,
): void {
  const { device } = useRuntime().services;
  const savedValueRef = useRef(value);

  const flushValue = useEffectEvent(() => {
    if (value === undefined || value === savedValueRef.current) return;
    savedValueRef.current = value;
    saveValue(value);
  });

  useEffect(() => {
    if (value === undefined) return;
    const timeout = setTimeout(() => flushValue(), SAVE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, [value]);

  useEffect(() => {
    const unsubscribe = device.subscribeToForeground(() => flushValue());
    return () => {
      unsubscribe();
      flushValue();
    };
  }, [device]);
}
