import { expect } from '@playwright/test';

import { HOUR_MS } from '@/lib/time/units';

import { clickButtons } from './support/click-buttons';
import { openApp } from './support/open-app';
import { test } from './support/test';
import {
  seedBrewLog,
  seedCoffeeTimer,
  seedTeaTimer,
  V60_RECIPE,
} from '../test/builders/brew-builders';

test('advances from the lead-in to the first pour in real time', async ({ page }) => {
  await openApp(page, { isPro: true, path: '/brew/v60' });

  await clickButtons('Start')(page);

  await expect(page.getByRole('group', { name: 'Pour to 48 g' })).toBeVisible({ timeout: 15_000 });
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

test.describe('a double click', () => {
  /** Long enough for the first click to render the next control under the pointer. */
  const CLICK_DELAY_MS = 60;

  function openTimer(page, path, seed) {
    return openApp(page, { isPro: true, path, seed, now: Date.parse('2027-03-01T09:00') });
  }

  function doubleClickButton(page, name) {
    return page.getByRole('button', { name, exact: true }).dblclick({ delay: CLICK_DELAY_MS });
  }

  test('on End early does not also press Done', async ({ page }) => {
    await openTimer(page, '/brew/tea/timer', (transaction) => seedTeaTimer(transaction, 5));

    await doubleClickButton(page, 'End early');
    await clickButtons('Next infusion')(page);

    await expect(page.getByText('Infusion 2 of 3')).toBeVisible();
  });

  test('on Next infusion does not also press Pause', async ({ page }) => {
    await openTimer(page, '/brew/tea/timer', (transaction) => seedTeaTimer(transaction, 125));

    await doubleClickButton(page, 'Next infusion');

    await expect(page.getByText('Steeping', { exact: true })).toBeVisible();
  });

  test('on Skip step skips one step', async ({ page }) => {
    await openTimer(page, '/brew/timer', (transaction) => seedCoffeeTimer(transaction, 0));

    await doubleClickButton(page, 'Skip step');

    await expect(page.getByRole('group', { name: 'Pour to 128 g' })).toBeVisible();
  });

  test('on the last Skip step does not also press Finish', async ({ page }) => {
    const recipe = { ...V60_RECIPE, methodId: 'moka_pot' };
    await openTimer(page, '/brew/timer', (transaction) => seedCoffeeTimer(transaction, 0, recipe));

    await doubleClickButton(page, 'Skip step');
    await clickButtons('Pause')(page);

    await expect(page.getByRole('group', { name: /^Heat,.*now$/ })).toBeVisible();
  });
});
