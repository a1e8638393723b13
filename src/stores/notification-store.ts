import { createStore, type StoreApi } from 'zustand/vanilla';

import { SECOND_MS } from '@/lib/time/units';
import type {
  DailyMessage,
  NotificationMessage,
  Notifier,
  PermissionStatus,
} from '@/services/notifications/notifier';
import type { Services } from '@/services/services';

/** A notification keeps its sound until this long before it fires, in case the app is killed. */
const MAX_MUTE_LEAD_MS = 10 * SECOND_MS;
/** A notification that fires sooner than this cannot be replaced in time. */
const MIN_MUTE_LEAD_MS = 2 * SECOND_MS;

export type PendingNotification =
  | { kind: 'daily'; time: string; message: DailyMessage }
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
  /** Whether the app must play the cue due at `fireAt` even in the background. */
  shouldAppPlayCue: (fireAt: number) => boolean;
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

function listCueTimes(notifications: PendingNotification[]): number[] {
  return notifications.flatMap((notification) =>
    notification.kind === 'once' && notification.message.cueId ? [notification.fireAt] : [],
  );
}

/**
 * A muted phone silences notifications but not playback. So during playback a timer's notification
 * is muted just before it fires, and the app plays its cue.
 */
export function createNotificationStore(services: Services): NotificationStore {
  const { audio, clock, notifier, scheduler, logError } = services;
  const sources: NotificationSource[] = [];
  const mutedTimes = new Set<number>();
  let cueTimes: number[] = [];
  // The first synchronization evaluates the notifier's library, so it follows Home's first frame.
  let lastSync = scheduler.yieldToInterface(0);

  function applyMuting(notification: PendingNotification): PendingNotification {
    if (notification.kind !== 'once' || !mutedTimes.has(notification.fireAt)) return notification;
    return { ...notification, message: { ...notification.message, cueId: undefined } };
  }

  return createStore<NotificationState>((set, get) => {
    async function rescheduleAll(): Promise<void> {
      const permissionStatus = await notifier.permissionStatus();
      set({ permissionStatus });
      await notifier.cancelAll();
      const notifications =
        permissionStatus === 'granted' ? sources.flatMap((listPending) => listPending()) : [];
      cueTimes = listCueTimes(notifications);
      for (const notification of notifications) {
        await scheduleNotification(notifier, applyMuting(notification)).catch(logError);
      }
    }

    function muteImminentCues(): void {
      const imminentTimes = cueTimes.filter((fireAt) => {
        const leadMs = fireAt - clock.now();
        return leadMs >= MIN_MUTE_LEAD_MS && leadMs <= MAX_MUTE_LEAD_MS && !mutedTimes.has(fireAt);
      });
      imminentTimes.forEach((fireAt) => mutedTimes.add(fireAt));
      if (imminentTimes.length > 0) void get().syncNotifications();
    }

    function unmuteFutureCues(): void {
      const futureTimes = [...mutedTimes].filter((fireAt) => fireAt > clock.now());
      futureTimes.forEach((fireAt) => mutedTimes.delete(fireAt));
      if (futureTimes.length > 0) void get().syncNotifications();
    }

    audio.subscribe(({ type }) => {
      if (type === 'tick') muteImminentCues();
    });
    audio.subscribeToIdle(unmuteFutureCues);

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
      shouldAppPlayCue: (fireAt) => get().permissionStatus !== 'granted' || mutedTimes.has(fireAt),
    };
  });
}
