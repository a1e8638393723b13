import type { ClockSetback } from '@/lib/timer/stopwatch';
import type { Services } from '@/services/services';

type SetbackListener = (setback: ClockSetback) => void;

export type ClockMonitor = {
  /** Returns the time. Call it before reading a stopwatch, which a setback listener may replace. */
  readTime: () => number;
  onSetback: (listener: SetbackListener) => void;
};

/** Detects a system clock that was set backwards, by comparing consecutive readings. */
export function createClockMonitor(clock: Services['clock']): ClockMonitor {
  const listeners: SetbackListener[] = [];
  let lastTime = clock.now();

  return {
    readTime() {
      const previousTime = lastTime;
      const currentTime = clock.now();
      lastTime = currentTime;
      if (currentTime < previousTime) {
        listeners.forEach((listener) => listener({ previousTime, currentTime }));
      }
      return currentTime;
    },
    onSetback: (listener) => listeners.push(listener),
  };
}
