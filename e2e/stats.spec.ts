import { expect } from '@playwright/test';

import { openApp } from './support/open-app';
import { test } from './support/test';
import { seedDayActivities } from '../test/builders/activity-builders';

test('draws bars in proportion to their values', async ({ page }) => {
  await openApp(page, {
    path: '/stats',
    now: new Date(2027, 2, 2, 12).getTime(),
    seed: (transaction) =>
      seedDayActivities(transaction, {
        '2027-03-01': { cardsStudied: 10 },
        '2027-03-02': { cardsStudied: 40 },
      }),
  });

  const bar = page.getByRole('img', { name: 'Monday: 10 cards' }).locator('div:empty');

  await expect(bar).toHaveCSS('height', '20px');
});
