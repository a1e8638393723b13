import { expect } from '@playwright/test';

import { openApp } from './support/open-app';
import { test } from './support/test';
import { buildCards, seedSet } from '../test/builders/library-builders';
import { moveFolderToTrash } from '../test/support/stepped-writes';

test('restores a large folder under a progress dialog', async ({ page }) => {
  await openApp(page, {
    path: '/trash',
    seed(transaction) {
      seedSet(transaction, { cards: buildCards(20_000) });
      moveFolderToTrash(transaction, 'folder-1');
    },
  });

  await page.getByRole('button', { name: 'Restore Biology' }).click();

  await expect(page.getByRole('dialog', { name: 'Restoring…' })).toBeVisible();
  await expect(page.getByText('Folder restored')).toBeVisible();
});
