import type { CueId } from '@/lib/ambience/catalog';
import { SECOND_MS } from '@/lib/time/units';
import { isCountingDown, listTransitions, type StepTimer } from '@/lib/timer/step-timer';
import type { NotificationMessage } from '@/services/notifications/notifier';
import type { CoreRuntime } from '@/stores/core-runtime';
import type { PendingNotification } from '@/stores/notification-store';

import type { StepTimerStore } from './step-timer-state';

const POLL_INTERVAL_MS = 250;
/** A cue that is later than this in the background is dropped. */
const MAX_CUE_DELAY_MS = 2 * SECOND_MS;

export type StepAlertOptions<Plan> = {
  /** Returns `undefined` when the timer only vibrates. */
  getCueId: () => CueId | undefined;
  /** Describes the start of the step `stepIndex`. The step count addresses the overtime. */
  buildMessage: (timer: StepTimer<Plan>, stepIndex: number) => NotificationMessage;
};

/**
 * Advances `stepIndex` with the clock and sounds each transition once. The app plays the cue in the
 * foreground, during its own background playback and without notification permission. Otherwise
 * the notification plays it.
 */
export function startStepAlerts<Plan>(
  { services, lifecycle, entitlementStore, notificationStore, settingsStore }: CoreRuntime,
  timerStore: StepTimerStore<Plan>,
  readTimer: () => StepTimer<Plan> | null,
  { getCueId, buildMessage }: StepAlertOptions<Plan>,
): void {
  const { audio, clock, device, haptics } = services;
  const { addSource, shouldAppPlayCue, syncNotifications } = notificationStore.getState();
  let pollInterval: ReturnType<typeof setInterval> | undefined;
  /** Lags `device.isForeground` on return, until background transitions have been handled. */
  let isForeground = device.isForeground();

  function listNotifications(): PendingNotification[] {
    const { timer } = timerStore.getState();
    if (!timer || !isCountingDown(timer)) return [];
    const now = clock.now();
    return listTransitions(timer, now)
      .filter(({ startsAt }) => startsAt > now)
      .map(({ stepIndex, startsAt }) => ({
        kind: 'once',
        fireAt: startsAt,
        message: { ...buildMessage(timer, stepIndex), cueId: getCueId() },
      }));
  }

  function shouldPlayCue(timer: StepTimer<Plan>): boolean {
    if (isForeground) return true;
    const now = clock.now();
    return listTransitions(timer, now)
      .filter(({ startsAt }) => startsAt <= now && now - startsAt <= MAX_CUE_DELAY_MS)
      .some(({ startsAt }) => shouldAppPlayCue(startsAt));
  }

  function refreshStep(): void {
    const timer = readTimer();
    const previousTimer = timerStore.getState().timer;
    if (!timer || timer.stepIndex === previousTimer?.stepIndex) return;
    // The cue starts first: the new step may stop the playback that keeps the app running.
    if (shouldPlayCue(timer)) {
      const cueId = getCueId();
      if (cueId) audio.playCue(cueId);
      haptics.play('alert');
    }
    timerStore.setState({ timer });
  }

  function updatePolling(): void {
    clearInterval(pollInterval);
    if (isCountingDown(timerStore.getState().timer)) {
      pollInterval = setInterval(refreshStep, POLL_INTERVAL_MS);
    }
  }

  function refreshMessages(): void {
    if (isCountingDown(timerStore.getState().timer)) void syncNotifications();
  }

  addSource(listNotifications);
  settingsStore.subscribe(refreshMessages);
  entitlementStore.subscribe(({ isPro }, previous) => {
    if (isPro !== previous.isPro) refreshMessages();
  });
  timerStore.subscribe(updatePolling);
  lifecycle.onDispose(() => clearInterval(pollInterval));
  // Playback events replace the interval while the screen is locked.
  lifecycle.onDispose(audio.subscribe(refreshStep));
  lifecycle.onTimeChange(refreshStep);
  lifecycle.onBackground(() => {
    refreshStep();
    isForeground = false;
  });
  lifecycle.onForeground(() => {
    refreshStep();
    isForeground = true;
  });
  updatePolling();
}
