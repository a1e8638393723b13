import { getRemainingMs } from '@/lib/timer/countdown';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';
import type { CoreRuntime } from '@/stores/core-runtime';
import type { ClockMonitor } from '@/stores/timers/clock-monitor';
import { getTimerCueId } from '@/stores/timers/timer-cue';

import type { FocusStore } from './focus-store';

const POLL_INTERVAL_MS = 250;
const MAX_CUE_DELAY_MS = 2000;

/** Completes a focus session at its end time, and plays the cue unless a notification does. */
export function startFocusCompletion(
  core: CoreRuntime,
  focusStore: FocusStore,
  { readTime }: ClockMonitor,
): void {
  const { lifecycle, notificationStore, services } = core;
  let pollInterval: ReturnType<typeof setInterval> | undefined;
  /** Lags `device.isForeground` on return, until an end in the background has been handled. */
  let isForeground = false;

  function checkCompletion(): void {
    const now = readTime();
    const { session, endFocus } = focusStore.getState();
    if (!session || !isStopwatchRunning(session.stopwatch)) return;
    const overdueMs = -getRemainingMs(session, now);
    if (overdueMs < 0) return;

    const hasNotification = notificationStore.getState().permissionStatus === 'granted';
    if (isForeground || (!hasNotification && overdueMs <= MAX_CUE_DELAY_MS)) {
      services.audio.playCue(getTimerCueId(core, 'focus'));
      services.haptics.play('alert');
    }
    endFocus();
  }

  function updatePolling(): void {
    const { session } = focusStore.getState();
    clearInterval(pollInterval);
    if (session && isStopwatchRunning(session.stopwatch)) {
      pollInterval = setInterval(checkCompletion, POLL_INTERVAL_MS);
    }
  }

  focusStore.subscribe(updatePolling);
  lifecycle.onDispose(() => clearInterval(pollInterval));
  // Playback events replace the interval while the screen is locked.
  lifecycle.onDispose(services.audio.subscribe(checkCompletion));
  lifecycle.onBackground(() => {
    checkCompletion();
    isForeground = false;
  });
  lifecycle.onForeground(() => {
    checkCompletion();
    isForeground = true;
  });

  const { session, endFocus } = focusStore.getState();
  // A session that ended while the app was closed completes without a cue.
  if (session && getRemainingMs(session, readTime()) <= 0) endFocus();
  isForeground = services.device.isForeground();
  updatePolling();
}
