import { expect } from '@playwright/test';

import { uploadAnkiPackage } from './support/anki-steps';
import { openApp } from './support/open-app';
import { test } from './support/test';
import { NURSING_PACKAGE } from '../test/builders/anki-builders';

test('imports an Anki package from the Import screen into the library', async ({ page }) => {
  await openApp(page, { path: '/import' });

  await uploadAnkiPackage(page, NURSING_PACKAGE, 'Open a file');
  await page.getByRole('button', { name: 'Import 8 cards' }).click();
  await page.getByRole('button', { name: 'Open library' }).click();

  await expect(page.getByRole('heading', { name: 'Library' })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Pharmacology/ })).toBeVisible();
});
