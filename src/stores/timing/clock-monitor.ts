import type { ClockJump } from '@/lib/timer/stopwatch';
import type { Services } from '@/services/services';

type RollbackListener = (rollback: ClockJump) => void;

export type ClockMonitor = {
  /** Returns the time. Call it before reading a stopwatch, which a rollback listener may replace. */
  readTime: () => number;
  onRollback: (listener: RollbackListener) => void;
};

/** Detects a system clock that was set backwards, by comparing consecutive readings. */
export function createClockMonitor(clock: Services['clock']): ClockMonitor {
  const listeners: RollbackListener[] = [];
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
    onRollback: (listener) => listeners.push(listener),
  };
}
