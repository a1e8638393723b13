import { writeSettings } from '@/db/settings/settings';
import { ENTITLEMENT_CACHE_KEY } from '@/lib/pro/entitlement';
import { SECOND_MS } from '@/lib/time/units';
import { startMaintenance } from '@/stores/maintenance';
import { getRouteRuntime } from '@/stores/route-runtime';
import { startRuntime } from '@/stores/runtime';

import { createMigratedServices, createTestTransaction } from './test-transaction';

/**
 * Creates the services of a device before the app starts. `seed(transaction)` inserts rows and
 * `configure(services)` adjusts the fakes.
 */
export async function prepareDevice({ now, isPro = false, settings = {}, seed, configure } = {}) {
  const services = await createMigratedServices({ now, isPro });
  const transaction = await createTestTransaction(services);
  transaction.database.transaction(() => {
    seed?.(transaction);
    writeSettings(transaction, settings);
  });
  if (isPro) {
    const entitlement = await services.billing.getEntitlement();
    await services.keyValueStorage.setItem(ENTITLEMENT_CACHE_KEY, JSON.stringify(entitlement));
  }
  await configure?.(services);
  return { services, database: transaction.database };
}

/** Runs pending promise callbacks without firing any JavaScript timer. */
export function flushPromises() {
  return new Promise(jest.requireActual('node:timers').setImmediate);
}

/** Advances `clock` and the JavaScript timers together, one second at a time. */
export function advanceClockAndTimers(clock, durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= SECOND_MS) {
    const stepMs = Math.min(SECOND_MS, remainingMs);
    clock.advance(stepMs);
    jest.advanceTimersByTime(stepMs);
  }
}

/** Starts the runtime with its import stores and maintenance, as a launch and the root layout do. */
export async function launchRuntime(services) {
  const runtime = getRouteRuntime(await startRuntime(services));
  startMaintenance(runtime);
  await flushPromises();
  return runtime;
}

/** Starts the app without React. Takes the options of `prepareDevice`. */
export async function startTestRuntime(options = {}) {
  const { services } = await prepareDevice(options);
  jest.useFakeTimers();
  return launchRuntime(services);
}

/** Simulates a killed process: starts a new runtime on the same device after `downtimeMs`. */
export async function restartRuntime({ lifecycle, services }, downtimeMs = 0) {
  lifecycle.dispose();
  services.clock.advance(downtimeMs);
  return launchRuntime(services);
}
