import { createStore, type StoreApi } from 'zustand/vanilla';

import type {
  NotificationMessage,
  Notifier,
  PermissionStatus,
} from '@/services/notifications/notifier';
import type { Services } from '@/services/services';

export type PendingNotification =
  | { kind: 'daily'; time: string; message: NotificationMessage }
  | { kind: 'once'; fireAt: number; message: NotificationMessage };

/** Derives a feature's pending notifications from its current state. */
type NotificationSource = () => PendingNotification[];

type NotificationState = {
  permissionStatus: PermissionStatus;
  addSource: (source: NotificationSource) => void;
  /** Shows the system prompt if it can still be shown, then synchronizes. Never rejects. */
  requestPermission: () => Promise<void>;
  /** Cancels everything and reschedules every source. Calls run one at a time and never reject. */
  syncNotifications: () => Promise<void>;
};

export type NotificationStore = StoreApi<NotificationState>;

function scheduleNotification(
  notifier: Notifier,
  notification: PendingNotification,
): Promise<void> {
  return notification.kind === 'daily'
    ? notifier.scheduleDaily(notification.time, notification.message)
    : notifier.scheduleAt(new Date(notification.fireAt), notification.message);
}

export function createNotificationStore({ notifier, logError }: Services): NotificationStore {
  const sources: NotificationSource[] = [];
  let lastSync = Promise.resolve();

  return createStore<NotificationState>((set, get) => {
    async function rescheduleAll(): Promise<void> {
      const permissionStatus = await notifier.permissionStatus();
      set({ permissionStatus });
      await notifier.cancelAll();
      if (permissionStatus !== 'granted') return;
      for (const notification of sources.flatMap((listPending) => listPending())) {
        await scheduleNotification(notifier, notification).catch(logError);
      }
    }

    return {
      permissionStatus: 'undetermined',
      addSource: (source) => sources.push(source),
      async requestPermission() {
        if (get().permissionStatus === 'undetermined') {
          await notifier.requestPermission().catch(logError);
        }
        await get().syncNotifications();
      },
      syncNotifications() {
        lastSync = lastSync.then(rescheduleAll).catch(logError);
        return lastSync;
      },
    };
  });
}
