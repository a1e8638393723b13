import { expect } from '@playwright/test';

import { clickButtons } from './support/click-buttons';
import { openApp } from './support/open-app';
import { test } from './support/test';
import { buildCards, seedSet } from '../test/builders/library-builders';

function openSet(page, setOptions) {
  return openApp(page, {
    path: '/sets/set-1',
    seed: (transaction) => seedSet(transaction, setOptions),
  });
}

test('mounts under 200 rows while scrolling past the first pages of 10,000 cards', async ({
  page,
}) => {
  await openSet(page, { cards: buildCards(10_000) });
  const rows = page.getByText(/^Question \d+$/);

  await expect(async () => {
    await rows.last().evaluate((row) => row.scrollIntoView());
    expect(await rows.last().textContent()).toMatch(/^Question 2[1-9]\d$/);
  }).toPass({ intervals: [50] });

  expect(await rows.count()).toBeLessThan(200);
});

test('scrolls the resume chunk into view', async ({ page }) => {
  await openSet(page, { cards: buildCards(2000), resumeCardId: 'set-1-card-1501' });

  await expect(page.getByRole('radio', { name: /^Flock 76,/ })).toBeInViewport({ ratio: 1 });
});

test('keeps a card in view while it moves down', async ({ page }) => {
  await openSet(page, { cards: buildCards(80) });
  await clickButtons('Select')(page);
  await page.getByRole('checkbox').first().click();

  await clickButtons(...Array(12).fill('Move down'))(page);

  await expect(page.getByRole('checkbox', { checked: true })).toBeInViewport();
});
