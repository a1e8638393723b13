import { DEFAULT_SETTINGS } from '@/lib/settings/settings';

import { flushPromises, startTestRuntime } from './test-runtime';

export const PACER_PLAN = { startPage: 10, pagesPerCue: 1, minutesPerCue: 2 };

/** Returns settings with `overrides` applied to the preferences of both timers. */
export function buildTimerSettings(overrides) {
  return {
    pacer: { ...DEFAULT_SETTINGS.pacer, ...overrides },
    focus: { ...DEFAULT_SETTINGS.focus, ...overrides },
  };
}

/** Starts the app without React and runs the pacer on `PACER_PLAN`. */
export async function startPacerRuntime(options?) {
  const runtime = await startTestRuntime(options);
  runtime.pacerStore.getState().startPacer(PACER_PLAN);
  return runtime;
}

/** Starts the app without React and runs a 25-minute focus session. */
export async function startFocusRuntime(options?) {
  const runtime = await startTestRuntime(options);
  runtime.focusStore.getState().startFocus(25);
  await flushPromises();
  return runtime;
}

export function revokePro({ entitlementStore, services }) {
  entitlementStore
    .getState()
    .applyEntitlement({ isPro: false, productId: null, verifiedAt: services.clock.now() });
}

export function denyNotifications({ notifier }) {
  notifier.promptResult = 'denied';
}
