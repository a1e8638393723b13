import { useEffect, useReducer } from 'react';

import { useIsScreenFocused } from '@/hooks/navigation/use-is-screen-focused';
import { useRuntime } from '@/hooks/runtime/use-runtime';
import { getElapsedMs, isStopwatchRunning, type Stopwatch } from '@/lib/timer/stopwatch';

const TICK_INTERVAL_MS = 250;

/**
 * Returns the current time and re-renders the caller on each tick while `stopwatch` runs on a
 * focused screen. Call it in the readout component, so that the rest of the screen does not tick.
 */
export function useTickingTime(stopwatch: Stopwatch): number {
  'use no memo'; // React Compiler would cache the reading of the clock.
  const { clock } = useRuntime().services;
  const shouldTick = useIsScreenFocused() && isStopwatchRunning(stopwatch);
  const [, incrementTickCount] = useReducer((tickCount: number) => tickCount + 1, 0);

  useEffect(() => {
    if (!shouldTick) return;
    const interval = setInterval(incrementTickCount, TICK_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [shouldTick]);

  return clock.now();
}

export function useElapsedMs(stopwatch: Stopwatch): number {
  return getElapsedMs(stopwatch, useTickingTime(stopwatch));
}
