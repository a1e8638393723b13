import { i18n } from '@/i18n/i18n';
import { getRoastMessage } from '@/lib/reminders/roast-messages';

import type { CoreRuntime } from '../core-runtime';

/** Registers the daily reminder as a notification source and keeps it current with its settings. */
export function startDailyReminder({
  services,
  settingsStore,
  notificationStore,
  lifecycle,
}: CoreRuntime): void {
  const { addSource, syncNotifications } = notificationStore.getState();
  // Each launch starts at another message, and each synchronization advances by one.
  let roastIndex = services.clock.now();

  addSource(() => {
    const { reminderTime, roastMode } = settingsStore.getState().settings;
    if (reminderTime === null) return [];
    roastIndex += 1;
    const text = roastMode
      ? { title: i18n.t('settings.reminderMessage.roastTitle'), body: getRoastMessage(roastIndex) }
      : {
          title: i18n.t('settings.reminderMessage.title'),
          body: i18n.t('settings.reminderMessage.body'),
        };
    return [{ kind: 'daily', time: reminderTime, message: { ...text, route: '/' } }];
  });

  const unsubscribe = settingsStore.subscribe(({ settings }, { settings: previousSettings }) => {
    const hasChanged =
      settings.reminderTime !== previousSettings.reminderTime ||
      settings.roastMode !== previousSettings.roastMode;
    if (hasChanged) void syncNotifications();
  });
  lifecycle.onDispose(unsubscribe);
}
