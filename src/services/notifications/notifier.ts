import type { CueId } from '@/lib/ambience/catalog';

/** `undetermined` means that the system prompt can still be shown. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type NotificationMessage = {
  title: string;
  body: string;
  /** The route that a tap opens. */
  route: string;
  cueId?: CueId;
};

export type DailyMessage = Pick<NotificationMessage, 'title' | 'route'> & {
  /** One text for every day, or seven: one for each weekday, starting with Sunday. */
  body: string | string[];
};

export type Notifier = {
  requestPermission: () => Promise<PermissionStatus>;
  permissionStatus: () => Promise<PermissionStatus>;
  /** `time` is local `HH:mm`. */
  scheduleDaily: (time: string, message: DailyMessage) => Promise<void>;
  scheduleAt: (date: Date, message: NotificationMessage) => Promise<void>;
  cancelAll: () => Promise<void>;
};

export type NotificationTaps = {
  /** Calls `listener` for each tap, including the one that launched the app. */
  subscribe: (listener: (route: string) => void) => () => void;
};
