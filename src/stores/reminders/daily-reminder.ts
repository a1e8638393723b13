import { i18n } from '@/i18n/i18n';
import { getRoastMessage } from '@/lib/reminders/roast-messages';
import type { DailyMessage } from '@/services/notifications/notifier';

import type { CoreRuntime } from '../core-runtime';

const WEEKDAY_COUNT = 7;

function buildPlainMessage(): DailyMessage {
  return {
    title: i18n.t('settings.reminderMessage.title'),
    body: i18n.t('settings.reminderMessage.body'),
    route: '/',
  };
}

function buildRoastMessage(firstIndex: number): DailyMessage {
  return {
    title: i18n.t('settings.reminderMessage.roastTitle'),
    body: Array.from({ length: WEEKDAY_COUNT }, (_, offset) =>
      getRoastMessage(firstIndex + offset),
    ),
    route: '/',
  };
}

/** Registers the daily reminder as a notification source and keeps it current with its settings. */
export function startDailyReminder({
  services,
  settingsStore,
  notificationStore,
  lifecycle,
}: CoreRuntime): void {
  const { addSource, syncNotifications } = notificationStore.getState();
  // Each launch starts at another message, and each synchronization takes the next seven.
  let roastIndex = services.clock.now();

  addSource(() => {
    const { reminderTime, roastMode } = settingsStore.getState().settings;
    if (reminderTime === null) return [];
    roastIndex += WEEKDAY_COUNT;
    const message = roastMode ? buildRoastMessage(roastIndex) : buildPlainMessage();
    return [{ kind: 'daily', time: reminderTime, message }];
  });

  const unsubscribe = settingsStore.subscribe(({ settings }, { settings: previousSettings }) => {
    const hasChanged =
      settings.reminderTime !== previousSettings.reminderTime ||
      settings.roastMode !== previousSettings.roastMode;
    if (hasChanged) void syncNotifications();
  });
  lifecycle.onDispose(unsubscribe);
}
