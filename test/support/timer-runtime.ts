import * as v from 'valibot';

import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { MINUTE_MS, SECOND_MS } from '@/lib/time/units';
import { createStepTimerStore } from '@/stores/timing/step-timer-store';

import {
  advanceClockAndTimers,
  flushPromises,
  restartRuntime,
  startTestRuntime,
} from './test-runtime';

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

export function advanceSeconds({ services }, durationSec) {
  advanceClockAndTimers(services.clock, durationSec * SECOND_MS);
}

/** Backgrounds the app for `durationMin`, during which no JavaScript runs. */
export function suspendForMinutes({ services: { clock, device } }, durationMin) {
  device.setForeground(false);
  clock.advance(durationMin * MINUTE_MS);
  device.setForeground(true);
}

/** Adds `timerStore`, whose plan is its step durations in seconds, after a 3-second lead-in. */
function addStepTimerStore(runtime, overrides = {}) {
  const timerStore = createStepTimerStore(runtime, {
    kind: 'tea',
    planSchema: v.array(v.number()),
    version1Schema: v.never(),
    buildTimeline: (plan) => ({
      leadInMs: 3000,
      stepDurationsMs: plan.map((seconds) => seconds * SECOND_MS),
    }),
    buildMessage: (_, stepIndex) => ({ title: `Step ${stepIndex}`, body: '', route: '/' }),
    getCueId: () => 'chime',
    ...overrides,
  });
  return { ...runtime, timerStore };
}

export const STEP_PLAN = [45, 25, 20, 20, 10, 60];

export async function startStepTimerRuntime(overrides?) {
  const runtime = addStepTimerStore(await startTestRuntime(), overrides);
  runtime.timerStore.getState().startTimer(STEP_PLAN);
  await flushPromises();
  return runtime;
}

export async function restartStepTimerRuntime(runtime, downtimeMs?) {
  return addStepTimerStore(await restartRuntime(runtime, downtimeMs));
}
