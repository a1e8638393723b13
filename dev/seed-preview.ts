import type { Page } from '@playwright/test';

import { ENTITLEMENT_CACHE_KEY } from '@/lib/pro/entitlement';
import type { PermissionStatus } from '@/services/notifications/notifier';

import { DATABASE_KEY, NOTIFICATION_PERMISSION_KEY } from './preview/storage-keys';

type PreviewState = {
  databaseBytes: Uint8Array;
  isPro: boolean;
  notificationPermission: PermissionStatus;
  now: number;
};

/** Writes the storage of a new browser context before the preview first loads in `page`. */
export async function seedPreview(
  page: Page,
  { databaseBytes, isPro, notificationPermission, now }: PreviewState,
): Promise<void> {
  await page.route('**/seed', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.route('**/seed.db', (route) => route.fulfill({ body: Buffer.from(databaseBytes) }), {
    times: 1,
  });
  await page.goto('/seed');
  await page.evaluate(
    async ({ databaseKey, localStorageEntries }) => {
      Object.assign(localStorage, localStorageEntries);
      const bytes = new Uint8Array(await (await fetch('/seed.db')).arrayBuffer());
      // These are the database and store names of idb-keyval.
      const request = indexedDB.open('keyval-store');
      request.addEventListener('upgradeneeded', () =>
        request.result.createObjectStore('keyval').put(bytes, databaseKey),
      );
      await new Promise((resolve) => request.addEventListener('success', resolve));
    },
    {
      databaseKey: DATABASE_KEY,
      localStorageEntries: {
        [ENTITLEMENT_CACHE_KEY]: JSON.stringify({ isPro, productId: null, verifiedAt: now }),
        [NOTIFICATION_PERMISSION_KEY]: notificationPermission,
      },
    },
  );
}
