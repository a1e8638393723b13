import type { Notifier, PermissionStatus } from '@/services/notifications/notifier';

import { NOTIFICATION_PERMISSION_KEY } from './storage-keys';

async function readPermissionStatus(): Promise<PermissionStatus> {
  return (localStorage.getItem(NOTIFICATION_PERMISSION_KEY) ?? 'undetermined') as PermissionStatus;
}

/** Grants permission on request and logs each notification instead of delivering it. */
export function createPreviewNotifier(): Notifier {
  return {
    permissionStatus: readPermissionStatus,
    async requestPermission() {
      if ((await readPermissionStatus()) === 'undetermined') {
        localStorage.setItem(NOTIFICATION_PERMISSION_KEY, 'granted');
      }
      return readPermissionStatus();
    },
    scheduleDaily: async (time, message) => console.debug('scheduleDaily', time, message),
    scheduleAt: async (date, message) => console.debug('scheduleAt', date, message),
    cancelAll: async () => {},
  };
}
