import { MINUTE_MS } from '@/lib/time/units';
import type { Services } from '@/services/services';

type Listener = () => void;

/** App-wide events. `dispose` removes every listener and runs every cleanup. */
export type Lifecycle = {
  onForeground: (listener: Listener) => void;
  onBackground: (listener: Listener) => void;
  /** Fires on each minute boundary, including midnight, and on each return to the foreground. */
  onTimeChange: (listener: Listener) => void;
  emitTimeChange: () => void;
  onDispose: (cleanup: Listener) => void;
  dispose: () => void;
};

export function createLifecycle({ clock, device }: Services): Lifecycle {
  const foregroundListeners: Listener[] = [];
  const backgroundListeners: Listener[] = [];
  const timeListeners: Listener[] = [];
  let minuteTimeout: ReturnType<typeof setTimeout> | undefined;

  function emitTimeChange(): void {
    clearTimeout(minuteTimeout);
    minuteTimeout = setTimeout(emitTimeChange, MINUTE_MS - (clock.now() % MINUTE_MS));
    timeListeners.forEach((listener) => listener());
  }

  const unsubscribe = device.subscribeToForeground((isForeground) => {
    if (isForeground) emitTimeChange();
    (isForeground ? foregroundListeners : backgroundListeners).forEach((listener) => listener());
  });
  const cleanups: Listener[] = [unsubscribe, () => clearTimeout(minuteTimeout)];
  emitTimeChange();

  return {
    onForeground: (listener) => foregroundListeners.push(listener),
    onBackground: (listener) => backgroundListeners.push(listener),
    onTimeChange: (listener) => timeListeners.push(listener),
    emitTimeChange,
    onDispose: (cleanup) => cleanups.push(cleanup),
    dispose: () => cleanups.splice(0).forEach((cleanup) => cleanup()),
  };
}
