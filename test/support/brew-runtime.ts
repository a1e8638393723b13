import { flushPromises, startTestRuntime } from './test-runtime';
import { buildPlan } from '../builders/brew-builders';

/** Starts the app without React and runs `plan` from the start of its 3-second lead-in. */
export async function startBrewRuntime({ plan = buildPlan(), ...options } = {}) {
  const runtime = await startTestRuntime({ isPro: true, ...options });
  runtime.coffeeTimerStore.getState().startTimer(plan);
  await flushPromises();
  return runtime;
}
