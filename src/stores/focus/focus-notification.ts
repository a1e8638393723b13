import { i18n } from '@/i18n/i18n';
import { getEndTime } from '@/lib/timer/countdown';
import { isStopwatchRunning } from '@/lib/timer/stopwatch';
import type { CoreRuntime } from '@/stores/core-runtime';
import type { PendingNotification } from '@/stores/notification-store';
import { getTimerCueId } from '@/stores/timers/timer-cue';

import type { FocusStore } from './focus-store';

/** Keeps one notification scheduled for the end of a running focus session. */
export function startFocusNotification(core: CoreRuntime, focusStore: FocusStore): void {
  const { entitlementStore, notificationStore, services, settingsStore } = core;
  const { addSource, syncNotifications } = notificationStore.getState();

  function listNotifications(): PendingNotification[] {
    const { session } = focusStore.getState();
    if (!session || !isStopwatchRunning(session.stopwatch)) return [];
    const message = {
      title: i18n.t('focus.completion.title'),
      body: i18n.t('focus.completion.message', { count: session.plannedMin }),
      route: '/focus',
      cueId: getTimerCueId(core, 'focus'),
    };
    return [{ kind: 'once', fireAt: getEndTime(session, services.clock.now()), message }];
  }

  function handleCueChange(): void {
    if (focusStore.getState().session) void syncNotifications();
  }

  addSource(listNotifications);
  focusStore.subscribe(({ session }, previous) => {
    // A sync at this moment would cancel the notification just before it fires.
    const hasEndedInBackground =
      !services.device.isForeground() && listNotifications().length === 0;
    if (session !== previous.session && !hasEndedInBackground) void syncNotifications();
  });
  settingsStore.subscribe(({ settings }, previous) => {
    if (settings.focus.cueId !== previous.settings.focus.cueId) handleCueChange();
  });
  entitlementStore.subscribe(({ isPro }, previous) => {
    if (isPro !== previous.isPro) handleCueChange();
  });
}
