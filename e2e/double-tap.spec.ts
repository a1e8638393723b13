import { expect } from '@playwright/test';

import { openApp } from './support/open-app';
import { test } from './support/test';
import { buildCards, seedSet, seedTwoFolders } from '../test/builders/library-builders';
import { moveSetToTrash } from '../test/support/stepped-writes';

test('a double tap on Restore restores one entry', async ({ page }) => {
  await openApp(page, {
    path: '/trash',
    seed(transaction) {
      seedTwoFolders(transaction);
      moveSetToTrash(transaction, 'set-1');
      moveSetToTrash(transaction, 'set-2');
    },
  });

  await page.getByRole('button', { name: 'Restore Verbs' }).dblclick({ delay: 40 });

  await expect(page.getByRole('button', { name: /^Restore / })).toHaveCount(1);
});

test('a double tap on Save stays on the set', async ({ page }) => {
  await openApp(page, {
    path: '/cards/set-1-card-1',
    seed: (transaction) => seedSet(transaction, { cards: buildCards(2) }),
  });

  await page.getByRole('button', { name: 'Save' }).dblclick({ delay: 40 });

  await expect(page).toHaveURL('/sets/set-1');
});

test('a stepper counts both taps of a double tap', async ({ page }) => {
  await openApp(page, { path: '/focus' });

  await page
    .getByRole('button', { name: /^Increase/ })
    .first()
    .dblclick({ delay: 40 });

  await expect(page.getByRole('textbox').first()).toHaveValue('35');
});
