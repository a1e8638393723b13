import {
  AndroidImportance,
  setNotificationChannelAsync,
  type NotificationChannelInput,
} from 'expo-notifications';
import { Platform } from 'react-native';

import { i18n } from '@/i18n/i18n';
import type { CueId } from '@/lib/ambience/catalog';

/** Returns the name under which the expo-notifications plugin bundles the cue. */
export function getCueFileName(cueId: CueId): string {
  return `${cueId}.wav`;
}

/** Creates the channel on Android unless it exists, and returns `channelId`. */
async function ensureChannel(
  channelId: string,
  channel: NotificationChannelInput,
): Promise<string> {
  if (Platform.OS === 'android') await setNotificationChannelAsync(channelId, channel);
  return channelId;
}

export function ensureReminderChannel(): Promise<string> {
  return ensureChannel('daily_reminder', {
    name: i18n.t('settings.notifications.reminderChannel'),
    importance: AndroidImportance.DEFAULT,
  });
}

/** Android fixes a channel's sound at its creation, so each cue has a channel of its own. */
export function ensureTimerChannel(cueId: CueId | undefined): Promise<string> {
  const cueName = i18n.t(cueId ? `sounds.names.${cueId}` : 'settings.notifications.noCue');
  return ensureChannel(`timer_${cueId ?? 'silent'}`, {
    name: i18n.t('settings.notifications.timerChannel', { cueName }),
    importance: AndroidImportance.HIGH,
    sound: cueId ? getCueFileName(cueId) : null,
    enableVibrate: true,
  });
}
