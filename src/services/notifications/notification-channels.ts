import {
  AndroidAudioContentType,
  AndroidAudioUsage,
  AndroidImportance,
  deleteNotificationChannelAsync,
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

/**
 * Android fixes a channel's sound and audio usage at its creation, so each cue has a channel of its
 * own. Alarm usage makes it sound on a muted phone and in Do Not Disturb.
 */
export async function ensureTimerChannel(cueId: CueId | undefined): Promise<string> {
  const channelSuffix = cueId ?? 'silent';
  // Version 1.0 created this channel with notification usage.
  if (Platform.OS === 'android') await deleteNotificationChannelAsync(`timer_${channelSuffix}`);

  const cueName = i18n.t(cueId ? `sounds.names.${cueId}` : 'settings.notifications.noCue');
  return ensureChannel(`alarm_${channelSuffix}`, {
    name: i18n.t('settings.notifications.timerChannel', { cueName }),
    importance: AndroidImportance.HIGH,
    sound: cueId ? getCueFileName(cueId) : null,
    audioAttributes: {
      usage: AndroidAudioUsage.ALARM,
      contentType: AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
  });
}
