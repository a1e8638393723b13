import type { NotificationTaps } from './notifier';

// SKELETON
export const expoNotificationTaps: NotificationTaps = { subscribe: () => () => {} };
