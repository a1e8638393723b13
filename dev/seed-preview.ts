import type { Page } from '@playwright/test';

import { ENTITLEMENT_CACHE_KEY } from '@/lib/pro/entitlement';
import type { PermissionStatus } from '@/services/notifications/notifier';

import { DATABASE_KEY, NOTIFICATION_PERMISSION_KEY } from './preview/storage-keys';

type PreviewState = {
  databaseBytes: Uint8Array;
  isPro: boolean;
  notificationPermission: PermissionStatus;
  now: number;
  /** The contents of each file in `MediaStorage`, by file name. */
  media?: Record<string, Uint8Array | string>;
};

async function seedMedia(page: Page, media: NonNullable<PreviewState['media']>): Promise<void> {
  const encodedFiles = Object.entries(media).map(([fileName, contents]) => ({
    fileName,
    base64: Buffer.from(contents).toString('base64'),
    type: fileName.endsWith('.svg') ? 'image/svg+xml' : '',
  }));
  await page.evaluate(async (files) => {
    // These are the database and store names of the preview's `MediaStorage`.
    const request = indexedDB.open('media');
    request.addEventListener('upgradeneeded', () => {
      const store = request.result.createObjectStore('files');
      for (const { fileName, base64, type } of files) {
        const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
        store.put(new Blob([bytes], { type }), fileName);
      }
    });
    await new Promise((resolve) => request.addEventListener('success', resolve));
  }, encodedFiles);
}

/** Writes the storage of a new browser context before the preview first loads in `page`. */
export async function seedPreview(
  page: Page,
  { databaseBytes, isPro, notificationPermission, now, media }: PreviewState,
): Promise<void> {
  await page.route('**/seed', (route) => route.fulfill({ contentType: 'text/html', body: '' }), {
    times: 1,
  });
  await page.route('**/seed.db', (route) => route.fulfill({ body: Buffer.from(databaseBytes) }), {
    times: 1,
  });
  await page.goto('/seed');
  if (media) await seedMedia(page, media);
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
