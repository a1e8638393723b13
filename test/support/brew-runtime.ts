import { SECOND_MS } from '@/lib/time/units';

import { advanceClockAndTimers, flushPromises, startTestRuntime } from './test-runtime';
import { V60_RECIPE } from '../builders/brew-builders';

/** Advances the app's clock and JavaScript timers together, without React. */
export function advanceSeconds({ services }, durationSec) {
  advanceClockAndTimers(services.clock, durationSec * SECOND_MS);
}

/** Starts the app without React and runs a V60 timer from the start of its 3-second lead-in. */
export async function startBrewRuntime(options?) {
  const runtime = await startTestRuntime({ isPro: true, ...options });
  runtime.coffeeTimerStore.getState().startTimer(V60_RECIPE);
  await flushPromises();
  return runtime;
}
