import {
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
  SchedulableTriggerInputTypes,
  scheduleNotificationAsync,
  setNotificationHandler,
  type Notification,
  type NotificationBehavior,
  type NotificationPermissionsStatus,
  type NotificationRequestInput,
} from 'expo-notifications';

import { parseReminderTime } from '@/lib/reminders/reminder-time';
import { SECOND_MS } from '@/lib/time/units';

import { ensureReminderChannel, ensureTimerChannel, getCueFileName } from './notification-channels';
import type { Notifier, PermissionStatus } from './notifier';

/** iOS truncates a trigger date to seconds and rejects it unless it is still in the future. */
const MIN_DELAY_MS = 2 * SECOND_MS;

/**
 * Android reports `status: 'denied'` before the first prompt. It can also report `granted: true`
 * while the app's notifications are disabled, which only the system settings can change.
 */
function mapPermissionStatus({
  status,
  granted,
  canAskAgain,
}: NotificationPermissionsStatus): PermissionStatus {
  if (status === 'granted') return 'granted';
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

/** Suppresses timer notifications, because the app plays their cues itself in the foreground. */
async function getForegroundBehavior({ request }: Notification): Promise<NotificationBehavior> {
  const shouldPresent = request.content.data?.isTimer !== true;
  return {
    shouldShowBanner: shouldPresent,
    shouldShowList: shouldPresent,
    shouldPlaySound: shouldPresent,
    shouldSetBadge: false,
  };
}

/** Makes no native call: the handler and the channels are set up when first required. */
export function createExpoNotifier(): Notifier {
  let hasHandler = false;

  async function scheduleRequest(request: NotificationRequestInput): Promise<void> {
    if (!hasHandler) setNotificationHandler({ handleNotification: getForegroundBehavior });
    hasHandler = true;
    await scheduleNotificationAsync(request);
  }

  return {
    permissionStatus: async () => mapPermissionStatus(await getPermissionsAsync()),
    async requestPermission() {
      // Android 13 shows its prompt only once the app has a channel.
      await ensureReminderChannel();
      return mapPermissionStatus(
        await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },
    async scheduleDaily(time, { title, body, route }) {
      const channelId = await ensureReminderChannel();
      const content = { title, sound: true, data: { route } };
      const trigger = { channelId, ...parseReminderTime(time) };
      if (typeof body === 'string') {
        await scheduleRequest({
          content: { ...content, body },
          trigger: { ...trigger, type: SchedulableTriggerInputTypes.DAILY },
        });
        return;
      }
      for (const [weekdayIndex, weekdayBody] of body.entries()) {
        await scheduleRequest({
          content: { ...content, body: weekdayBody },
          trigger: {
            ...trigger,
            type: SchedulableTriggerInputTypes.WEEKLY,
            weekday: weekdayIndex + 1,
          },
        });
      }
    },
    async scheduleAt(date, { title, body, route, cueId }) {
      // A past date has already been announced, by its notification or by the app.
      if (date.getTime() <= Date.now()) return;
      const channelId = await ensureTimerChannel(cueId);
      await scheduleRequest({
        content: {
          title,
          body,
          sound: cueId ? getCueFileName(cueId) : false,
          interruptionLevel: 'timeSensitive',
          data: { route, isTimer: true },
        },
        trigger: {
          type: SchedulableTriggerInputTypes.DATE,
          channelId,
          date: Math.max(date.getTime(), Date.now() + MIN_DELAY_MS),
        },
      });
    },
    // A direct reference would evaluate expo-notifications at start-up.
    cancelAll: () => cancelAllScheduledNotificationsAsync(),
  };
}
