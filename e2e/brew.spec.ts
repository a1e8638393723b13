import { expect } from '@playwright/test';

import { HOUR_MS } from '@/lib/time/units';

import { clickButtons } from './support/click-buttons';
import { openApp } from './support/open-app';
import { test } from './support/test';
import { seedBrewLog, seedCoffeeTimer } from '../test/builders/brew-builders';

test('advances from the lead-in to the first pour in real time', async ({ page }) => {
  await openApp(page, { isPro: true, path: '/brew/v60' });

  await clickButtons('Start')(page);

  await expect(page.getByText('Pour to 48 ml')).toBeVisible({ timeout: 15_000 });
});

test('keeps a typed note during a visit to the suggested guide', async ({ page }) => {
  await openApp(page, {
    isPro: true,
    path: '/brew/timer',
    seed: (transaction) => seedCoffeeTimer(transaction, 185),
  });
  await clickButtons('Finish')(page);
  await page.getByRole('textbox', { name: 'Note' }).fill('22 clicks');
  await page.getByRole('radio', { name: 'Weak' }).click();

  await clickButtons('Guide: Ratio', 'Back')(page);

  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('22 clicks');
});

test('mounts under 100 rows while scrolling past the first page of 3,000 brews', async ({
  page,
}) => {
  function seedLogs(transaction) {
    for (let index = 0; index < 3000; index++) {
      seedBrewLog(transaction, {
        id: `log-${index}`,
        note: `Brew ${index}`,
        brewedAt: transaction.now - index * 8 * HOUR_MS,
      });
    }
  }
  await openApp(page, { isPro: true, path: '/brew/log', seed: seedLogs });
  const rows = page.getByText(/Brew \d+$/);

  await expect(async () => {
    await rows.last().evaluate((row) => row.scrollIntoView());
    expect(await rows.last().textContent()).toMatch(/Brew 1[1-9]\d$/);
  }).toPass({ intervals: [50] });

  expect(await rows.count()).toBeLessThan(100);
});
