import { writeSettings } from '@/db/settings/settings';

import { createNodeDatabase } from '../../dev/node-database';
import { seedPreview } from '../../dev/seed-preview';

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

/**
 * Opens the preview at `path` on a seeded device. `seed(transaction)` inserts rows, `databaseBytes`
 * replaces the whole file, `media` maps file names to their bytes or text, and `now` starts
 * Playwright's controllable clock at that time.
 */
export async function openApp(page, options = {}) {
  const {
    path = '/',
    isPro = false,
    notificationPermission = 'granted',
    now = Date.now(),
    media,
  } = options;
  const databaseBytes = options.databaseBytes ?? (await buildDatabaseBytes({ ...options, now }));

  await seedPreview(page, { databaseBytes, isPro, notificationPermission, now, media });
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
