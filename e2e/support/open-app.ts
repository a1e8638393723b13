import { writeSettings } from '@/db/settings';
import { ENTITLEMENT_CACHE_KEY } from '@/lib/pro/entitlement';

import { createNodeDatabase } from '../../dev/node-database';
import { DATABASE_KEY, NOTIFICATION_PERMISSION_KEY } from '../../dev/preview/storage-keys';

async function buildDatabaseBytes({ seed, settings = {}, now }) {
  const { database, exportBytes } = await createNodeDatabase();
  let idCount = 0;
  const transaction = { database, now, isPro: true, generateId: () => `id-${++idCount}` };
  database.transaction(() => {
    seed?.(transaction);
    writeSettings(transaction, settings);
  });
  return exportBytes();
}

/** Runs in the browser. The names are those of idb-keyval's default store. */
function writeBrowserStorage({ databaseKey, databaseBase64, localStorageEntries }) {
  Object.assign(localStorage, localStorageEntries);
  const bytes = Uint8Array.from(atob(databaseBase64), (character) => character.charCodeAt(0));
  return new Promise((resolve) => {
    const request = indexedDB.open('keyval-store');
    request.onupgradeneeded = () =>
      request.result.createObjectStore('keyval').put(bytes, databaseKey);
    request.onsuccess = () => resolve();
  });
}

/**
 * Opens the preview at `path` on a seeded device. `seed(transaction)` inserts rows, `databaseBytes`
 * replaces the whole file, and `now` starts Playwright's controllable clock at that time.
 */
export async function openApp(page, options = {}) {
  const {
    path = '/',
    isPro = false,
    notificationPermission = 'granted',
    now = Date.now(),
  } = options;
  const databaseBytes = options.databaseBytes ?? (await buildDatabaseBytes({ ...options, now }));

  await page.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/blank');
  await page.evaluate(writeBrowserStorage, {
    databaseKey: DATABASE_KEY,
    databaseBase64: Buffer.from(databaseBytes).toString('base64'),
    localStorageEntries: {
      [ENTITLEMENT_CACHE_KEY]: JSON.stringify({ isPro, productId: null, verifiedAt: now }),
      [NOTIFICATION_PERMISSION_KEY]: notificationPermission,
    },
  });
  if (options.now) await page.clock.install({ time: now });
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

/** Clicks `label` in the developer menu, then closes the menu. */
export async function runDeveloperAction(page, label) {
  const menuButton = page.getByRole('button', { name: 'Developer menu' });
  await menuButton.click();
  await page.getByTestId('developer-menu').getByRole('button', { name: label }).click();
  await menuButton.click();
}
